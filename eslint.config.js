const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

const SHIPPED_FILES = ['index.tsx', '{app,src,modules}/**/*.{ts,tsx}'];
const TEST_FILES = ['**/*.test.{js,ts,tsx}', 'test/**'];

// A layer may import only the layers after it.
const LAYERS = [
  ['./app'],
  ['./src/components'],
  ['./src/hooks'],
  ['./src/stores'],
  ['./src/text'],
  ['./src/takes', './src/deviceTest'],
  ['./src/capture'],
  ['./src/services', './src/theme'],
  ['./modules'],
];

const layerZones = LAYERS.slice(1).map((target, index) => ({
  target,
  from: LAYERS.slice(0, index + 1).flat(),
  message: 'Imports run one way; see LAYERS in eslint.config.js.',
}));

const entryPointZones = [
  {
    target: ['./index.tsx', './app', './src', './modules'],
    from: ['./dev', './test'],
    message: 'Shipped code never imports dev/ or test/.',
  },
  {
    target: ['./app', './src/!(services)/**', './src/services/*.ts'],
    from: ['./src/services/expo', './modules/capture-engine/index.ts'],
    message: 'Only index.tsx reaches the Expo adapters and the native module.',
  },
];

const DEVICE_PACKAGES = [
  '@react-native-async-storage/async-storage',
  'expo-crypto',
  'expo-file-system',
  'expo-haptics',
  'expo-image-manipulator',
  'expo-keep-awake',
  'expo-media-library',
  'expo-screen-orientation',
  'expo-sensors',
  'expo-sharing',
  'expo-video-thumbnails',
];

const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'];
const NETWORK_METHODS = [
  'sendBeacon',
  'downloadFileAsync',
  'createDownloadTask',
  'createUploadTask',
  'upload',
  'openURL',
];
const NETWORK_MESSAGE = 'Tallwide makes no network connection.';
const networkImports = {
  group: ['expo/fetch', 'expo-updates', 'expo-file-system/legacy'],
  allowImportNames: ['copyAsync', 'readDirectoryAsync'],
  message: NETWORK_MESSAGE,
};

module.exports = defineConfig([
  { ignores: ['build', 'ios', 'android', '**/.expo', '**/.build'] },
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: true }, 'import/internal-regex': '^@(modules)?/' },
    rules: {
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  { files: ['**/*.{js,mjs}'], languageOptions: { globals: globals.node } },
  { ignores: [...TEST_FILES, 'bench/**'], rules: { curly: ['error', 'multi-line'] } },
  { files: TEST_FILES, languageOptions: { globals: globals.jest } },
  {
    files: SHIPPED_FILES,
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': ['error', { zones: [...layerZones, ...entryPointZones] }],
      'no-restricted-globals': [
        'error',
        ...NETWORK_GLOBALS.map((name) => ({ name, message: NETWORK_MESSAGE })),
      ],
      'no-restricted-properties': [
        'error',
        ...[...NETWORK_GLOBALS, ...NETWORK_METHODS].map((property) => ({
          property,
          message: NETWORK_MESSAGE,
        })),
      ],
      'no-restricted-imports': [
        'error',
        {
          paths: [
            {
              name: 'lucide-react-native',
              allowTypeImports: true,
              message: 'Import lucide-react-native/icons/<name>: the index bundles every icon.',
            },
          ],
          patterns: [
            networkImports,
            { group: DEVICE_PACKAGES, message: 'Use the interface in src/services.' },
          ],
        },
      ],
    },
  },
  {
    files: ['src/services/expo/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: [networkImports] }] },
  },
]);
