// Date labels depend on the time zone. Workers inherit this value.
process.env.TZ = 'Europe/London';

// These tests import no React Native module, so they run once, in plain Node.
const NODE_TESTS = [
  '<rootDir>/test/{libs,stores,config}/**/*.test.js',
  '<rootDir>/test/**/*.node.test.js'
];

const ES_MODULE_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@dr.pogodin',
  '@shopify/flash-list',
  'lucide-react-native',
  'reanimated-color-picker',
  'uuid',
  'procreate-swatches',
  '@szydlovski'
];

const transformIgnorePatterns = [
  `/node_modules/(?!(${ES_MODULE_PACKAGES.join('|')}))`,
  '/node_modules/react-native-reanimated/plugin/',
  '/node_modules/@react-native/babel-preset/'
];

function createPlatformProject(platform, otherPlatform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/**/*.test.js'],
    testPathIgnorePatterns: [
      '<rootDir>/test/(libs|stores|config)/',
      `\\.(node|${otherPlatform})\\.test\\.js$`
    ],
    resolver: '<rootDir>/test/support/resolver.js',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: [
      '<rootDir>/test/support/setUpCommon.js',
      '<rootDir>/test/support/setUpNative.js'
    ],
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns
  };
}

module.exports = {
  // The first test of a file includes Babel's transform of React Native on a cold cache.
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: NODE_TESTS,
      setupFilesAfterEnv: ['<rootDir>/test/support/setUpCommon.js'],
      transformIgnorePatterns
    },
    createPlatformProject('ios', 'android'),
    createPlatformProject('android', 'ios')
  ]
};
