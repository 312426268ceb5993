export const catalogues = require.context('../..', true, /\/locales\/fr\.po$/);
