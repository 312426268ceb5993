export const catalogues = require.context('../..', true, /\/locales\/en\.po$/);
