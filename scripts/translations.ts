// Usage: tsx scripts/translations.ts [--extract] [FEATURE...]
// Compares the catalogues of the app and of the server with the messages in their sources.
import path from 'node:path';
import { parseArgs } from 'node:util';

import { getCatalogs } from '@lingui/cli/api';
import { getConfig } from '@lingui/conf';

import { conflictsAmong, problemsOf } from './translations/problems';

const { values, positionals: features } = parseArgs({
  options: { extract: { type: 'boolean' } },
  allowPositionals: true,
});

const problems: string[] = [];
for (const part of ['app', 'server']) {
  // Lingui resolves a catalogue's folders from the working directory.
  process.chdir(path.join(import.meta.dirname, '..', part));
  const config = getConfig({ cwd: process.cwd() });
  const french = [];
  for (const catalogue of await getCatalogs(config)) {
    const folder = path.dirname(path.dirname(catalogue.path));
    const where = (locale: string) => path.relative('..', catalogue.getFilename(locale));
    const chosen = features.length === 0 || features.includes(path.basename(folder));

    if (chosen) {
      const used = await catalogue.collect();
      if (!used) throw new Error(`The sources in ${folder} could not be parsed.`);
      if (values.extract && Object.keys(used).length > 0) {
        const { locales, orderBy } = config;
        await catalogue.make({ clean: true, overwrite: true, locale: locales, orderBy });
      }
      for (const locale of config.locales) {
        const found = problemsOf(used, (await catalogue.read(locale)) ?? {});
        problems.push(...found.map((problem) => `${where(locale)}: ${problem}`));
      }
    }
    french.push({ file: where('fr'), chosen, messages: (await catalogue.read('fr')) ?? {} });
  }
  problems.push(...conflictsAmong(french));
}

console.log(problems.join('\n') || 'Every message is translated.');
process.exitCode = problems.length > 0 ? 1 : 0;
