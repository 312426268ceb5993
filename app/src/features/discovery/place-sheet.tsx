import { useLingui } from '@lingui/react/macro';
import { MAX_ADDRESS_LENGTH, type Place } from '@tresse/contract/places/schemas';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { type ReactNode, useState } from 'react';

import { TownRows } from '@/features/places/town-rows';
import { api } from '@/platform/api/api';
import type { Refused } from '@/platform/location';
import { useSettled } from '@/platform/use-settled';
import { Button } from '@/ui/button';
import { SearchField } from '@/ui/field';
import { useLanguage } from '@/ui/language';
import { ListRow } from '@/ui/list-row';
import { Notice } from '@/ui/notice';
import { QueryView } from '@/ui/query-view';
import { Sheet } from '@/ui/sheet';
import { SkeletonRows } from '@/ui/skeleton';
import { InBar } from '@/ui/text';

import type { ChangeFilters } from './filters';
import type { Origin } from './use-origin';

interface PlaceSheetProps {
  origin: Origin;
  /** The town typed earlier, if the search starts from one. */
  typedPlace: string | undefined;
  onChange: ChangeFilters;
  /** In place of `onClose`, once the search has a point to start from. */
  onPlaced: () => void;
  onClose: () => void;
}

export function PlaceSheet({
  origin,
  typedPlace,
  onChange,
  onPlaced,
  onClose,
}: PlaceSheetProps): ReactNode {
  const { t } = useLingui();
  const language = useLanguage();
  const [typed, setTyped] = useState('');
  const [position, setPosition] = useState<Refused | 'waiting'>();
  const q = useSettled(typed.trim());
  const towns = api.suggestPlaces.useQuery({ q, language }, { skip: q === '' });
  const [suggest] = api.suggestPlaces.useLazyQuery();

  function choose(place?: Partial<Place>, isPlaced = place?.lat !== undefined) {
    onChange({ place: place?.town, lat: place?.lat, lng: place?.lng });
    (isPlaced ? onPlaced : onClose)();
  }

  async function chooseTyped() {
    const town = typed.trim();
    if (town === '') return;
    const { data } = await suggest({ q: town, language }, true);
    if (data) choose(data.items[0] ?? { town });
  }

  async function locate() {
    setPosition('waiting');
    const refused = await origin.locate();
    if (refused) setPosition(refused);
    else choose(undefined, true);
  }

  const refusals = {
    denied: t`Tresse doesn’t have access to your location. Type your town instead.`,
    unavailable: t`Your device couldn’t find your location. Type your town instead.`,
  };
  return (
    <Sheet open tall title={t`Where?`} onClose={onClose}>
      <InBar>
        <SearchField
          label={t`Town or postcode`}
          icon={MapPin}
          autoFocus
          maxLength={MAX_ADDRESS_LENGTH}
          value={typed}
          onChangeText={setTyped}
          onSubmitEditing={() => void chooseTyped()}
        />
      </InBar>
      {q === '' ? (
        <>
          <Button
            variant="soft"
            icon={LocateFixed}
            label={t`Use my location`}
            busy={position === 'waiting'}
            onPress={() => void locate()}
          />
          {position && position !== 'waiting' && (
            <Notice tone="danger" icon={MapPinOff} message={refusals[position]} />
          )}
          {typedPlace && (
            <Button
              variant="quiet"
              label={t`Stop searching around ${typedPlace}`}
              onPress={() => choose()}
            />
          )}
        </>
      ) : (
        <QueryView
          query={towns}
          loading={<SkeletonRows count={3} />}
          failed={t`Could not search for towns`}
          empty={{
            when: ({ items }) => items.length === 0,
            view: (
              <ListRow
                icon={MapPinOff}
                title={t`Keep “${q}”`}
                subtitle={t`We don’t know this place. Try its postcode, or search without distances.`}
                onPress={() => choose({ town: q })}
              />
            ),
          }}
        >
          {({ items }) => <TownRows towns={items} onChoose={choose} />}
        </QueryView>
      )}
    </Sheet>
  );
}
