const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

const testFiles = ['**/*.test.{ts,tsx}', 'tests/**'];

// A directory of src/ may import from its own layer and from the layers below it.
const layers = [
  ['app'],
  ['components'],
  ['hooks'],
  ['contexts'],
  ['offline', 'stores', 'api', 'services'],
  ['utils', 'constants', 'config', 'locales'],
];

const developmentImports = {
  regex: '^(@|(\\.\\./)+)(dev|tests|e2e)/',
  message: 'src/ must run without development code.',
};

function restrictImports(files, directories, extraPatterns = []) {
  const upwardImports = {
    regex: `^(@/|(\\.\\./)+)(${directories.join('|')})(/|$)`,
    message: 'Imports run app > components > hooks > offline, stores, api, services > utils.',
  };
  const patterns = [developmentImports, ...extraPatterns];
  if (directories.length > 0) patterns.push(upwardImports);
  return { files, ignores: testFiles, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

module.exports = defineConfig([
  globalIgnores(['server', 'src/api/generated', '**/.expo', '**/dist', 'test-results']),
  expoConfig,
  {
    linterOptions: { noInlineConfig: true },
    rules: {
      // These parse every dependency, which is slow; tsc reports the same errors.
      'import/default': 'off',
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/ban-ts-comment': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: [...testFiles, 'e2e/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: globals.node },
    rules: { 'no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }] },
  },
  {
    files: testFiles,
    languageOptions: { globals: globals.jest },
    // Factories of jest.mock are hoisted above the imports, so they need `require`.
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['index.ts', 'src/**'],
    ignores: testFiles,
    rules: {
      'no-restricted-globals': ['error', { name: '__DEV__', message: 'Inject a service instead.' }],
      'no-restricted-syntax': [
        'error',
        {
          selector: "BinaryExpression[left.property.name='OS'][right.value='web']",
          message: 'The dev entry injects what the browser preview needs.',
        },
        {
          selector: "MemberExpression[object.name='router'][property.name='push']",
          message: 'Use router.navigate: a double tap on router.push opens the screen twice.',
        },
      ],
    },
  },
  restrictImports(['index.ts', 'src/**'], []),
  ...layers.map((directories, index) =>
    restrictImports(
      directories.map((directory) => `src/${directory}/**`),
      layers.slice(0, index).flat(),
    ),
  ),
  restrictImports(
    ['src/components/ui/**'],
    ['app', 'api', 'offline'],
    [{ regex: '^@/components/(?!ui(/|$))', message: 'UI primitives import no domain component.' }],
  ),
]);
