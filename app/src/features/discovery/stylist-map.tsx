import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { ProviderFilters, ProviderPins } from '@tresse/contract/discovery/schemas';
import { type ReactNode, useMemo, useState } from 'react';
import { View } from 'react-native';

import { api } from '@/platform/api/api';
import { useFormat } from '@/platform/i18n/use-format';
import { Dot } from '@/platform/map/dot';
import { type Bounds, boundsAround } from '@/platform/map/geometry';
import type { MapMarker } from '@/platform/map/map-props';
import { MapView } from '@/platform/map/map-view';
import { useBreakpoint } from '@/ui/breakpoints';
import { Notice } from '@/ui/notice';
import { QueryView } from '@/ui/query-view';
import { useSize } from '@/ui/size';
import { Stack } from '@/ui/stack';
import { InBar, Text } from '@/ui/text';
import { useTextScale } from '@/ui/text-scale';
import { makeStyles } from '@/ui/theme';
import { radius, shadows, space, TARGET, widths } from '@/ui/tokens';

import { type Cluster, clustersOf } from './clusters';
import { PinCard } from './pin-card';

interface StylistMapProps {
  search: ProviderFilters;
  /** Shown when there is nothing to centre the map on. */
  empty: ReactNode;
}

export function StylistMap({ search, empty }: StylistMapProps): ReactNode {
  const { t } = useLingui();
  const styles = useStyles();
  const pins = api.listProviderPins.useQuery(search);
  return (
    <View style={styles.ground}>
      <QueryView
        query={pins}
        loading={null}
        failed={t`Could not load the map`}
        empty={{ when: ({ items }) => items.length === 0 && search.lat === undefined, view: empty }}
      >
        {(found) => <Pins found={found} search={search} />}
      </QueryView>
    </View>
  );
}

const NEAREST_IN_VIEW = 8;
const SMALLEST_VIEW_KM = 0.5;
/** Above the button that switches back to the list. */
const PANEL_BOTTOM = TARGET + space.xxl + space.xs;

/** The ring; else the place and its nearest stylists; else everyone. */
function frameOf({ items }: ProviderPins, { lat, lng, radiusKm }: ProviderFilters) {
  if (lat === undefined || lng === undefined) return boundsAround(items, 3);
  if (radiusKm) return boundsAround([{ lat, lng }], radiusKm);
  return boundsAround([{ lat, lng }, ...items.slice(0, NEAREST_IN_VIEW)], 1);
}

function Pins({ found, search }: { found: ProviderPins; search: ProviderFilters }) {
  const { t } = useLingui();
  const styles = useStyles();
  const format = useFormat();
  const [zoom, setZoom] = useState(0);
  const [opened, setOpened] = useState<{ from: Bounds; frame: Bounds }>();
  const [chosen, setChosen] = useState<Cluster>();

  const { lat, lng, radiusKm } = search;
  const whole = useMemo(() => frameOf(found, { lat, lng, radiusKm }), [found, lat, lng, radiusKm]);
  const here = useMemo(
    () => (lat === undefined || lng === undefined ? undefined : { lat, lng, km: radiusKm ?? 0 }),
    [lat, lng, radiusKm],
  );
  const pinScale = usePinScale();
  const clustersAt = useMemo(() => clustersOf(found.items, pinScale), [found, pinScale]);
  const shown = (chosen?.pins ?? [])
    .map(({ id }) => id)
    .filter((id) => found.items.some((pin) => pin.id === id));
  const [{ height: cardHeight }, onPanelLayout] = useSize();
  const carded = shown.length > 0 ? chosen : undefined;
  // Held sideways, that button stands aside.
  const { sideways } = useBreakpoint();
  const bottom = sideways ? space.sm : PANEL_BOTTOM;
  const uncover = useMemo(
    () => carded && { lat: carded.lat, lng: carded.lng, panelHeight: bottom + cardHeight },
    [carded, bottom, cardHeight],
  );

  function markerOf(cluster: Cluster): MapMarker {
    const { pins, together, ...point } = cluster;
    const [{ id, lowestPriceCents, currency }] = pins;
    const count = pins.length;
    const price = lowestPriceCents === null ? undefined : format.price(lowestPriceCents, currency);
    const priced = count === 1 && price !== undefined;
    const raised = shown.includes(id);
    return {
      ...point,
      key: id,
      raised,
      label: priced
        ? t`Stylist, from ${price}`
        : t`${plural(count, { one: '# stylist', other: '# stylists' })}`,
      view: (
        <Pin
          text={priced ? price : String(count)}
          kind={raised ? 'chosen' : priced ? 'price' : 'count'}
        />
      ),
      onPress() {
        setChosen(together ? cluster : undefined);
        if (!together) setOpened({ from: whole, frame: boundsAround(pins, SMALLEST_VIEW_KM) });
      },
    };
  }

  return (
    <>
      <MapView
        label={t`Map of stylists`}
        frame={opened?.from === whole ? opened.frame : whole}
        ring={radiusKm ? here : undefined}
        uncover={uncover}
        markers={[
          ...(here
            ? [{ ...here, key: 'here', label: t`Where you are searching`, view: <Dot /> }]
            : []),
          ...clustersAt(zoom).map(markerOf),
        ]}
        onPress={() => setChosen(undefined)}
        // Rounded up, it would part pins that still touch.
        onViewportChange={(viewport) => setZoom(Math.floor(viewport.zoom))}
      />
      <Stack
        align={sideways ? 'flex-end' : 'center'}
        style={[styles.over, { bottom }, sideways && styles.besideButton]}
      >
        <View style={styles.panel} onLayout={onPanelLayout}>
          <InBar>
            {carded ? (
              <PinCard
                key={shown[0]}
                ids={shown}
                search={search}
                onClose={() => setChosen(undefined)}
              />
            ) : found.items.length === 0 ? (
              <Notice
                tone="accent"
                message={t`No stylist matches; widen the distance or clear filters.`}
              />
            ) : (
              !found.complete && (
                <Notice
                  tone="accent"
                  message={t`Only the first stylists are shown. Add a filter to see the others.`}
                />
              )
            )}
          </InBar>
        </View>
      </Stack>
    </>
  );
}

/** Larger pins would hide each other. */
const PIN_GROWTH = 1.3;

const usePinScale = () => Math.min(useTextScale(), PIN_GROWTH);

function Pin({ text, kind }: { text: string; kind: 'price' | 'count' | 'chosen' }) {
  const styles = useStyles();
  const minWidth = (space.xxl + space.xxs) * usePinScale();
  const ink = { price: 'ink', count: 'onAccent', chosen: 'canvas' } as const;
  return (
    <View style={styles.target}>
      <View style={[styles.pin, styles[kind], { minWidth }]}>
        <Text
          variant="small"
          strong
          color={ink[kind]}
          align="center"
          maxFontSizeMultiplier={PIN_GROWTH}
        >
          {text}
        </Text>
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  ground: { flex: 1, backgroundColor: colors.sunken },
  over: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    pointerEvents: 'box-none',
  },
  besideButton: { left: '25%', right: space.huge },
  panel: { width: '100%', maxWidth: widths.form },
  target: { padding: space.sm },
  pin: {
    paddingHorizontal: space.sm + space.xxs,
    paddingVertical: space.xs + space.xxs,
    borderWidth: 1,
    borderRadius: radius.full,
    boxShadow: shadows.low,
  },
  price: { backgroundColor: colors.surface, borderColor: colors.lineStrong },
  count: { backgroundColor: colors.accent, borderColor: colors.accent },
  chosen: { backgroundColor: colors.ink, borderColor: colors.ink },
}));
