const { defineConfig, globalIgnores } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const globals = require('globals');

const importZones = require('./lint/importZones');
const phoneRules = require('./lint/phoneRules');

const TESTS = ['**/*.test.{ts,tsx}'];

const THEME_ONLY = [
  {
    selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}|rgba?\\(.*)$/]',
    message: 'Colours live in src/theme/.',
  },
  {
    selector:
      'Property[key.name=/^(fontSize|lineHeight|gap|.*Gap|(padding|margin).*|.*Radius|.*[wW]idth|.*[hH]eight)$/] > Literal.value[raw=/^[1-9]/]',
    message: 'Sizes live in src/theme/.',
  },
];

module.exports = defineConfig([
  globalIgnores(['**/dist/', 'dist-phones/', '**/.expo/', 'android/', 'ios/', 'test-results/']),
  expo,
  {
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', 'parent', 'sibling'],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: ['index.ts', 'src/**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      ...phoneRules,
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones: importZones }],
      'no-console': 'error',
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: [...TESTS, 'src/theme/**'],
    rules: { 'no-restricted-syntax': [...phoneRules['no-restricted-syntax'], ...THEME_ONLY] },
  },
  {
    files: ['src/features/*/logic/**', 'src/{money,text,time}/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          ...phoneRules['no-restricted-imports'][1],
          patterns: [
            {
              group: ['react', 'react-*', 'expo*', 'zustand', '@/components', '@/hooks', '@/theme'],
              message: 'Logic has no React and no device.',
            },
          ],
        },
      ],
      'no-restricted-properties': [
        ...phoneRules['no-restricted-properties'],
        { object: 'Date', property: 'now', message: 'Logic takes the time as an argument.' },
      ],
    },
  },
  {
    files: ['**/*.{js,mjs}', '{bench,e2e,test}/**', ...TESTS],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
  // Playwright names a fixture's callback `use`, like React's hook.
  { files: ['e2e/**'], rules: { 'react-hooks/rules-of-hooks': 'off' } },
]);
