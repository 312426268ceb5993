const { readdirSync, readFileSync } = require('node:fs');
const { join } = require('node:path');

const { buildSync } = require('esbuild');

const SOURCES = [join(__dirname, 'src'), join(__dirname, '../contract/src')];

/** Metro ships a package whole. Writes the part of valibot that is used, and returns its path. */
module.exports = function writeUsedValibot() {
  const names = SOURCES.flatMap((folder) =>
    readdirSync(folder, { recursive: true, encoding: 'utf8' })
      .filter((name) => /\.tsx?$/.test(name))
      .flatMap((name) => readFileSync(join(folder, name), 'utf8').match(/(?<=\bv\.)\w+/g) ?? []),
  );
  const exported = Object.keys(require('valibot')).filter((name) => names.includes(name));
  const outfile = join(__dirname, '../node_modules/.tresse-valibot/valibot.js');
  buildSync({
    stdin: { contents: `export { ${exported.join()} } from 'valibot';`, resolveDir: __dirname },
    outfile,
    bundle: true,
    format: 'esm',
  });
  return outfile;
};
