const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

/** A layer imports only from the layers after it. */
const LAYERS = ['app', 'components', 'hooks', 'stores', 'sync', 'api', 'services'];

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: `./src/${layer}`,
  from: LAYERS.slice(0, index + 1).map((outerLayer) => `./src/${outerLayer}`),
}));

module.exports = defineConfig([
  globalIgnores(['server/', '**/dist/', '**/.expo/', 'src/api/schema.d.ts', 'test-results/']),
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      // TypeScript reports these; the rules would parse every imported package again.
      'import/export': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['index.ts', 'src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': [
        'error',
        { zones: [{ target: ['./index.ts', './src'], from: ['./dev', './test'] }, ...layerZones] },
      ],
      'no-restricted-globals': ['error', '__DEV__'],
      'no-restricted-imports': [
        'error',
        {
          paths: ['date-fns', 'date-fns/locale', 'lucide-react-native'].map((name) => ({
            name,
            allowTypeImports: true,
            message: 'Import the subpath: Metro bundles the whole package otherwise.',
          })),
        },
      ],
    },
  },
  {
    // The logos of this package share one declaration file, which the rule takes for one module.
    files: ['src/components/auth/provider-brands.ts'],
    rules: { 'import/no-duplicates': 'off' },
  },
  {
    // Playwright names the callback of a fixture `use` and requires an object pattern before it.
    files: ['test/support/**'],
    rules: { 'react-hooks/rules-of-hooks': 'off', 'no-empty-pattern': 'off' },
  },
]);
