import { readdirSync } from 'node:fs';

import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';

const APP = 'apps/mobile';
const FEATURES = `${APP}/src/features`;
const features = readdirSync(new URL(FEATURES, import.meta.url));

const SERVER = 'apps/server/src';
const serverFeatures = readdirSync(new URL(`${SERVER}/features`, import.meta.url));
/** Lowest first. Each may import those before it, and one that is not listed may import them all. */
const SHARED_SERVER_FEATURES = [
  'users',
  'auth',
  'rates',
  'loans',
  'alerts',
  'peers',
  'score',
  'editing',
  'bank',
  'switching',
  'inbox',
  'feedback',
];

function reachableFrom(feature) {
  const floor = SHARED_SERVER_FEATURES.indexOf(feature);
  return [feature, ...SHARED_SERVER_FEATURES.slice(0, floor < 0 ? undefined : floor)];
}

const FLOORS = 'Imports run down: wiring, features in the order of SHARED_SERVER_FEATURES, base.';
const never = (target, from, message, except) => ({ target, from, message, except });
const ONE_WAY = 'Imports run one way: routes, shell, features, shared, core.';

const zones = [
  never(`${APP}/src`, `${APP}/app`, ONE_WAY),
  never([FEATURES, `${APP}/src/shared`], `${APP}/src/shell`, ONE_WAY),
  never(`${APP}/src/shared`, FEATURES, ONE_WAY),
  never(`${APP}/src/shared/lib`, `${APP}/src/shared/ui`, 'shared/ui builds on shared/lib, not the reverse.'),
  never('packages', 'apps', ONE_WAY),
  never('packages/core', 'packages/demo-bank', ONE_WAY),
  never([`${APP}/app`, `${APP}/src`], ['apps/server', 'packages/demo-bank'], 'The app uses the API.'),
  never('apps/server', APP, 'Share it through core.'),
  never('apps/server/src', 'packages/demo-bank/src', 'Reach the demo bank over HTTP.', ['index.ts']),
  never(`${SERVER}/base`, [`${SERVER}/features`, `${SERVER}/wiring`], FLOORS),
  never(`${SERVER}/features`, `${SERVER}/wiring`, FLOORS),
  ...serverFeatures.map((feature) =>
    never(`${SERVER}/features/${feature}`, `${SERVER}/features`, FLOORS, reachableFrom(feature)),
  ),
  never(`${SERVER}/features/bank/connector`, `${SERVER}/features`, 'The connector only talks to banks.', [
    'bank/connector',
  ]),
  ...features.flatMap((feature) => [
    never(
      `${FEATURES}/${feature}`,
      FEATURES,
      'Import another feature through its index.ts.',
      features.map((other) => (other === feature ? other : `${other}/index.ts`)),
    ),
    never(
      [`${APP}/app`, `${APP}/src/shell`],
      `${FEATURES}/${feature}`,
      'Import a feature through its index.ts or screens.ts.',
      ['index.ts', 'screens.ts'],
    ),
  ]),
];

// Metro bundles all that an index re-exports.
const paths = ['date-fns', 'date-fns/locale', 'lucide-react-native', '@expo-google-fonts/manrope'].map(
  (name) => ({ name, allowTypeImports: true, message: 'Import each part by its own path.' }),
);
const restrictImports = (...patterns) => ({
  '@typescript-eslint/no-restricted-imports': ['error', { paths, patterns }],
});

export default defineConfig([
  globalIgnores(['**/dist', '**/.expo', `${APP}/{ios,android}`]),
  expo,
  {
    settings: {
      'import/resolver': { typescript: { project: `${APP}/tsconfig.json` } },
      'import/ignore': ['node_modules'],
    },
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { basePath: import.meta.dirname, zones }],
      'import/namespace': 'off',
      'prefer-const': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      ...restrictImports(),
      '@typescript-eslint/ban-ts-comment': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['packages/core/src/**'],
    rules: restrictImports({
      regex: '^(?!\\.|zod$|date-fns/)',
      message: 'Core is pure: no React, Node or database code.',
    }),
  },
  {
    files: [`${APP}/{app,src}/**/*.tsx`],
    rules: { 'react/jsx-no-literals': 'error' },
  },
  {
    // Tests are not type-checked, and Jest's mock factories must use require.
    files: ['**/{test,__tests__}/**/*.{ts,tsx}', '{e2e,bench}/**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/no-explicit-any': 'off', '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    // Only Metro needs each variable spelled out.
    ignores: [`${APP}/{app,src}/**`],
    rules: { 'expo/no-env-var-destructuring': 'off', 'expo/no-dynamic-env-var': 'off' },
  },
  {
    files: ['**/*.{js,mjs}'],
    languageOptions: { globals: { Buffer: 'readonly', __dirname: 'readonly' } },
  },
]);
