const SCREEN_TESTS = '<rootDir>/test/screens/**/*.test.tsx';
const ADAPTER_TESTS = '<rootDir>/src/services/expo/**/*.test.ts';

const sharedConfig = {
  modulePathIgnorePatterns: ['<rootDir>/build'],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    '^@modules/(.*)$': '<rootDir>/modules/$1',
    '^lucide-react-native/icons/(.*)$':
      '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
  },
};

function createPlatformProject(platform) {
  return {
    ...sharedConfig,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: [SCREEN_TESTS, ADAPTER_TESTS],
    setupFilesAfterEnv: ['<rootDir>/test/support/mockNativeLibraries.js'],
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...sharedConfig,
      displayName: 'logic',
      testMatch: ['<rootDir>/**/*.test.{js,ts}'],
      testPathIgnorePatterns: [
        '/node_modules/',
        '<rootDir>/src/services/expo/',
        '<rootDir>/test/release/',
      ],
      transformIgnorePatterns: ['/node_modules/(?!expo/virtual/)'],
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
