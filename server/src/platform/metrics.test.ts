import { expect, test } from 'vitest';

import { apiClient } from '../../test/api-client';
import { testMarketplace } from '../../test/marketplace';
import { freePort } from '../../test/postgres';

const market = testMarketplace();

test('metrics count requests by route, for whoever holds their token', async () => {
  const port = await freePort();
  const server = await market.addServer({ METRICS_PORT: String(port), METRICS_TOKEN: 'secret' });
  await apiClient(server.url).getHealth();
  const scrape = (token: string) =>
    fetch(`http://127.0.0.1:${port}/metrics`, { headers: { authorization: `Bearer ${token}` } });

  expect((await scrape('guess')).status).toBe(401);
  const metrics = await (await scrape('secret')).text();
  expect(metrics).toContain('_count{method="GET",route="/api/v1/health",status="200"} 1');
  expect(metrics).toContain('tresse_job_delay_seconds 0');
});
