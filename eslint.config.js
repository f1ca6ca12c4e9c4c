import { defineConfig } from 'eslint/config';
import expo from 'eslint-config-expo/flat.js';
import globals from 'globals';

// The layers that each one may not import. Paths are resolved, so depth makes no difference.
const FORBIDDEN_LAYERS = {
  core: ['src', 'server'],
  server: ['src'],
  src: ['server'],
  'core/domain': ['core/journal'],
  'src/routes': ['src/services'],
  'src/screens': ['src/services', 'src/routes'],
  'src/components': ['src/services', 'src/routes', 'src/screens', 'src/store'],
  'src/store': ['src/services', 'src/routes', 'src/screens', 'src/components'],
  'src/services': ['src/routes', 'src/screens', 'src/components', 'src/store'],
  'src/strings': ['src/services', 'src/routes', 'src/screens', 'src/components', 'src/store'],
};

const zones = Object.entries(FORBIDDEN_LAYERS).map(([target, from]) => ({
  target,
  from,
  message: 'Imports run routes → screens → components and store → core. See docs/layout.md.',
}));

const DEVICE = {
  regex:
    '^(@react-native-(async-storage|firebase|google-signin)/|firebase/|expo-(apple-authentication|crypto|document-picker|file-system|haptics|local-authentication|localization|notifications|print|screen-capture|sharing|task-manager)|react-native-permissions)',
  message: 'Only src/services touches the device.',
};
const NAVIGATION = { group: ['@react-navigation/*'], message: 'This layer knows no navigation.' };
const PLATFORM = {
  regex: '^(@?react|@?expo|node:|zustand|reselect)',
  message: 'core has no React and no I/O.',
};

const restrictPackages = (files, ...patterns) => ({
  files: [files],
  rules: { 'no-restricted-imports': ['error', { patterns }] },
});

// Node and Chromium have all of these, so no test would notice them failing on a phone.
const NOT_ON_HERMES = [
  'MemberExpression[property.name=/^(toSorted|groupBy|fromAsync|localeCompare|toLocale.*)$/]',
  'Identifier[name=/^(Intl|Temporal|Iterator)$/]',
  'MemberExpression[object.callee.property.name=/^(keys|values|entries|matchAll)$/][object.callee.object.name!="Object"]',
].map((selector) => ({ selector, message: 'Hermes lacks this, or it differs between phones.' }));

// These work in a browser and do nothing on a phone.
const WEB_ONLY = [
  {
    selector: 'Property[key.name="minWidth"][value.value="auto"]',
    message: 'Yoga has no automatic minimum. Size from the content, with a numeric minWidth.',
  },
  { selector: 'JSXAttribute[name.name="aria-live"]', message: 'iOS ignores it. Use LiveRegion.' },
  {
    selector:
      'JSXElement[openingElement.name.name!="Text"] > :matches(JSXText[value=/\\S/], JSXExpressionContainer[expression.type="Literal"])',
    message: 'A phone draws text only inside Text.',
  },
];

const CLOCK = [
  'MemberExpression[object.name="Date"][property.name="now"]',
  'NewExpression[callee.name="Date"][arguments.length=0]',
].map((selector) => ({ selector, message: 'core is handed the date.' }));

const STATE = [
  'Program > VariableDeclaration[kind="let"]',
  'NewExpression[callee.name="WeakMap"]',
].map((selector) => ({ selector, message: 'core keeps no state. Caches belong to the store.' }));

export default defineConfig([
  { ignores: ['dist/', 'dist-phones/', '.expo/', 'data/'] },
  expo,
  {
    rules: {
      eqeqeq: 'error',
      'prefer-const': 'error',
      // big.js exports Big both ways, and its types know only the default.
      'import/no-named-as-default': 'off',
      'import/no-restricted-paths': ['error', { basePath: import.meta.dirname, zones }],
    },
  },
  {
    files: ['src/**'],
    rules: { 'no-restricted-syntax': ['error', ...NOT_ON_HERMES, ...WEB_ONLY] },
  },
  {
    files: ['core/**'],
    rules: { 'no-restricted-syntax': ['error', ...NOT_ON_HERMES, ...CLOCK, ...STATE] },
  },
  restrictPackages('src/{routes,screens}/**', DEVICE),
  restrictPackages('src/{components,store,strings}/**', DEVICE, NAVIGATION),
  restrictPackages('core/**', PLATFORM),
  { files: ['tests/**'], languageOptions: { globals: { ...globals.jest, ...globals.node } } },
  {
    files: ['*.cjs', 'config/**', 'server/**', 'scripts/**', 'bench/**', 'e2e/**'],
    languageOptions: { globals: globals.node },
  },
]);
