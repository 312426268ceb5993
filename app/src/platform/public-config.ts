import { DEFAULT_FLAGS, type FlagName } from '@tresse/contract/system/flags';
import type { PublicConfig } from '@tresse/contract/system/schemas';

import { api } from './api/api';

/** The server's public settings, undefined until it has answered once on this device. */
export const useConfig = (): PublicConfig | undefined =>
  api.getConfig.useQuery(undefined, { refetchOnMountOrArgChange: false }).data;

export const useFlag = (name: FlagName): boolean => (useConfig()?.flags ?? DEFAULT_FLAGS)[name];
