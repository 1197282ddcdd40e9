import { readdirSync } from 'node:fs';
import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import { builtinModules } from 'node:module';
import tseslint from 'typescript-eslint';

const TYPESCRIPT_FILES = ['**/*.{ts,tsx}'];
const TEST_FILES = ['**/*.test.{ts,tsx}'];
// Their dependencies are installed only by bench:server, so they are linted without types.
const PEER_FILES = ['bench/peers/**/*.ts'];
const HERMES_FILES = ['packages/*/src/**', 'apps/mobile/{src,dev}/**', 'apps/mobile/index.tsx'];
const GAMES_DIRECTORY = 'packages/engine/src/games';

const gameZones = readdirSync(new URL(GAMES_DIRECTORY, import.meta.url), { withFileTypes: true })
  .filter((entry) => entry.isDirectory())
  .map((entry) => ({
    target: `${GAMES_DIRECTORY}/${entry.name}`,
    from: GAMES_DIRECTORY,
    except: [entry.name, 'game.ts'],
    message: 'A game never imports another game. Move the shared logic to mechanics/.',
  }));

const layerZones = [
  { target: 'packages', from: 'apps', message: 'A package never imports an app.' },
  {
    target: ['apps/*/src/**', 'apps/mobile/index.tsx'],
    from: 'apps/*/dev/**',
    message: 'Production code never imports dev/. The dev entry passes stand-ins in as services.',
  },
  {
    target: 'apps/mobile/src',
    from: 'apps/server',
    message: 'The app and the server share code through packages/ only.',
  },
  {
    target: 'apps/server',
    from: 'apps/mobile',
    message: 'The app and the server share code through packages/ only.',
  },
];

const testDirectoryZone = {
  target: ['{apps,packages}/*/src/**', 'apps/mobile/index.tsx'],
  from: '{apps,packages}/*/test/**',
  message: 'Only *.test.* files import from test/.',
};

const restrictZones = (zones) => ['error', { basePath: import.meta.dirname, zones }];

const hermesMissingProperties = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'crypto', property: 'getRandomValues' },
  ...['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'DisplayNames', 'Segmenter'].map(
    (property) => ({ object: 'Intl', property }),
  ),
];

export default defineConfig(
  globalIgnores(['**/{dist,generated,.expo,.cache}/', 'apps/mobile/{ios,android}/']),
  js.configs.recommended,
  {
    plugins: { 'import-x': importX },
    settings: { 'import-x/resolver-next': [createTypeScriptImportResolver()] },
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'import-x/no-restricted-paths': restrictZones([
        ...layerZones,
        ...gameZones,
        testDirectoryZone,
      ]),
    },
  },
  { files: ['**/*.{js,mjs,cjs}'], languageOptions: { globals: globals.node } },
  {
    files: TYPESCRIPT_FILES,
    ignores: [...TEST_FILES, ...PEER_FILES],
    extends: [tseslint.configs.strictTypeChecked],
    languageOptions: {
      parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname },
    },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/no-unsafe-type-assertion': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_' }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  { files: PEER_FILES, extends: [tseslint.configs.strict] },
  {
    files: TEST_FILES,
    extends: [tseslint.configs.recommended],
    rules: { 'import-x/no-restricted-paths': restrictZones([...layerZones, ...gameZones]) },
  },
  { files: ['apps/mobile/**/*.{ts,tsx}'], extends: [reactHooks.configs.flat.recommended] },
  {
    files: HERMES_FILES,
    ignores: TEST_FILES,
    rules: {
      'no-restricted-properties': [
        'error',
        ...hermesMissingProperties.map((entry) => ({ ...entry, message: 'Hermes lacks it.' })),
      ],
    },
  },
  {
    files: ['packages/*/src/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: builtinModules,
          patterns: [
            {
              group: ['node:*', 'react', 'react-*', 'expo', 'expo-*'],
              message: 'Packages run on the server and on the phone: no Node API and no React.',
            },
          ],
        },
      ],
    },
  },
);
