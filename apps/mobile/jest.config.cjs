// These publish only ECMAScript modules or untranspiled source.
const TRANSFORMED_PACKAGES = [
  '@expo',
  '@gorhom',
  '@maplibre',
  '@op-engineering',
  '@react-native',
  '@shopify/flash-list',
  'dom-serializer',
  'domelementtype',
  'domhandler',
  'domutils',
  'entities',
  'expo',
  'fast-check',
  'htmlparser2',
  'kdbush',
  'kysely',
  'lucide-react-native',
  'pure-rand',
  'react-native',
  'set-cookie-parser',
  'standard-navigation',
  'supercluster',
  'typebox',
];

function createProject(platform) {
  const { watchPlugins, passWithNoTests, maxWorkers, ...preset } = require(
    `jest-expo/${platform}/jest-preset`,
  );
  const sourcePattern = '\\.[jt]sx?$';
  const [babelJest, babelOptions] = preset.transform[sourcePattern];
  const transformer = [
    babelJest,
    { ...babelOptions, caller: { ...babelOptions.caller, supportsReactCompiler: true } },
  ];
  return {
    ...preset,
    displayName: platform,
    roots: ['<rootDir>/src', '<rootDir>/test'],
    testMatch: ['**/*.test.ts?(x)'],
    resolver: 'react-native-reanimated/jest/resolver',
    transform: { ...preset.transform, [sourcePattern]: transformer, '\\.mjs$': transformer },
    transformIgnorePatterns: [
      `/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`,
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
    setupFilesAfterEnv: [...preset.setupFilesAfterEnv, '<rootDir>/test/setup.ts'],
  };
}

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  testTimeout: 120_000,
  workerIdleMemoryLimit: '1500MB',
};
