import type { Point } from '@tresse/contract/places/distance';
import type { Place } from '@tresse/contract/places/schemas';
import type { Language } from '@tresse/contract/primitives';

import type { Scope } from '../../platform/scope';
import { countryName } from './countries';
import { likeliestTownAt, largestTownsAround, type PlaceRow } from './queries';
import { findPlace, suggestPlaces } from './search';

type Source = Pick<Scope, 'db'>;

/** Turns what people type into towns. `language` is that of the country's name. */
export interface Geocoder {
  /** The town of an address, a postcode or a name. A street alone matches nothing. */
  resolve(source: Source, address: string, language?: Language): Promise<Place | undefined>;
  /** What a text that is still being typed may mean, best first. */
  suggest(source: Source, text: string, limit: number, language?: Language): Promise<Place[]>;
  /** The largest towns around a point. */
  near(
    source: Source,
    point: Point,
    bounds: { radiusKm: number; limit: number },
    language?: Language,
  ): Promise<Place[]>;
  /** The town that a position is most likely in. */
  townAt(source: Source, point: Point, language?: Language): Promise<Place | undefined>;
}

const FURTHEST_TOWN_KM = 30;

/** Works offline, on the gazetteer that `loadGazetteer` put in the database. */
export const geocoder: Geocoder = {
  async resolve({ db }, address, language) {
    const row = await findPlace(db, address);
    return row && toPlace(row, language);
  },
  async suggest({ db }, text, limit, language) {
    const rows = await suggestPlaces(db, text, limit);
    return rows.map((row) => toPlace(row, language));
  },
  async near({ db }, point, { radiusKm, limit }, language) {
    const rows = await largestTownsAround(db, point, radiusKm, limit);
    return rows.map((row) => toPlace(row, language));
  },
  async townAt({ db }, point, language) {
    const row = await likeliestTownAt(db, point, FURTHEST_TOWN_KM);
    return row && toPlace(row, language);
  },
};

function toPlace(row: PlaceRow, language: Language = 'fr'): Place {
  const { town, region, lat, lng, timezone, countryCode } = row;
  const parts = [town, region, countryName(countryCode, language)].filter(Boolean);
  const isApproximate = row.kind === 'village';
  return {
    formattedAddress: parts.join(', '),
    town,
    lat,
    lng,
    isApproximate,
    timezone,
    countryCode,
  };
}
