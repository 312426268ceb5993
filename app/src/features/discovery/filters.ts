import { MAX_SEARCH_LENGTH, RADIUS_CHOICES_KM } from '@tresse/contract/discovery/schemas';
import { Latitude, LocalDate, Longitude, Skill, text } from '@tresse/contract/primitives';
import { MAX_ADDRESS_LENGTH } from '@tresse/contract/places/schemas';
import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useCallback } from 'react';
import * as v from 'valibot';

/** A hand-edited or outdated link loses the part that is wrong and keeps the rest. */
const lenient = <Schema extends v.GenericSchema>(schema: Schema) =>
  v.fallback(v.optional(schema), undefined);

const numeral = v.pipe(v.string(), v.decimal(), v.transform(Number));

const Filters = v.object({
  q: lenient(text(1, MAX_SEARCH_LENGTH)),
  skill: lenient(Skill),
  km: lenient(v.pipe(numeral, v.values(RADIUS_CHOICES_KM))),
  date: lenient(LocalDate),
  home: lenient(v.literal('yes')),
  /** A typed town, with its point if it has one. The device's position is never in the address. */
  place: lenient(text(1, MAX_ADDRESS_LENGTH)),
  lat: lenient(v.pipe(numeral, Latitude)),
  lng: lenient(v.pipe(numeral, Longitude)),
  view: lenient(v.literal('map')),
});
export type Filters = v.InferOutput<typeof Filters>;

/** A filter given as undefined is cleared. */
export type ChangeFilters = (changes: Filters) => void;

export const NO_FILTERS: Filters = {
  q: undefined,
  skill: undefined,
  km: undefined,
  date: undefined,
  home: undefined,
};

/** The search lives in the address, so that it can be shared, reloaded and come back to. */
export function useFilters(): [Filters, ChangeFilters] {
  const navigation = useNavigation<{ setParams: (params: object) => void }>();
  const change = useCallback<ChangeFilters>(
    (changes) => {
      const params = Object.entries<string | number | undefined>(changes);
      navigation.setParams(
        Object.fromEntries(params.map(([name, value]) => [name, value?.toString()])),
      );
    },
    [navigation],
  );
  return [v.parse(Filters, useLocalSearchParams()), change];
}
