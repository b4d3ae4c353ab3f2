import reactNative from '@react-native/eslint-config/flat';
import typescript from 'typescript-eslint';

const TESTS = ['**/*.{test,spec}.{ts,tsx}', '**/{testing,acceptance,__mocks__,jest}/**'];

const forbid = (message, ...group) => ({ group, message });
const imports = (files, patterns, ignores = TESTS) => ({
  files,
  ignores,
  rules: { 'no-restricted-imports': ['error', { patterns }] },
});

const NO_CLIMB = forbid('Use a path alias.', '../*');
const APP_SOURCE = [NO_CLIMB, forbid('Only tests may.', '@ecm/server', '@testing')];

/** A folder of the app, and the folders that it may not import. Types may cross freely. */
const layer = (folder, ...above) =>
  imports(
    [`app/src/${folder}/**`],
    [
      ...APP_SOURCE,
      {
        ...forbid(
          'Imports run from screens to hooks to store to services and platform.',
          ...above.map(name => `@${name}`),
        ),
        allowTypeImports: true,
      },
    ],
  );

const LITERALS = [
  {
    selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|(rgb|hsl)a?\\()/i]',
    message: 'Colours come from the theme.',
  },
  { selector: 'JSXText[value=/[a-z]{2}/i]', message: 'Translate visible text.' },
  {
    selector:
      'JSXAttribute[name.name=/^(title|label|hint|accessibilityLabel|aria-label)$/] > Literal[value=/[a-z]{2}/]',
    message: 'Translate visible text.',
  },
];

export default [
  { ignores: ['**/{dist,data,.cache,coverage,test-results}', 'app/{android,ios}', 'e2e/scratch'] },
  ...reactNative
    // The project has no Flow, and one copy of the TypeScript plugin serves all of it.
    .filter(({ plugins }) => !plugins?.['ft-flow'] && !plugins?.['@typescript-eslint'])
    .map(config => ({ ...config, basePath: 'app' })),
  ...typescript.configs.recommended,
  {
    rules: {
      curly: 'error',
      eqeqeq: ['error', 'smart'],
      'max-lines': ['error', 300],
      'no-shadow': 'off',
      'no-undef': 'off',
      'no-void': 'off',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', destructuredArrayIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: [...TESTS, 'app/*.js', '{bench,e2e,system}/**'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'off',
      '@typescript-eslint/no-require-imports': 'off',
    },
  },
  { files: [...TESTS, 'app/src/i18n/strings/**'], rules: { 'max-lines': 'off' } },
  imports(['core/src/**'], [forbid('core does no I/O.', 'node:*', '@ecm/server', '@ecm/app')]),
  imports(['server/src/**'], [forbid('The server does not know the app.', '@ecm/app')]),
  imports(['app/src/**'], [NO_CLIMB], []),
  imports(['app/src/**'], APP_SOURCE),
  layer('components', 'screens', 'store', 'services'),
  layer('hooks', 'screens'),
  layer('store', 'screens', 'components', 'hooks'),
  layer('{services,platform,utils,theme}', 'screens', 'components', 'hooks', 'store'),
  {
    files: ['app/src/**'],
    ignores: [...TESTS, 'app/src/theme/**'],
    rules: { 'no-restricted-syntax': ['error', ...LITERALS] },
  },
];
