// Valid calls made from the contract's schemas, then spoilt, against a process with a small heap.
import { inspect } from 'node:util';

import { expect, onTestFinished, test } from 'vitest';

import { freePort } from '../server/test/postgres';
import { CALLS, type Call } from './support/calls';
import { FINAL } from './support/declarations';
import { Deployment } from './support/deployment';
import { BROKEN_BODIES, BROKEN_HEADERS, spoil, spoiltFile } from './support/mischief';
import { forgetRates } from './support/rows';
import { Dice, report, sized, Tally } from './support/run';
import { send } from './support/send';
import { buildWorld, type World } from './support/world';

const NO_ANSWER = 599;
const HEAP_MB = 192;
const WORLDS = sized(1, 10);
/** In each world, shared among the endpoints by how many fields they have. */
const REQUESTS = 1000;

const weightOf = ({ schema, endpoint }: Call): number =>
  endpoint.upload ? 10 : 1 + Object.keys(schema.properties ?? {}).length;
const totalWeight = CALLS.reduce((sum, call) => sum + weightOf(call), 0);

async function badRequest(call: Call, world: World, dice: Dice) {
  const { endpoint, schema } = call;
  const targets = call.targetsIn(world, { ownIds: false });
  let input = { ...call.example(world), ...dice.pick([{ change: {} }, ...targets]).change };
  const kind = dice.below(10);
  const hasBrokenBody = kind === 0 && endpoint.method !== 'GET';
  if (!hasBrokenBody) input = spoil(input, schema, world, dice);
  if (kind > 6) input = spoil(input, schema, world, dice);

  const extras = {
    file: endpoint.upload && spoiltFile(world.picture, dice),
    ...(hasBrokenBody && dice.pick(BROKEN_BODIES)),
    ...(kind === 1 && { headers: dice.pick(BROKEN_HEADERS) }),
  };
  const caller = FINAL.includes(call.name)
    ? await world.site.client()
    : dice.pick(call.callersIn(world));
  // A server may hang up on a request that it refuses for its size before it has all been sent.
  const mayBeHuge = hasBrokenBody || JSON.stringify(input).length > 3000;
  const { status } = await send(caller, endpoint, input, extras).catch((error: Error) => ({
    status: mayBeHuge && error.name !== 'TimeoutError' ? 413 : NO_ANSWER,
  }));
  const shown = inspect(
    { input, ...extras },
    { maxStringLength: 60, maxArrayLength: 3, depth: 4, breakLength: Infinity },
  );
  return { status, shown: shown.slice(0, 1000) };
}

test('no bad request gets a 500, hangs, or exhausts the memory', async () => {
  const metricsPort = await freePort();
  const site = await Deployment.start({
    env: { METRICS_PORT: String(metricsPort) },
    execArgv: [`--max-old-space-size=${HEAP_MB}`],
  });
  onTestFinished(() => site.discard());
  const statuses = new Tally();
  const faults: string[] = [];
  let slowestMs = 0;

  for (let round = 0; round < WORLDS; round++) {
    const world = await buildWorld(site, { open: 'Awa', secret: 'des Lilas' });
    const dice = new Dice(round);
    for (const call of CALLS) {
      await forgetRates(await site.db());
      for (let left = Math.ceil((REQUESTS * weightOf(call)) / totalWeight); left > 0; left--) {
        const start = performance.now();
        const { status, shown } = await badRequest(call, world, dice);
        slowestMs = Math.max(slowestMs, Math.round(performance.now() - start));
        statuses.add(status);
        if (status >= 500) faults.push(`${call.name} answered ${status} to ${shown}`);
      }
    }
  }

  expect([...faults, ...site.logged('error')]).toEqual([]);
  // Some must get past validation, or no verb has been tried.
  expect(statuses.of(200) + statuses.of(409)).toBeGreaterThan(statuses.of(400) / 4);
  const metrics = await (await fetch(`http://127.0.0.1:${metricsPort}`)).text();
  const residentMb = Math.round(
    Number(/^process_resident_memory_bytes (\d+)/m.exec(metrics)?.[1]) / 2 ** 20,
  );
  // The heap's cap does not cover buffers.
  expect(residentMb).toBeLessThan(768);
  report('bad requests', { ...statuses.counts, slowestMs, residentMb });
});
