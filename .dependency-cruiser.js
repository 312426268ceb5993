/** A server feature may import those of its own tier and of the tiers before it. */
const TIERS = [
  ['system', 'accounts', 'places', 'photos', 'notifications'],
  ['auth', 'providers', 'services'],
  ['availability'],
  ['bookings'],
  ['reviews', 'chat', 'portfolio', 'clients', 'waitlist', 'blocks', 'calendar', 'favourites'],
  ['discovery', 'dashboard', 'curation', 'privacy'],
];

/** Packages that reach the device. The app's platform wraps each, with a twin for the web. */
const DEVICE_PACKAGES = [
  '@react-native-async-storage',
  '@react-native-community/netinfo',
  '@sentry',
  'expo-(calendar|clipboard|constants|crypto|document-picker|file-system)',
  'expo-(image-manipulator|image-picker|linking|localization|location|notifications)',
  'expo-(secure-store|sharing)',
  'react-native-maps',
  'maplibre-gl',
];

const TEST = '\\.test\\.tsx?$';
const features = (names) => `^server/src/features/(${names.join('|')})/`;
const forbid = (name, from, to) => ({ name, severity: 'error', from, to });
const forbidFile = (name, module) => ({
  name,
  severity: 'error',
  from: {},
  module: { ...module, numberOfDependentsLessThan: 100 },
});

export default {
  forbidden: [
    forbid(
      'contract-imports-only-valibot',
      { path: '^contract/', pathNot: TEST },
      { pathNot: '^(contract|node_modules/valibot)/' },
    ),
    forbid('app-never-imports-server', { path: '^app/' }, { path: '^server/' }),
    forbid('server-never-imports-app', { path: '^server/' }, { path: '^app/' }),
    forbid(
      'features-never-import-entry-points',
      { path: '^(app|server)/src/features/', pathNot: TEST },
      { path: '^$1/', pathNot: '^$1/(src/(features|ui|platform)|assets|node_modules)/' },
    ),
    forbid(
      'ui-and-platform-never-import-upwards',
      { path: '^(app|server)/src/(ui|platform)/', pathNot: TEST },
      { path: '^$1/', pathNot: '^$1/(src/(ui|platform)|assets|node_modules)/' },
    ),
    forbid(
      'ui-never-fetches',
      { path: '^app/src/ui/', pathNot: TEST },
      { path: '^app/src/platform/(api|store|socket)\\b|node_modules/(@reduxjs|react-redux)/' },
    ),
    forbid(
      'only-platform-reaches-the-device',
      { path: '^app/src/', pathNot: ['^app/src/platform/', TEST] },
      { path: DEVICE_PACKAGES.map((name) => `node_modules/${name}/`) },
    ),
    ...TIERS.slice(0, -1).map((tier, index) =>
      forbid(
        'server-features-import-toward-the-first-tier',
        { path: features(tier), pathNot: TEST },
        { path: features(TIERS.slice(index + 1).flat()) },
      ),
    ),
    forbid(
      'server-ships-without-development-packages',
      { path: '^server/src/', pathNot: TEST },
      {
        path: '^node_modules/',
        dependencyTypesNot: ['npm', 'type-only'],
      },
    ),
    forbid(
      'no-cycles',
      {},
      { circular: true, viaOnly: { dependencyTypesNot: ['type-only', 'type-import'] } },
    ),
    forbidFile('server-features-have-a-tier', {
      path: '^server/src/features/',
      pathNot: features(TIERS.flat()),
    }),
    forbidFile('no-barrel-files', {
      path: '^(app|contract|server)/src/.*index\\.tsx?$',
      pathNot: '^app/src/app/',
    }),
    forbidFile('no-utils', { path: '^(app|contract|server)/src/.*\\b(utils?|helpers?)\\b' }),
    forbidFile('web-twins-only-in-ui-and-platform', {
      path: '^(app|contract|server)/src/.*\\.web\\.tsx?$',
      pathNot: '^app/src/(ui|platform)/',
    }),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    tsPreCompilationDeps: true,
    // For the app's `@/` alias.
    tsConfig: { fileName: 'tsconfig.json' },
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'node', 'default'],
    },
    skipAnalysisNotInRules: true,
  },
};
