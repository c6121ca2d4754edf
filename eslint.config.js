import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import { configs as typescript } from 'typescript-eslint';

const TESTS = ['**/*.test.ts', '**/*.spec.ts', '**/test/**'];

const ban = (message, ...group) => ({ message, group });
const standIns = ban(
  'Stand-ins are handed in by the dev entry.',
  '**/dev/**',
  '**/test/**',
  '@letterloft/dev*',
);
const node = ban('This code also runs on phones.', 'node:*', '@letterloft/catalog-service');
const ui = ban(
  'Only the app knows React and Expo.',
  'react',
  'react-*',
  'expo',
  'expo-*',
  '@letterloft/mobile*',
);
const installer = ban('The installer builds on the catalog, not the reverse.', '@letterloft/installer');
const adapters = ban('Only an entry point imports adapters.', '**/adapters/**');
const screens = ban('Only navigation imports screens.', '**/screens/**');
const hooks = ban('Only screens import hooks.', '**/hooks/**');
const components = ban('Only screens import components.', '**/components/**');
const store = ban('The store is reached through src/hooks.', '**/state/**', 'react-redux');

const layer = (folder, ...patterns) => ({
  files: [`${folder}/**/*.{ts,tsx}`],
  ignores: TESTS,
  rules: { 'no-restricted-imports': ['error', { patterns: [standIns, ...patterns] }] },
});

export default defineConfig(
  globalIgnores([
    '**/.cache',
    '**/.expo',
    '**/dist',
    'apps/mobile/ios',
    'apps/mobile/android',
    'test-results',
    'playwright-report',
  ]),
  expo,
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      ...typescript.strict.at(-1).rules,
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      // tsc checks these, several times faster.
      'import/namespace': 'off',
      'import/no-unresolved': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: TESTS, rules: { '@typescript-eslint/explicit-function-return-type': 'off' } },
  {
    files: ['apps/mobile/src/**', 'packages/*/src/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        ...[
          'MemberExpression[property.name="toSorted"]',
          'MemberExpression[object.name=/^(Object|Map)$/][property.name="groupBy"]',
          'MemberExpression[object.name="Intl"][property.name=/^(Segmenter|DisplayNames|Locale|ListFormat)$/]',
          'MemberExpression[property.name="throwIfAborted"]',
          'MemberExpression[object.callee.property.name=/^(keys|values|entries)$/][object.arguments.length=0][property.name!="next"]',
        ].map((selector) => ({ selector, message: 'React Native on Hermes lacks this.' })),
      ],
    },
  },
  layer('packages/catalog', node, ui, installer),
  layer('packages/installer', node, ui),
  layer('services', ui, installer),
  layer('apps/mobile'),
  layer('apps/mobile/src', node, adapters),
  layer('apps/mobile/src/adapters', node, screens, hooks, components),
  layer('apps/mobile/src/screens', node, adapters, store),
  layer('apps/mobile/src/hooks', node, adapters, screens, components),
  layer('apps/mobile/src/state', node, adapters, screens, hooks, components),
  layer('apps/mobile/src/components', node, adapters, screens, hooks, store),
  layer('apps/mobile/src/{theme,i18n}', node, adapters, screens, hooks, components, store),
);
