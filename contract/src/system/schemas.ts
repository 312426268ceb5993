import * as v from 'valibot';

import { Flags } from './flags';

/** Who runs this marketplace, for the legal and contact pages. */
const Operator = v.object({
  name: v.nullable(v.string()),
  email: v.nullable(v.string()),
  address: v.nullable(v.string()),
  /** Company number, such as a SIREN. */
  registration: v.nullable(v.string()),
  /** The hosting company, which French law asks a site to name. */
  host: v.nullable(v.string()),
});

export const PublicConfig = v.object({
  flags: Flags,
  demo: v.boolean(),
  /** The base of every shared link, without a final slash. */
  publicUrl: v.string(),
  /** A MapLibre style, or null for a map without tiles. */
  mapStyleUrl: v.nullable(v.string()),
  sentryDsn: v.nullable(v.string()),
  operator: Operator,
});
export type PublicConfig = v.InferOutput<typeof PublicConfig>;
