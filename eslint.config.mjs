// Lint rules for all JavaScript and TypeScript, including the app's import order.
import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const APP_ROOT = 'packages/mobile';
const TEST_FILES = ['**/*.test.{ts,tsx}', '**/{__tests__,tests}/**'];

// Directories of src/, highest first. A directory never imports from a row above its own.
const APP_LAYERS = [
  ['navigation'],
  ['screens'],
  ['hooks', 'components'],
  ['context'],
  ['services', 'native'],
  ['helpers', 'strings', 'theme', 'config'],
];

const DEV_IMPORT = { regex: '^(\\.{1,2}/)+dev(/|$)', message: 'Only tests import dev/.' };
const NATIVE_IMPORT = {
  regex: '^(\\.{1,2}/)+(src/)?native(/|$)',
  message: 'Only index.js imports src/native; use the injected device adapters.',
};
const ICON_INDEX_IMPORT = {
  regex: '^lucide-react-native$',
  allowTypeImports: true,
  message: 'Import lucide-react-native/icons/<name>; the index bundles every icon.',
};

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

function restrictLayerImports(directories, layerIndex) {
  const upwardImports = APP_LAYERS.slice(0, layerIndex)
    .flat()
    .filter(directory => directory !== 'native')
    .map(directory => ({
      regex: `^(\\.\\./)+${directory}(/|$)`,
      // Screens take their parameter types from navigation/; a type import is erased at build time.
      allowTypeImports: true,
      message: `${directories.join(', ')} must not import from the higher layer ${directory}.`,
    }));
  return restrictImports(
    directories.map(directory => `${APP_ROOT}/src/${directory}/**`),
    [DEV_IMPORT, NATIVE_IMPORT, ICON_INDEX_IMPORT, ...upwardImports],
  );
}

export default defineConfig(
  globalIgnores([
    '**/{.venv,build,dist,vendor}/',
    '{screenshots,test-results}/',
    `${APP_ROOT}/{android,ios}/`,
    `${APP_ROOT}/src/api/`,
    'packages/server/var/',
  ]),
  js.configs.recommended,
  typescript.configs.recommended,
  {
    rules: {
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      // Metro resolves images and fonts through require().
      '@typescript-eslint/no-require-imports': ['error', { allow: ['\\.(png|ttf)$'] }],
    },
  },
  {
    files: ['**/*.{js,cjs,mjs}'],
    ignores: ['packages/server/**'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['packages/server/**/*.js'],
    languageOptions: { globals: { ...globals.browser, L: 'readonly' } },
  },
  {
    files: [`${APP_ROOT}/**/*.{ts,tsx}`],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  restrictImports([`${APP_ROOT}/index.js`], [DEV_IMPORT]),
  restrictImports([`${APP_ROOT}/dev/**`], [NATIVE_IMPORT, ICON_INDEX_IMPORT]),
  restrictImports(
    [`${APP_ROOT}/App.tsx`, `${APP_ROOT}/src/**`],
    [DEV_IMPORT, NATIVE_IMPORT, ICON_INDEX_IMPORT],
  ),
  APP_LAYERS.map(restrictLayerImports),
);
