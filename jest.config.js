// Packages that ship untranspiled source or only ES modules.
const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@backpackapp-io',
  '@shopify/flash-list',
  'uuid',
  'firebase/',
  '@firebase',
  'd3-',
  'internmap',
  'jose',
  'p-limit',
  'yocto-queue',
];

const sharedConfig = {
  transformIgnorePatterns: [`/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`],
};

function createNodeProject(displayName, testMatch) {
  return {
    ...sharedConfig,
    displayName,
    testMatch,
    testEnvironment: '<rootDir>/test/support/TimeZoneEnvironment.js',
    transform: { '\\.m?js$': 'babel-jest' },
  };
}

function createPlatformProject(platform) {
  return {
    ...sharedConfig,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/**/*.test.jsx', '<rootDir>/services/**/*.test.js'],
    transform: { '\\.mjs$': 'babel-jest' },
    setupFilesAfterEnv: ['<rootDir>/test/support/setUpNativeMocks.js'],
  };
}

module.exports = {
  testTimeout: 60_000,
  // A worker keeps the modules of every whole-app test file that it has run, until it is restarted.
  workerIdleMemoryLimit: '1.5GB',
  projects: [
    createNodeProject('unit', [
      '<rootDir>/{constants,utils,domain,store,dev,functions,plugins,test/simulation}/**/*.test.js',
    ]),
    {
      ...createNodeProject('emulator', ['<rootDir>/test/emulator/**/*.test.js']),
      setupFilesAfterEnv: ['<rootDir>/test/support/dropClosedConnections.js'],
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
