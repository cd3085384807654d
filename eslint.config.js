import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const TESTS = ['**/*.{test,spec}.{ts,tsx}', 'mobile/src/**/testing/**'];
const APP = ['mobile/{app,src}/**/*.{ts,tsx}', 'contract/src/**/*.ts'];

// Hermes has none of these. They are for *.web.* files only.
const BROWSER_GLOBALS = [
  'crypto',
  'document',
  'history',
  'indexedDB',
  'localStorage',
  'location',
  'navigator',
  'sessionStorage',
  'window',
  'createImageBitmap',
  'OffscreenCanvas',
  'BroadcastChannel',
];

const HEAVY_IMPORTS = [
  {
    regex: '^(lucide-react-native|date-fns|@expo-google-fonts/[^/]+)$',
    message: "Import the one icon, function or font: the package's root brings them all.",
    allowTypeImports: true,
  },
  {
    regex: '^(zod(/.*)?|@nature-guide/contract/schemas)$',
    message: 'zod stays out of the app. Take types and plain rules from @nature-guide/contract.',
    allowTypeImports: true,
  },
];

const FEATURES = ['stream', 'compose', 'explore', 'guide', 'profile', 'moderation', 'account'];

/** The app's folders from top to bottom. Imports point down only. */
const LAYERS = [
  ['app'],
  FEATURES.map((feature) => `src/components/${feature}`),
  ['src/components/map', 'src/components/shared'],
  ['src/components/ui'],
  ['src/hooks'],
  ['src/runtime'],
  ['src/store'],
  ['src/lib'],
  ['src/theme', 'src/utils'],
].map((folders) => folders.map((folder) => `mobile/${folder}`));

const ZONES = [
  ...LAYERS.slice(1).map((target, above) => ({
    target,
    from: LAYERS.slice(0, above + 1).flat(),
    message: 'Imports point down: routes, components, hooks, runtime, store, lib, theme and utils.',
  })),
  { target: 'server', from: 'mobile', message: 'The app and the server share only the contract.' },
  { target: 'mobile', from: 'server', message: 'The app and the server share only the contract.' },
  {
    target: ['mobile', 'server', 'contract'],
    from: 'authors',
    message: "Nothing imports the authors' site.",
  },
  {
    target: 'authors',
    from: 'server',
    message: 'The site and the server share only the contract.',
  },
  {
    target: 'contract',
    from: ['mobile', 'server'],
    message: 'The contract depends on neither side.',
  },
];

const AXIOS = {
  regex: '^axios$',
  message: 'Call the server through lib/api/endpoints.ts.',
  allowTypeImports: true,
};

const APP_SYNTAX = [
  {
    selector: 'Program > ExpressionStatement:not([directive])',
    message: 'Importing a module does nothing. Start it from runtime/startApp.ts.',
  },
  {
    selector: [
      'Property[key.name="queryKey"] > ArrayExpression',
      'VariableDeclarator[id.name="queryKey"] > ArrayExpression',
      'CallExpression[callee.property.name=/^[gs]etQuery(Data|State)$/] > ArrayExpression:first-child',
      'MemberExpression[computed=true]:matches([object.name="queryKey"], [object.property.name="queryKey"])',
    ].join(),
    message: 'Query keys are made and read in lib/api/queryKeys.ts.',
  },
  {
    selector:
      'CallExpression[callee.property.name=/^(get|post|put|patch|delete)$/]:matches([arguments.0.value=/^\\x2F/], [arguments.0.quasis.0.value.raw=/^\\x2F/])',
    message: 'API paths are spelled in lib/api/endpoints.ts.',
  },
];

const restrictImports = (...patterns) => ({
  '@typescript-eslint/no-restricted-imports': ['error', { patterns }],
});

export default defineConfig(
  globalIgnores([
    '**/dist/',
    '**/.expo/',
    'data/',
    'test-results/',
    'mobile/{ios,android,public}/',
    '**/expo-env.d.ts',
  ]),
  expo,
  {
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    settings: {
      'import/resolver': {
        typescript: { project: `${import.meta.dirname}/mobile/tsconfig.json` },
      },
    },
    // The type checker finds these, and much sooner.
    rules: Object.fromEntries(
      [
        'namespace',
        'named',
        'default',
        'export',
        'no-unresolved',
        'no-named-as-default',
        'no-named-as-default-member',
      ].map((rule) => [`import/${rule}`, 'off']),
    ),
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      ...Object.assign({}, ...typescript.configs.recommended.map(({ rules }) => rules)),
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', varsIgnorePattern: '^_$', ignoreRestSiblings: true },
      ],
      // Metro finds bundled pictures and fonts through require().
      '@typescript-eslint/no-require-imports': ['error', { allow: ['\\.(png|jpe?g|webp|ttf)$'] }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      'import/no-restricted-paths': ['error', { basePath: import.meta.dirname, zones: ZONES }],
    },
  },
  {
    // Jest runs the factories of its mocks before any import, and NativeWind's preset has no ES module.
    files: ['mobile/**/*.test.tsx', 'mobile/jest*', 'mobile/tailwind.config.ts'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    // These are about React and Expo's bundler, which the server and the tools lack.
    ignores: ['mobile/**', 'authors/**'],
    rules: { 'react-hooks/rules-of-hooks': 'off', 'expo/no-env-var-destructuring': 'off' },
  },
  {
    files: APP,
    ignores: [...TESTS, '**/*.web.*'],
    rules: {
      'no-restricted-globals': [
        'error',
        ...BROWSER_GLOBALS.map((name) => ({
          name,
          message: 'Phones lack it: use a *.web.ts twin.',
        })),
      ],
      'no-restricted-properties': [
        'error',
        { object: 'Intl', property: 'Segmenter', message: 'Hermes lacks it: use textLength.' },
        ...BROWSER_GLOBALS.map((property) => ({ object: 'globalThis', property })),
      ],
    },
  },
  {
    files: APP,
    ignores: [...TESTS, 'contract/src/schemas/**'],
    rules: restrictImports(...HEAVY_IMPORTS, AXIOS),
  },
  {
    files: ['mobile/{app,src}/**/*.{ts,tsx}'],
    ignores: [...TESTS, 'mobile/src/lib/api/endpoints.ts'],
    rules: { 'no-restricted-syntax': ['error', ...APP_SYNTAX] },
  },
  {
    files: ['mobile/src/{lib,runtime}/**/*.ts'],
    ignores: TESTS,
    rules: restrictImports(...HEAVY_IMPORTS, {
      regex: '^react$',
      message: 'lib/ and runtime/ are plain TypeScript. React belongs in hooks and components.',
    }),
  },
  {
    files: ['e2e/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'CallExpression:matches([callee.property.name="waitForTimeout"], [callee.name="setTimeout"])',
          message: "Wait for what you expect, or move the page's clock with fastForwardUntil.",
        },
        {
          selector:
            'CallExpression[callee.property.name=/^(toPass|poll)$/] CallExpression[callee.property.name=/^(click|dblclick|tap|press|fill|wheel|dragTo)$/]',
          message: 'A gesture that is repeated until it works hides a fault. Make it once.',
        },
      ],
    },
  },
);
