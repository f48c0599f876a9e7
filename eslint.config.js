const { readdirSync } = require('node:fs');
const path = require('node:path');
const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const globals = require('globals');

const COMMON_DIRECTORIES = ['constants', 'locales', 'shared', 'assets', 'global.css'];
/** For each source directory, the directories that it may import besides itself and COMMON_DIRECTORIES. */
const ALLOWED_IMPORTS = {
  app: ['components', 'hooks', 'db', 'services', 'lib'],
  components: ['hooks', 'db', 'services', 'lib'],
  hooks: ['db', 'services', 'lib'],
  db: ['lib'],
  services: ['db', 'lib'],
  lib: [],
  'media-engine': ['lib'],
  server: [],
  constants: [],
  locales: [],
  shared: [],
};
const TEST_FILES = ['**/*.test.{ts,tsx}', 'tests/**'];
const FEATURES = readdirSync(path.join(__dirname, 'app'), { withFileTypes: true })
  .filter((entry) => entry.isDirectory() && entry.name !== 'navigation')
  .map((entry) => entry.name);

function restrictImports(directory, extraPatterns = []) {
  const [layer] = directory.split('/');
  const allowed = [layer, ...ALLOWED_IMPORTS[layer], ...COMMON_DIRECTORIES].join('|');
  const patterns = [
    { regex: `^@/(?!(${allowed})(/|$))`, message: `${layer}/ may import only ${allowed}.` },
    { regex: '^\\.\\./', message: 'Import other directories through the @/ alias.' },
    { regex: '^date-fns$', message: "Import 'date-fns/<function>', because Metro bundles all that an index exports." },
    ...extraPatterns,
  ];
  return {
    files: [`${directory}/**`],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

const noPhoneImplementation = { regex: '^@/services/.*phone', message: 'Only entry points import phone services.' };
const noFramework = { regex: '^(react|expo|@expo|@react-)', message: 'lib/ holds logic without React or Expo.' };
const noFeatureInternals = (feature) => ({
  regex: `^@/app/(?!(${feature}|navigation)/)[^/]+/`,
  message: "Import another feature through its index, '@/app/<feature>'.",
});

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/generated/', '**/.expo/', '**/drizzle/', 'dev/preview/public/', 'ios/', 'android/'] },
  expoConfig,
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      // tsc and the test runners report these, and the rules parse every imported package to do so.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  // Playwright names a fixture's callback `use`, which this rule takes for React's hook.
  { files: ['tests/**'], rules: { 'react-hooks/rules-of-hooks': 'off' } },
  ...Object.keys(ALLOWED_IMPORTS).map((directory) => restrictImports(directory)),
  ...['app', 'components', 'hooks'].map((directory) => restrictImports(directory, [noPhoneImplementation])),
  ...FEATURES.map((feature) => restrictImports(`app/${feature}`, [noPhoneImplementation, noFeatureInternals(feature)])),
  restrictImports('lib', [noFramework]),
]);
