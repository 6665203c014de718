const SCREEN_TESTS = ['<rootDir>/src/**/*.test.tsx', '<rootDir>/src/platform/expo/**/*.test.ts'];

// These packages ship ES modules or JSX, which Jest must transform.
const TRANSFORMED_PACKAGES = [
  'expo',
  '@expo',
  'react-native',
  '@react-native',
  '@rn-primitives',
  '@shopify/flash-list',
  'lucide-react-native',
  'standard-navigation',
  'uuid',
];

const sharedConfig = {
  roots: ['<rootDir>/src', '<rootDir>/test'],
  globalSetup: '<rootDir>/test/setup/buildFakeServer.ts',
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    '^@test/(.*)$': '<rootDir>/test/$1',
    // The React Native builds of these need the device's XMLHttpRequest and WebSocket.
    '^axios$': require.resolve('axios'),
    '^ws$': require.resolve('ws', { paths: [require.resolve('engine.io-client')] }),
  },
};

function buildPlatformProject(platform) {
  const caller = { name: 'metro', bundler: 'jest', platform };

  return {
    ...sharedConfig,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: SCREEN_TESTS,
    transform: { '\\.mjs$': ['babel-jest', { caller }] },
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
      '/node_modules/@react-native/babel-preset/',
    ],
    setupFiles: ['<rootDir>/test/setup/mockNativeModules.js'],
    setupFilesAfterEnv: ['<rootDir>/test/setup/configureEnvironment.ts'],
  };
}

module.exports = {
  testTimeout: 120_000,
  // Each screen suite loads the whole app, and Jest does not free a finished suite's modules.
  workerIdleMemoryLimit: '1GB',
  projects: [
    {
      ...sharedConfig,
      displayName: 'unit',
      testMatch: ['<rootDir>/src/**/*.test.ts', '!**/src/platform/expo/**'],
      setupFilesAfterEnv: ['<rootDir>/test/setup/configureEnvironment.ts'],
    },
    buildPlatformProject('ios'),
    buildPlatformProject('android'),
  ],
};
