import { createWriteStream } from 'node:fs';
import { rename, rm } from 'node:fs/promises';
import { Readable } from 'node:stream';
import { finished, pipeline } from 'node:stream/promises';

import { ZipFile } from 'yazl';

import { StartupError } from '../platform/startup-error';

/** Resolves once the entry has been taken in, so that only one is in memory at a time. */
export type AddEntry = (name: string, content: Buffer | AsyncIterable<string>) => Promise<void>;

/** Writes a zip file that only its owner can read. It takes its name once it is whole. */
export async function writeArchive<Result>(
  file: string,
  fill: (add: AddEntry) => Promise<Result>,
): Promise<Result> {
  const draft = `${file}.${process.pid}.partial`;
  const zip = new ZipFile();
  const output = createWriteStream(draft, { mode: 0o600, flush: true });
  const written = pipeline(zip.outputStream, output).catch((error: Error) => {
    throw new StartupError(`Cannot write ${file}: ${error.message}`);
  });

  async function fillAndEnd(): Promise<Result> {
    const result = await fill((name, content) => {
      const source = Readable.from(content, { objectMode: false });
      // Pictures are compressed already.
      zip.addReadStream(source, name, { compress: !Buffer.isBuffer(content), mode: 0o100600 });
      return finished(source);
    });
    zip.end();
    return result;
  }

  try {
    const [result] = await Promise.all([fillAndEnd(), written]);
    await rename(draft, file).catch((error: Error) => {
      throw new StartupError(`Cannot write ${file}: ${error.message}`);
    });
    return result;
  } catch (error) {
    output.destroy();
    await written.catch(() => undefined);
    await rm(draft, { force: true });
    throw error;
  }
}
