import { createContext, type ReactNode, use, useEffect, useState } from 'react';

import { onFocusChange } from './connection/device-events';

/** From Intl, since Hermes on iOS may refuse a name that the system gives, such as `US/Pacific`. */
const readZone = (): string => new Intl.DateTimeFormat().resolvedOptions().timeZone;

const ZoneContext = createContext(readZone());

export const useDeviceZone = (): string => use(ZoneContext);

/** Reads the zone again whenever the app comes back, since a phone keeps it open through a flight. */
export function DeviceZoneProvider({ children }: { children: ReactNode }): ReactNode {
  const [zone, setZone] = useState(readZone);
  useEffect(() => onFocusChange(() => setZone(readZone())), []);
  return <ZoneContext value={zone}>{children}</ZoneContext>;
}
