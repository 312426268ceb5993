import { useLingui } from '@lingui/react/macro';
import Heart from 'lucide-react-native/icons/heart';
import type { ReactNode } from 'react';

import { StylistGrid } from '@/features/discovery/stylist-grid';
import { api } from '@/platform/api/api';
import { EmptyState } from '@/ui/empty-state';
import { Screen } from '@/ui/screen';

export function FavouritesScreen(): ReactNode {
  const { t } = useLingui();
  const favourites = api.listFavourites.useInfiniteQuery({});
  return (
    <Screen title={t`Favourites`} back="/" width="wide" scroll={false}>
      <StylistGrid
        query={favourites}
        failed={t`Could not load your favourites`}
        empty={
          <EmptyState
            icon={Heart}
            title={t`No favourites yet`}
            message={t`Tap the heart on a stylist to find them again here.`}
            action={{ label: t`Find a stylist`, href: '/' }}
          />
        }
      />
    </Screen>
  );
}
