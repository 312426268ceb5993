const { readdirSync } = require('node:fs');
const { join } = require('node:path');

const { formatter } = require('@lingui/format-po');

const features = readdirSync(join(__dirname, 'src/features')).map((name) => `features/${name}`);
// `FEATURE=chat lingui extract` leaves the other catalogues alone.
const chosen = (folder) => !process.env.FEATURE || folder.split('/').at(-1) === process.env.FEATURE;

module.exports = {
  locales: ['en', 'fr'],
  sourceLocale: 'en',
  format: formatter({ origins: false, printPlaceholdersInComments: false }),
  catalogs: ['ui', 'platform', ...features].filter(chosen).map((folder) => ({
    path: `<rootDir>/src/${folder}/locales/{locale}`,
    include: [`<rootDir>/src/${folder}`],
    exclude: ['**/*.test.*'],
  })),
};
