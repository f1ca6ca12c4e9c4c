import { defineConfig } from 'eslint/config';
import expo from 'eslint-config-expo/flat.js';
import globals from 'globals';

const ASYNC_STORAGE = {
  group: ['@react-native-async-storage/*'],
  message: 'Only src/store touches storage.',
};
const NAVIGATION = { group: ['@react-navigation/*'], message: 'This layer knows no navigation.' };
const PACKAGES_AND_PARENTS = { regex: '^(?!\\./)', message: 'The domain imports only itself.' };

const layers = (...names) => ({
  group: names.map((name) => `../${name}`),
  message: 'Imports run routes → screens → components and store → domain.',
});

const restrictImports = (folder, ...patterns) => ({
  files: [`src/${folder}`],
  rules: { 'no-restricted-imports': ['error', { patterns }] },
});

// Node and Chromium have all of these, so no test would notice them failing on a phone.
const NOT_ON_HERMES = [
  'MemberExpression[property.name=/^(toSorted|groupBy|fromAsync|localeCompare|toLocale.*)$/]',
  'Identifier[name=/^(Intl|Temporal|Iterator)$/]',
  'MemberExpression[object.callee.property.name=/^(keys|values|entries|matchAll)$/][object.callee.object.name!="Object"]',
].map((selector) => ({ selector, message: 'Hermes lacks this, or it differs between phones.' }));

const CLOCK = [
  'MemberExpression[object.name="Date"][property.name="now"]',
  'NewExpression[callee.name="Date"][arguments.length=0]',
].map((selector) => ({ selector, message: 'The domain is handed the date.' }));

export default defineConfig([
  { ignores: ['dist/', 'dist-phones/', '.expo/'] },
  expo,
  { rules: { eqeqeq: 'error', 'prefer-const': 'error' } },
  { files: ['src/**'], rules: { 'no-restricted-syntax': ['error', ...NOT_ON_HERMES] } },
  {
    files: ['src/domain/**'],
    rules: { 'no-restricted-syntax': ['error', ...NOT_ON_HERMES, ...CLOCK] },
  },
  restrictImports('*.js', ASYNC_STORAGE),
  restrictImports('routes/**', ASYNC_STORAGE, layers('App.js')),
  restrictImports('screens/**', ASYNC_STORAGE, layers('App.js', 'routes')),
  restrictImports(
    'components/**',
    ASYNC_STORAGE,
    NAVIGATION,
    layers('App.js', 'routes', 'screens', 'store'),
  ),
  restrictImports('store/**', NAVIGATION, layers('App.js', 'routes', 'screens', 'components')),
  restrictImports('domain/**', PACKAGES_AND_PARENTS),
  { files: ['tests/**'], languageOptions: { globals: { ...globals.jest, ...globals.node } } },
  { files: ['*.cjs', 'scripts/**', 'e2e/**'], languageOptions: { globals: globals.node } },
]);
