import { TestServer } from './test-server';

/** Migrates one data folder and loads its gazetteer, for every server of the run to copy. */
export default async function makeTemplate(): Promise<() => Promise<void>> {
  const server = await TestServer.start();
  await server.stop();
  process.env.E2E_TEMPLATE_DIR = server.folder;
  return () => server.discard();
}
