import { readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

const SCRIPTS = '/_expo/static/js/web';

/**
 * Turns the page's script tags into bare addresses, and adds those of the message catalogues. The
 * page's own loader then chooses when the app starts and in which language, and the app when its
 * shared chunk is fetched.
 *
 * @param {string} folder The exported web app.
 */
export async function holdScripts(folder) {
  const catalogues = (await readdir(path.join(folder, SCRIPTS)))
    .flatMap((name) => [...name.matchAll(/^(english|french)-\w+\.js$/g)])
    .map(([name, language = '']) => address(language, `${SCRIPTS}/${name}`));

  const page = path.join(folder, 'index.html');
  const held = (await readFile(page, 'utf8')).replace(
    /<script src="([^"]+)" defer><\/script>/g,
    (_tag, /** @type {string} */ src) =>
      // Scripts run in the page's order, and the app needs its catalogue as it starts.
      src.includes('/__common-')
        ? address('shared', src) + catalogues.join('')
        : address('first', src),
  );
  await writeFile(page, held);
}

/** @type {(chunk: string, href: string) => string} */
const address = (chunk, href) => `<link data-chunk="${chunk}" href="${href}" />`;
