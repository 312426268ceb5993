import { useLingui } from '@lingui/react/macro';
import type { ProviderFilters } from '@tresse/contract/discovery/schemas';
import HeartIcon from 'lucide-react-native/icons/heart';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import MapIcon from 'lucide-react-native/icons/map';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

import { InboxBell } from '@/features/notifications/inbox-bell';
import { api, itemsOf } from '@/platform/api/api';
import { useFlag } from '@/platform/public-config';
import { useMe, useUserId } from '@/platform/session/session';
import { useBreakpoint } from '@/ui/breakpoints';
import { Button } from '@/ui/button';
import { IconButton } from '@/ui/icon-button';
import { Notice } from '@/ui/notice';
import { Screen } from '@/ui/screen';
import { Row, Stack } from '@/ui/stack';
import { InBar } from '@/ui/text';
import { radius, space, TARGET } from '@/ui/tokens';

import { FilterChips, SkillChips } from './filter-chips';
import { FilterSheets, type SheetName } from './filter-sheets';
import { useFilters } from './filters';
import { NoStylists } from './no-stylists';
import { PlaceSheet } from './place-sheet';
import { SearchBar } from './search-bar';
import { StylistGrid } from './stylist-grid';
import { StylistMap } from './stylist-map';
import { useOrigin } from './use-origin';
import { usePreview } from './use-preview';
import { wishesOf } from './wishes';

export function DiscoverScreen(): ReactNode {
  const { t } = useLingui();
  const { wide, cramped, sideways, gutter } = useBreakpoint();
  const me = useMe();
  const userId = useUserId();
  const [filters, change] = useFilters();
  const origin = useOrigin(filters);
  const homeVisits = useFlag('mobileMode');
  const [sheet, setSheet] = useState<SheetName>();
  const choosePlace = () => setSheet('place');
  const closeSheet = () => setSheet(undefined);

  const { point, name: place } = origin;
  // A distance means nothing without a place, which is then asked for first.
  const shownSheet = sheet === 'distance' && !point ? 'place' : sheet;
  const narrowing = {
    q: filters.q,
    skill: filters.skill,
    radiusKm: point && filters.km,
    freeOn: filters.date,
    comesToMe: filters.home && homeVisits ? true : undefined,
  };
  const search: ProviderFilters = { ...point, ...narrowing };
  const stylists = api.searchProviders.useInfiniteQuery(search);
  usePreview(stylists, origin.locating);
  const { hasNextPage, isFetching, error, fetchNextPage } = stylists;
  // With a date chosen, a page can be empty and still not be the last.
  const keepLooking =
    hasNextPage && !isFetching && !error && stylists.data?.pages.at(-1)?.items.length === 0;
  useEffect(() => {
    if (keepLooking) void fetchNextPage();
  }, [keepLooking, fetchNextPage, stylists.data]);

  const unknownPlace = place !== undefined && !point;
  const mapped = filters.view === 'map' && !unknownPlace;
  const canMap = !unknownPlace && itemsOf(stylists.data).length > 0;
  const filtered = Object.values(narrowing).some(Boolean);
  const empty = <NoStylists q={filters.q} isFiltered={filtered} onChange={change} />;

  const toggle = (
    <InBar>
      <Button
        variant="floating"
        icon={mapped ? LayoutGrid : MapIcon}
        label={mapped ? (wide ? t`Hide the map` : t`List`) : t`Map`}
        onPress={() => change({ view: mapped ? undefined : 'map' })}
        style={[
          styles.toggle,
          mapped && wide && styles.onMap,
          mapped && sideways && !wide && styles.aside,
        ]}
      />
    </InBar>
  );
  const filterChips = (
    <FilterChips filters={filters} onChange={change} placed={Boolean(point)} onOpen={setSheet} />
  );
  const chips = (
    <Stack>
      <SkillChips filters={filters} onChange={change} />
      {!wide && filterChips}
    </Stack>
  );
  const list = (
    <StylistGrid
      query={stylists}
      wishes={wishesOf(search)}
      failed={t`Could not load the stylists`}
      empty={empty}
      header={
        <Stack gap="sm">
          {chips}
          {unknownPlace && (
            <Notice
              icon={MapPinOff}
              message={t`We couldn’t find “${place}”, so here are the top-rated stylists from all over.`}
              action={{ label: t`Change the place`, onPress: choosePlace }}
            />
          )}
        </Stack>
      }
      clearance={TARGET}
      footer={
        <Button
          variant="quiet"
          compact
          label={t`How stylists are ranked`}
          href="/legal/ranking"
          style={styles.last}
        />
      }
    />
  );

  return (
    <Screen
      title={t`Discover`}
      subtitle={
        userId || cramped || sideways ? undefined : t`Afro and natural hair, by selected stylists.`
      }
      width={mapped && wide ? 'full' : 'wide'}
      scroll={false}
      actions={
        me?.role === 'client' && (
          <>
            <IconButton icon={HeartIcon} label={t`Favourites`} href="/favourites" />
            <InboxBell />
          </>
        )
      }
    >
      <Stack gap="md" style={{ paddingHorizontal: gutter, paddingBottom: space.sm }}>
        <Row gap="lg">
          <Stack grow>
            <InBar>
              <SearchBar
                q={filters.q}
                onSearch={(q) => change({ q })}
                place={place}
                onChoosePlace={choosePlace}
              />
            </InBar>
          </Stack>
          {wide && filterChips}
        </Row>
        {mapped && !wide && !sideways && chips}
      </Stack>
      {/* The endless list comes last, or Tab would never get past it. */}
      {(mapped || canMap) && toggle}
      <Row grow align="stretch" style={styles.panes}>
        {mapped && (
          <Stack grow style={wide && styles.mapBeside}>
            <StylistMap search={search} empty={empty} />
          </Stack>
        )}
        {(!mapped || wide) && list}
      </Row>
      <FilterSheets sheet={shownSheet} filters={filters} onChange={change} onClose={closeSheet} />
      {shownSheet === 'place' && (
        <PlaceSheet
          origin={origin}
          typedPlace={filters.place}
          onChange={change}
          onPlaced={() => setSheet(sheet === 'distance' ? sheet : undefined)}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  last: { alignSelf: 'center' },
  panes: { flexDirection: 'row-reverse' },
  mapBeside: {
    marginTop: space.sm,
    marginRight: space.xxl,
    marginBottom: space.lg,
    borderRadius: radius.sheet,
    overflow: 'hidden',
  },
  toggle: { position: 'absolute', bottom: space.xl, zIndex: 1, alignSelf: 'center' },
  aside: { left: space.lg, bottom: space.sm, alignSelf: 'flex-start' },
  onMap: { left: '50%', right: space.xxl, alignItems: 'center', pointerEvents: 'box-none' },
});
