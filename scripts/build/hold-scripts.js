import { readFile, writeFile } from 'node:fs/promises';

/**
 * Turns the page's script tags into bare addresses. The page's own loader then chooses when the app
 * starts, and the app when its shared chunk is fetched.
 *
 * @param {string} page
 */
export async function holdScripts(page) {
  const held = (await readFile(page, 'utf8')).replace(
    /<script src="([^"]+)" defer><\/script>/g,
    (_tag, /** @type {string} */ src) =>
      `<link data-chunk="${src.includes('/__common-') ? 'shared' : 'first'}" href="${src}" />`,
  );
  await writeFile(page, held);
}
