process.env.EXPO_PUBLIC_API_URL = 'fake';
// Not the corridor's zone, so a time shown in the phone's own zone fails a test.
process.env.TZ = 'America/Los_Angeles';

const onPlatform = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/tests/*.test.js'],
  setupFilesAfterEnv: ['<rootDir>/tests/support/nativeModules.js'],
});

module.exports = { projects: ['ios', 'android'].map(onPlatform), testTimeout: 120_000 };
