const js = require('@eslint/js');
const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const globals = require('globals');

// A layer imports from its own folders and from the layers after it, never from those before.
const LAYERS = [
  ['navigation'],
  ['screens'],
  ['components', 'hooks', 'contexts', 'styles', 'locales'],
  ['stores', 'services'],
  ['records', 'bank'],
  ['domain'],
  ['constants'],
];

const inSource = (folders) => folders.map((folder) => `./src/${folder}`);

const zones = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: inSource(layer),
    from: inSource(LAYERS.slice(0, index + 1).flat()),
  })),
  {
    target: inSource([...LAYERS.slice(0, 3).flat(), 'services', 'bank']),
    from: './src/records',
    message: 'Only stores call records.',
  },
  { target: ['./src', './App.js', './index.js'], from: ['./dev', './test', './scripts'] },
];

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', '**/generated/', 'test-results/'] },
  js.configs.recommended,
  expo,
  {
    rules: {
      'import/no-restricted-paths': ['error', { zones }],
      'import/order': ['error', { alphabetize: { order: 'asc', caseInsensitive: true } }],
      'no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
      'no-shadow': 'error',
      'prefer-const': 'error',
    },
  },
  {
    files: ['src/**', 'App.js', 'index.js'],
    rules: { 'no-restricted-globals': ['error', 'fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'] },
  },
  {
    files: ['src/{screens,components,navigation,hooks}/**'],
    rules: {
      'react/jsx-no-literals': ['error', { allowedStrings: ['•'] }],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'JSXOpeningElement[name.name=/^(Button|IconButton|IconToggle|TextLink|TextField)$/]:not(:has(JSXAttribute[name.name="label"], JSXSpreadAttribute))',
          message: 'A control needs a label.',
        },
        { selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgb|hsl)/i]', message: 'Colours belong in the theme.' },
      ],
    },
  },
  {
    files: ['src/domain/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: ['react', 'react-*', 'expo', 'expo-*', '@react-*', 'zustand'] },
      ],
    },
  },
  {
    files: ['scripts/**', 'plugins/**', 'test/**', '**/*.config.js'],
    languageOptions: { globals: globals.node },
  },
  { files: ['test/**'], ignores: ['test/e2e/**'], languageOptions: { globals: globals.jest } },
]);
