import { endpoints } from '@tresse/contract/endpoints';
import { sql } from 'kysely';

import { prepared } from '../../platform/db/prepared';
import { readFlags } from '../../platform/flags';
import { openApiDocument } from '../../platform/http/openapi';
import { route, type Route } from '../../platform/http/route';

const HEALTHY = { status: 'ok' } as const;
const anonymous = { anonymous: true } as const;

const ping = prepared(() => sql`select 1`);
let openApi: string | undefined;

export const systemRoutes: Route[] = [
  route(endpoints.getHealth, ({ db }) => ping(db, {}).then(() => HEALTHY), anonymous),
  route(endpoints.getLiveness, () => Promise.resolve(HEALTHY), anonymous),
  route(
    endpoints.getOpenApi,
    () => Promise.resolve({ body: (openApi ??= JSON.stringify(openApiDocument(endpoints))) }),
    anonymous,
  ),
  route(
    endpoints.getConfig,
    async (call) => {
      const { demo, publicUrl, mapStyleUrl, sentryDsn, operator } = call.config;
      return { flags: await readFlags(call), demo, publicUrl, mapStyleUrl, sentryDsn, operator };
    },
    anonymous,
  ),
];
