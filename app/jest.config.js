const presetFor = (platform) => ({
  displayName: platform,
  preset: '@react-native/jest-preset',
  haste: { defaultPlatform: platform, platforms: ['android', 'ios', 'native'] },
  testMatch: ['<rootDir>/src/**/*.test.ts'],
  clearMocks: true,
});

module.exports = { projects: ['android', 'ios'].map(presetFor) };
