/** The layers of src/, top first. A layer imports only those after it. */
const APP_LAYERS = [
  'App\\.tsx',
  'device/',
  'navigation/',
  'screens/',
  'components/',
  'queries/',
  'contexts/',
  'tasks/',
  'api/',
  'stores/',
  '(routes\\.ts|links\\.ts|theme/|i18n/)',
  'services/',
];

const SHIPPED_CODE = '^(index\\.js|src/|core/src/|server/src/)';

const forbidImports = (name, from, to) => ({name, severity: 'error', from, to});

const layerRules = APP_LAYERS.slice(1).map((layer, index) =>
  forbidImports(
    `layer-${index + 1}-imports-only-lower-layers`,
    {path: `^src/${layer}`},
    {path: `^src/(${APP_LAYERS.slice(0, index + 1).join('|')})`},
  ),
);

module.exports = {
  forbidden: [
    ...layerRules,
    forbidImports('no-cycles', {}, {circular: true}),
    forbidImports(
      'components-fetch-nothing',
      {path: '^src/components/'},
      {path: '^src/queries/'},
    ),
    forbidImports(
      'only-index-imports-device',
      {pathNot: '^(index\\.js|src/device/)'},
      {path: '^src/device/'},
    ),
    forbidImports(
      'shipped-code-imports-no-tooling',
      {path: SHIPPED_CODE},
      {path: '^(dev|e2e|bench|__tests__|core/test|server/test)/'},
    ),
    forbidImports(
      'app-imports-no-server',
      {path: '^(index\\.js|src/)'},
      {path: '^server/'},
    ),
    forbidImports(
      'server-imports-no-app',
      {path: '^server/src/'},
      {path: '^src/'},
    ),
    forbidImports(
      'core-imports-no-consumer',
      {path: '^core/src/'},
      {path: '^(src|server)/'},
    ),
    forbidImports(
      'phone-code-imports-no-node-module',
      {path: '^(src|core/src)/'},
      {dependencyTypes: ['core']},
    ),
  ],
  options: {
    doNotFollow: {path: 'node_modules'},
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'default'],
    },
  },
};
