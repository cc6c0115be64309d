const ESM_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  'nativewind',
  '@shopify/flash-list',
  '@gorhom',
  'p-limit',
  'yocto-queue',
];

const sharedOptions = {
  moduleNameMapper: {
    '\\.css$': '<rootDir>/test/support/empty-stylesheet.js',
    '^@/(.*)$': '<rootDir>/src/$1',
    // The presets select the XMLHttpRequest build of axios; tests reach the mock server through Node's HTTP client.
    '^axios$': require.resolve('axios'),
  },
  transformIgnorePatterns: [
    `/node_modules/(?!(${ESM_PACKAGES.join('|')}))`,
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
  modulePathIgnorePatterns: ['<rootDir>/dist/', '<rootDir>/dev/dist/', '<rootDir>/screenshots/'],
};

function createNodeProject(displayName, options) {
  return { ...sharedOptions, displayName, testEnvironment: 'node', ...options };
}

function createNativeProject(displayName, platform, testMatch) {
  const caller = { name: 'metro', bundler: 'jest', platform, supportsReactCompiler: true };
  return {
    ...sharedOptions,
    displayName,
    testMatch,
    preset: `jest-expo/${platform}`,
    transform: { '\\.[jt]sx?$': ['babel-jest', { caller }] },
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFilesAfterEnv: ['<rootDir>/test/support/native-setup.js'],
  };
}

// *.test.js runs once in Node; *.test.jsx renders components and runs on both native presets.
module.exports = {
  testTimeout: 120_000,
  projects: [
    createNodeProject('node', {
      testMatch: ['<rootDir>/test/**/*.test.js'],
      testPathIgnorePatterns: ['<rootDir>/test/contract/'],
    }),
    createNativeProject('ios', 'ios', ['<rootDir>/test/**/*.test.jsx']),
    // The fault matrix is slow and has no platform branch, so one preset runs it.
    createNativeProject('android', 'android', ['<rootDir>/test/**/*.test.jsx', '!**/release/faults-*']),
    createNodeProject('contract', { testMatch: ['<rootDir>/test/contract/**/*.test.js'] }),
    createNativeProject('bench', 'ios', ['<rootDir>/bench/**/*.render.jsx']),
  ],
};
