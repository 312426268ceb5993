import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { AwsClient } from 'aws4fetch';
import { expect } from 'vitest';

import { freePort } from '../../server/test/postgres';

const WEED = process.env.WEED_PATH ?? 'weed';
const KEYS = { accessKeyId: 'drill', secretAccessKey: 'drill-secret' };

export interface Bucket {
  /** The settings that make Tresse use it. */
  env: { S3_URL: string; S3_ACCESS_KEY_ID: string; S3_SECRET_ACCESS_KEY: string };
  remove: () => Promise<void>;
}

/** A bucket in a real S3-compatible store, on loopback and in a temporary folder. */
export async function startSeaweed(): Promise<Bucket> {
  if (spawnSync(WEED, ['version']).error) {
    throw new Error(
      'This drill needs SeaweedFS. Put its `weed` on the PATH, or name it in WEED_PATH. Get it from ' +
        'https://github.com/seaweedfs/seaweedfs/releases, or as `seaweedfs` from Homebrew or conda-forge.',
    );
  }
  const folder = await mkdtemp(path.join(tmpdir(), 'tresse-seaweed-'));
  const credentials = [{ accessKey: KEYS.accessKeyId, secretKey: KEYS.secretAccessKey }];
  const identities = [{ name: 'drill', credentials, actions: ['Admin'] }];
  await writeFile(path.join(folder, 's3.json'), JSON.stringify({ identities }));

  const port = await freePort();
  const options = ['-dir=.', '-ip=127.0.0.1', '-ip.bind=127.0.0.1', '-master.telemetry=false'];
  options.push('-master.volumeSizeLimitMB=64', '-volume.max=50', '-volume.preStopSeconds=0');
  options.push('-s3', '-s3.config=s3.json', `-s3.port=${port}`, '-s3.port.iceberg=0');
  for (const name of ['master', 'volume', 'filer'])
    options.push(`-${name}.port=${await freePort()}`);
  for (const name of ['master', 'volume', 'filer', 's3']) {
    options.push(`-${name}.port.grpc=${await freePort()}`);
  }
  const weed = spawn(WEED, ['server', ...options], { cwd: folder, stdio: 'ignore' });
  const exited = once(weed, 'exit');
  async function remove(): Promise<void> {
    weed.kill('SIGKILL');
    await exited;
    await rm(folder, { recursive: true });
  }

  const url = `http://127.0.0.1:${port}/photos`;
  const client = new AwsClient({ ...KEYS, service: 's3', retries: 0 });
  const put = async (address: string) => (await client.fetch(address, { method: 'PUT' })).status;
  try {
    await expect.poll(() => put(url)).toBe(200);
  } catch (error) {
    await remove();
    throw error;
  }
  return {
    env: {
      S3_URL: url,
      S3_ACCESS_KEY_ID: KEYS.accessKeyId,
      S3_SECRET_ACCESS_KEY: KEYS.secretAccessKey,
    },
    remove,
  };
}
