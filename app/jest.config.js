/** Published as ES modules or untranspiled, so Jest has to compile them. */
const COMPILED = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  '@legendapp',
  '@reduxjs',
  'react-redux',
  'immer',
  'lucide-react-native',
  'd3-',
  'supercluster',
  'kdbush',
  'uqr',
];

// Screens show times in the device's zone, which must not be this machine's.
process.env.TZ = 'Europe/Paris';

const babelFor = (platform) => [
  'babel-jest',
  {
    caller: { name: 'metro', bundler: 'jest', engine: 'hermes', platform },
    // Jest runs CommonJS, where `import()` has to become `require`.
    plugins: ['@babel/plugin-transform-dynamic-import'],
  },
];

module.exports = {
  testTimeout: 60_000,
  projects: ['ios', 'android'].map((platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src'],
    resolver: 'react-native-worklets/jest/resolver.js',
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/src/$1',
      '^@test/(.*)$': '<rootDir>/test/$1',
    },
    transform: { '\\.mjs$': babelFor(platform), '\\.[jt]sx?$': babelFor(platform) },
    transformIgnorePatterns: [
      `/node_modules/(?!(${COMPILED.join('|')}))`,
      '/lib/commonjs/.*\\.js$',
      '/node_modules/@react-native/babel-preset/',
    ],
    setupFilesAfterEnv: ['<rootDir>/test/native-modules.ts'],
  })),
};
