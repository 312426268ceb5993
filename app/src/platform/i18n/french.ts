import { mergeCatalogues } from './merge-catalogues';

export const messages = mergeCatalogues(require.context('../..', true, /\/locales\/fr\.po$/));
