const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

const DEVICE_LIBRARIES = [
  '@dr.pogodin/react-native-fs',
  '@react-native-async-storage/async-storage',
  '@react-native-google-signin/google-signin',
  'expo-camera',
  'expo-clipboard',
  'expo-haptics',
  'expo-image-manipulator',
  'expo-image-picker',
  'expo-linking',
  'expo-network',
  'expo-sharing',
  'expo-splash-screen',
  'expo-system-ui',
  'react-native-cloud-storage'
];

// Each directory of src/, with the other directories that it may import.
const ALLOWED_IMPORTS = {
  screens: ['components', 'hooks', 'stores', 'libs', 'constants'],
  components: ['hooks', 'stores', 'libs', 'constants'],
  hooks: ['stores', 'libs', 'constants'],
  stores: ['libs', 'constants'],
  services: ['libs', 'constants'],
  libs: ['constants'],
  constants: []
};

const layerZones = Object.entries(ALLOWED_IMPORTS).map(([layer, allowedLayers]) => ({
  target: `./src/${layer}`,
  from: './src',
  except: [layer, ...allowedLayers].map((directory) => `./${directory}`)
}));

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', 'ios/', 'android/', 'coverage/', 'test-results/']),
  expoConfig,
  {
    settings: {
      'import/resolver': { node: { extensions: ['.js', '.ios.js', '.android.js', '.json'] } }
    },
    rules: {
      'prefer-const': 'error',
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            { target: ['./src', './index.js'], from: './dev' },
            { target: './src/*.js', from: './src/services' }
          ]
        }
      ]
    }
  },
  {
    files: ['src/**'],
    ignores: ['src/services/**'],
    rules: { 'no-restricted-imports': ['error', ...DEVICE_LIBRARIES] }
  },
  {
    files: ['src/libs/**'],
    rules: { 'no-restricted-imports': ['error', 'react', 'react-native', ...DEVICE_LIBRARIES] }
  },
  {
    files: ['*.config.js', '{benchmark,e2e,plugins,scripts,test}/**'],
    languageOptions: { globals: globals.node }
  },
  { files: ['test/**'], languageOptions: { globals: globals.jest } }
]);
