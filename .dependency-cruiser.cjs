const APP_SOURCE = '^apps/mobile/src';
const TEST_FILE = '\\.test\\.m?tsx?$';
const TEST_CODE = [TEST_FILE, '^(apps|packages)/[^/]+/test/'];

// Each directory of apps/mobile/src, with the other directories that it may import.
const ALLOWED_IMPORTS = {
  app: ['root', 'features', 'data', 'ui', 'i18n'],
  root: ['features', 'jobs', 'data', 'database', 'platform', 'ui', 'i18n'],
  features: ['shared', 'jobs', 'data', 'platform', 'ui', 'i18n'],
  // Components and hooks that several features use and that read or write data.
  shared: ['data', 'ui', 'i18n'],
  jobs: ['data', 'database', 'platform', 'i18n'],
  data: ['database', 'platform', 'i18n'],
  database: ['platform'],
  // The widgets, the map and the date picker are drawn in the app's theme and language.
  platform: ['ui', 'i18n'],
  ui: ['i18n', 'platform'],
  i18n: ['platform'],
};

const layerRules = Object.entries(ALLOWED_IMPORTS).map(([layer, allowedLayers]) => ({
  name: `${layer}-imports`,
  comment: `src/${layer} may import only: ${[layer, ...allowedLayers].join(', ')}.`,
  from: { path: `${APP_SOURCE}/${layer}/`, pathNot: TEST_FILE },
  to: {
    path: `${APP_SOURCE}/[^/]+/`,
    pathNot: `${APP_SOURCE}/(${[layer, ...allowedLayers].join('|')})/`,
  },
}));

const rules = [
  ...layerRules,
  {
    name: 'no-feature-to-feature',
    comment: 'Code that several features use belongs in src/data, src/ui or src/shared.',
    from: { path: `${APP_SOURCE}/features/([^/]+)/`, pathNot: TEST_FILE },
    to: { path: `${APP_SOURCE}/features/`, pathNot: `${APP_SOURCE}/features/$1/` },
  },
  {
    name: 'phone-implementations-from-entry-only',
    comment: 'The app receives each device capability through Services.',
    from: { path: [APP_SOURCE, '^dev/'], pathNot: [`${APP_SOURCE}/platform/`, TEST_FILE] },
    to: { path: `${APP_SOURCE}/platform/.*phone-[^/]+$` },
  },
  {
    name: 'no-development-code-in-production',
    comment: 'A release works with dev/ and every test deleted.',
    from: { path: '^(apps|packages)/', pathNot: TEST_CODE },
    to: { path: ['^(dev|e2e|benchmarks)/', ...TEST_CODE] },
  },
  {
    name: 'no-app-to-server',
    comment: 'The app and the server share code only through packages/domain.',
    from: { path: '^apps/([^/]+)/', pathNot: TEST_CODE },
    to: { path: '^apps/', pathNot: '^apps/$1/' },
  },
  {
    name: 'pure-domain',
    comment: 'The domain depends on no app and no React package.',
    from: { path: '^packages/domain/src/', pathNot: TEST_FILE },
    to: { path: ['^apps/', 'node_modules/(react|expo)'] },
  },
  {
    name: 'no-node-module-in-app',
    comment: 'The phone has no Node.js built-in modules.',
    from: { path: [APP_SOURCE, '^packages/domain/src/'], pathNot: TEST_FILE },
    to: { dependencyTypes: ['core'] },
  },
  {
    name: 'no-schema-library-in-app',
    comment: 'TypeBox adds 0.8 MB to the bundle. The app calls the generated validators instead.',
    from: {
      path: [APP_SOURCE, '^packages/domain/src/'],
      pathNot: ['^packages/domain/src/api/', TEST_FILE],
    },
    to: {
      path: ['^packages/domain/src/api/', 'node_modules/typebox/'],
      dependencyTypesNot: ['type-only'],
    },
  },
  {
    name: 'no-cycle',
    from: {},
    to: { circular: true, viaOnly: { dependencyTypesNot: ['type-only'] } },
  },
];

/** @type {import('dependency-cruiser').IConfiguration} */
module.exports = {
  forbidden: rules.map((rule) => ({ ...rule, severity: 'error' })),
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: ['^dev/(public|dist|\\.expo)/', '^apps/mobile/(android|ios|dist|\\.expo)/'] },
    tsPreCompilationDeps: true,
    skipAnalysisNotInRules: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['react-native', 'import', 'require', 'default'],
    },
  },
};
