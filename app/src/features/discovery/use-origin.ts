import { useLingui } from '@lingui/react/macro';
import type { Point } from '@tresse/contract/places/distance';
import { useEffect, useMemo, useState } from 'react';

import { askForPosition, positionIfAllowed, type Refused } from '@/platform/location';
import { useMe } from '@/platform/session/session';

import type { Filters } from './filters';

/** Where the search starts from. */
export interface Origin {
  /** Undefined when the search is everywhere. */
  name: string | undefined;
  /** Undefined too for a town that matches nothing. */
  point: Point | undefined;
  /** The device has yet to say whether it knows where it is. */
  locating: boolean;
  /** Asks for the device's position, and answers why not if it cannot be had. */
  locate: () => Promise<Refused | undefined>;
}

/** The typed place, else the device's, else the saved one. */
export function useOrigin(filters: Filters): Origin {
  const { t } = useLingui();
  const me = useMe();
  const [device, setDevice] = useState<Point | null>();
  useEffect(() => {
    void positionIfAllowed().then((point) => setDevice((known) => known ?? point));
  }, []);

  const { name, lat, lng } = filters.place
    ? { name: filters.place, lat: filters.lat, lng: filters.lng }
    : device
      ? { name: t`Near me`, ...device }
      : { name: me?.addressText?.split(',')[0] || undefined, lat: me?.lat, lng: me?.lng };
  const point = useMemo(
    () => (typeof lat === 'number' && typeof lng === 'number' ? { lat, lng } : undefined),
    [lat, lng],
  );

  async function locate() {
    const answer = await askForPosition();
    if (typeof answer === 'string') return answer;
    setDevice(answer);
    return undefined;
  }
  return { name, point, locating: device === undefined, locate };
}
