// Loaded before the built server. While a file named DATA_DIR.full exists, the photos' storage
// writes half of a file and then fails as a full disk does. Filling a real one would need root.
import { existsSync } from 'node:fs';
import { open } from 'node:fs/promises';

const handle = await open(process.execPath);
const prototype = Object.getPrototypeOf(handle);
await handle.close();

const { writeFile } = prototype;
/** @param {Uint8Array} bytes */
prototype.writeFile = async function (bytes) {
  if (!existsSync(`${process.env.DATA_DIR}.full`)) return writeFile.call(this, bytes);
  await writeFile.call(this, bytes.subarray(0, bytes.length / 2));
  throw Object.assign(new Error('ENOSPC: no space left on device, write'), { code: 'ENOSPC' });
};
