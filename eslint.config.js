const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const globals = require('globals');

// A layer may import only the layers that follow it.
const LAYERS = ['app', 'components', 'context', 'store', 'domain', 'utils', 'constants'];
const PURE_FILES = ['domain/**', 'utils/**', 'constants/**'];
const TEST_FILES = ['**/*.test.{js,jsx,mjs}', 'test/**'];

const layerZones = LAYERS.map((layer, index) => ({
  target: `./${layer}`,
  from: [...LAYERS.slice(0, index), 'services', 'dev', 'test'].map((name) => `./${name}`),
}));

const productionZones = [
  { target: './services', from: ['./app', './components', './context', './store'] },
  { target: ['./index.js', './services', './functions'], from: ['./dev', './test'] },
];

module.exports = defineConfig([
  { ignores: ['dist/', 'ios/', 'android/', '**/.expo/', 'coverage/'] },
  expoConfig,
  {
    rules: {
      eqeqeq: 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
      'no-restricted-globals': ['error', '__DEV__'],
      // These rules parse every imported package; Metro and Jest report the same faults.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': ['error', { zones: [...layerZones, ...productionZones] }],
    },
  },
  {
    files: PURE_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            'react',
            'react-native*',
            '@react-*/*',
            'expo',
            'expo/*',
            'expo-*',
            '@expo*/*',
            'firebase*',
          ],
        },
      ],
    },
  },
  {
    files: TEST_FILES,
    languageOptions: { globals: { ...globals.jest, ...globals.node, setTimeZone: 'readonly' } },
  },
  {
    files: ['**/*.config.js', '**/*.mjs', 'plugins/**', 'functions/**', 'dev/functions/**'],
    languageOptions: { globals: globals.node },
  },
]);
