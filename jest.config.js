function createPlatformProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/tests/screens'],
    resolver: 'react-native-reanimated/jest/resolver',
    setupFilesAfterEnv: ['<rootDir>/tests/support/setup.js'],
  };
}

module.exports = {
  testTimeout: 120_000,
  projects: [
    createPlatformProject('ios'),
    createPlatformProject('android'),
    { displayName: 'logic', preset: 'jest-expo/ios', roots: ['<rootDir>/tests/logic'] },
  ],
};
