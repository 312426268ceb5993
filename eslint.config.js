import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const TESTS = ['**/*.test.{ts,tsx}'];

const DOM_GLOBALS = [
  'window',
  'document',
  'navigator',
  'location',
  'history',
  'localStorage',
  'sessionStorage',
  'indexedDB',
  'matchMedia',
  'alert',
  'confirm',
  'crypto',
];

const CLOCK_AND_ENVIRONMENT = [
  {
    selector: [
      'MemberExpression[object.name="Date"][property.name="now"]',
      'NewExpression[callee.name="Date"][arguments.length=0]',
      'MemberExpression[object.name="Temporal"][property.name="Now"]',
    ].join(','),
    message: 'Only platform reads the clock: take the current time as an argument.',
  },
  {
    selector: 'MemberExpression[object.name="process"][property.name="env"]',
    message: 'Only platform reads the environment.',
  },
];

const BARE_STRING = {
  selector: [
    'JSXText[value=/\\S/]',
    ':matches(JSXElement, JSXFragment) > JSXExpressionContainer > Literal[value=type(string)]',
  ]
    .map((words) => `${words}:not(JSXElement[openingElement.name.name=/Text|Trans/] *)`)
    .join(','),
  message: 'A string outside a Text is an error on phones, though browsers forgive it.',
};

// These parse every imported module, to report what the compiler reports too.
const importRulesOff = Object.fromEntries(
  expo
    .flatMap((config) => Object.keys(config.rules ?? {}))
    .filter((rule) => rule.startsWith('import/'))
    .map((rule) => [rule, 'off']),
);

export default defineConfig(
  globalIgnores([
    '**/dist/',
    '**/.expo/',
    '**/*.generated.ts',
    'app/{ios,android}/',
    'app/expo-env.d.ts',
    '{data,demo-data,test-results,playwright-report}/',
  ]),
  { linterOptions: { reportUnusedDisableDirectives: 'error' } },
  { files: ['app/**/*.{ts,tsx}'], extends: [expo], rules: importRulesOff },
  {
    files: ['**/*.{js,ts,tsx}'],
    extends: [typescript.configs.recommended],
    rules: {
      eqeqeq: ['error', 'smart'],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    languageOptions: {
      parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname },
    },
    rules: {
      '@typescript-eslint/await-thenable': 'error',
      '@typescript-eslint/no-floating-promises': [
        'error',
        {
          // RTK Query's promises never reject until they are unwrapped.
          allowForKnownSafePromises: [
            { from: 'package', package: '@reduxjs/toolkit', name: 'SafePromise' },
          ],
        },
      ],
      '@typescript-eslint/no-misused-promises': ['error', { checksVoidReturn: false }],
      // A schema and its type share a name.
      '@typescript-eslint/no-redeclare': 'off',
    },
  },
  {
    files: ['app/src/app/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ group: ['@lingui/*/macro'], message: 'Routes have no catalogue.' }] },
      ],
    },
  },
  {
    // Metro finds assets, and Jest its mocks, through `require`.
    files: ['app/**'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['{app,contract,server}/src/**'],
    ignores: ['*/src/platform/**', 'server/src/cli.ts', ...TESTS],
    rules: { 'no-restricted-syntax': ['error', ...CLOCK_AND_ENVIRONMENT, BARE_STRING] },
  },
  {
    files: ['{app,contract}/src/**'],
    ignores: ['**/*.web.{ts,tsx}', '**/*.web.test.{ts,tsx}'],
    rules: {
      'no-restricted-globals': [
        'error',
        ...DOM_GLOBALS.map((name) => ({ name, message: 'Phones lack it: use a .web twin.' })),
      ],
    },
  },
);
