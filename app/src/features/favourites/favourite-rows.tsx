import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';

import { api, itemsOf } from '@/platform/api/api';
import { Ruled } from '@/ui/divider';
import { ListRow } from '@/ui/list-row';
import { Section } from '@/ui/section';

const SHOWN = 5;

/** Her first favourites, for the side of a wide screen. */
export function FavouriteRows(): ReactNode {
  const { t } = useLingui();
  const { currentData } = api.listFavourites.useInfiniteQuery({ limit: SHOWN });
  if (!currentData) return null;
  const stylists = itemsOf(currentData);
  return (
    <Section
      title={t`Favourites`}
      hint={
        stylists.length === 0 ? t`Tap the heart on a stylist to find them again here.` : undefined
      }
    >
      <Ruled>
        {stylists.map(({ id, handle, displayName, town, photo, cover }) => (
          <ListRow
            key={id}
            strong
            title={displayName}
            subtitle={town}
            avatar={{ name: displayName, photo: photo ?? cover }}
            href={`/stylists/${handle}`}
          />
        ))}
      </Ruled>
    </Section>
  );
}
