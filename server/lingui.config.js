import { formatter } from '@lingui/format-json';

export default {
  // The English sentence is the message's id, so only French has a catalogue.
  locales: ['fr'],
  format: formatter({ style: 'minimal' }),
  orderBy: 'messageId',
  catalogs: [
    {
      path: '<rootDir>/src/features/{name}/locales/{locale}',
      include: ['<rootDir>/src/features/{name}/'],
      exclude: ['**/*.test.ts'],
    },
  ],
};
