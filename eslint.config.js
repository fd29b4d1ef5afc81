import expoConfig from 'eslint-config-expo/flat/utils/expo.js';
import reactConfig from 'eslint-config-expo/flat/utils/react.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescriptEslint from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}'];
const REACT_FILES = ['apps/mobile/**/*.{ts,tsx}', 'dev/index.tsx', 'dev/src/**/*.{ts,tsx}'];
const HERMES_FILES = [
  'apps/mobile/{index.tsx,phone-services.ts,os-services*.ts}',
  '{apps/mobile,packages/domain}/src/**/*.{ts,tsx}',
];

// Node and Chromium implement all of these, so no test detects their use.
const HERMES_MESSAGE = 'Hermes, the JavaScript engine of the app, does not implement this.';
const HERMES_GLOBALS = ['Temporal', 'crypto', 'structuredClone', 'Buffer', 'Iterator'].map(
  (name) => ({ name, message: HERMES_MESSAGE }),
);
const HERMES_PROPERTIES = [
  { object: 'Array', property: 'fromAsync' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { property: 'toSorted' },
  { property: 'isSubsetOf' },
  { property: 'isSupersetOf' },
  { property: 'isDisjointFrom' },
  { property: 'symmetricDifference' },
  { property: 'difference' },
  { property: 'intersection' },
].map((restriction) => ({ ...restriction, message: HERMES_MESSAGE }));
const HERMES_SYNTAX = [
  'Literal[regex.flags=/v/]',
  'MemberExpression[object.name="Intl"][property.name!=/^(Collator|NumberFormat|DateTimeFormat)$/]',
  'NewExpression[callee.name="TextDecoder"] > Literal[value!=/^utf-?8$/i]',
  // Iterator helpers, such as map.values().filter(...).
  'MemberExpression[property.name=/^(map|filter|flatMap|find|some|every|reduce|forEach|toArray)$/] > CallExpression.object[arguments.length=0][callee.property.name=/^(keys|values|entries)$/]',
].map((selector) => ({ selector, message: HERMES_MESSAGE }));

const CURRENT_TIME_SYNTAX = [
  'MemberExpression[object.name="Date"][property.name="now"]',
  'NewExpression[callee.name="Date"][arguments.length=0]',
].map((selector) => ({
  selector,
  message: 'Read the current time from the Clock service, or take `now` as a parameter.',
}));

const ROUTER_PUSH_PROPERTY = {
  object: 'router',
  property: 'push',
  message: 'A double tap pushes the screen twice. Use router.navigate.',
};

const ICON_ROOT_IMPORT = {
  name: 'lucide-react-native',
  allowTypeImports: true,
  message: 'The package root bundles every icon. Import lucide-react-native/icons/<name>.',
};
const NATIVE_TEXT_IMPORT = {
  name: 'react-native',
  importNames: ['Text'],
  message: 'Use Text from src/ui, which applies the theme and the type scale.',
};

// No rule here needs type information or module resolution: tsc and dependency-cruiser cover both.
export default defineConfig(
  globalIgnores([
    '**/{.expo,artifacts,dist}/',
    'apps/mobile/{android,ios}/',
    'dev/public/vendor/',
    '**/*.generated.*',
  ]),
  typescriptEslint.configs.recommended,
  {
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    rules: {
      eqeqeq: 'error',
      'no-empty': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      '@typescript-eslint/no-restricted-imports': ['error', { paths: [ICON_ROOT_IMPORT] }],
    },
  },
  { files: REACT_FILES, extends: [reactConfig, expoConfig] },
  {
    files: ['**/*.cjs', 'apps/mobile/*.js'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: HERMES_FILES,
    ignores: TEST_FILES,
    rules: {
      'no-console': 'error',
      'no-restricted-globals': ['error', ...HERMES_GLOBALS],
      'no-restricted-properties': ['error', ...HERMES_PROPERTIES, ROUTER_PUSH_PROPERTY],
      'no-restricted-syntax': ['error', ...HERMES_SYNTAX, ...CURRENT_TIME_SYNTAX],
    },
  },
  {
    files: ['apps/mobile/src/platform/clock/system-clock.ts'],
    rules: { 'no-restricted-syntax': ['error', ...HERMES_SYNTAX] },
  },
  {
    // A missing translation and a failure of the logger itself have nowhere else to go.
    files: ['apps/mobile/src/{i18n/i18n,platform/logger/phone-logger}.ts'],
    rules: { 'no-console': 'off' },
  },
  {
    files: ['apps/mobile/src/**/*.{ts,tsx}'],
    ignores: ['apps/mobile/src/ui/**', ...TEST_FILES],
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        { paths: [ICON_ROOT_IMPORT, NATIVE_TEXT_IMPORT] },
      ],
    },
  },
);
