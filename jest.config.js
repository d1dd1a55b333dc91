const sharedConfig = {
  roots: ['<rootDir>/config', '<rootDir>/src', '<rootDir>/tests', '<rootDir>/dev'],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    '^@(assets|dev|tests)/(.*)$': '<rootDir>/$1/$2',
  },
};

function createPhoneProject(platform, testMatch) {
  return {
    ...sharedConfig,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    resolver: 'react-native-worklets/jest/resolver',
    setupFilesAfterEnv: [
      '<rootDir>/tests/support/setup.ts',
      '<rootDir>/tests/support/setup-react-native.ts',
    ],
    testMatch,
  };
}

module.exports = {
  // The first screen test compiles every route.
  testTimeout: 180_000,
  projects: [
    {
      ...sharedConfig,
      displayName: 'node',
      setupFilesAfterEnv: ['<rootDir>/tests/support/setup.ts'],
      testMatch: ['**/*.test.ts'],
      testPathIgnorePatterns: ['<rootDir>/src/lib/native/'],
    },
    createPhoneProject('ios', ['**/*.test.tsx', '<rootDir>/src/lib/native/**/*.test.ts']),
    createPhoneProject('android', ['<rootDir>/tests/acceptance/*.test.tsx']),
  ],
};
