const untranspiled =
  'react-native|@react-native|expo|@expo|@react-navigation|standard-navigation|@hebcal|temporal-|@shopify|@noble|lucide|mingo';

module.exports = ['ios', 'android'].map((platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  rootDir: __dirname,
  testMatch: ['<rootDir>/src/**/*.test.tsx'],
  setupFilesAfterEnv: ['<rootDir>/src/platform/testing/installStandIns.ts'],
  transform: { '\\.mjs$': ['babel-jest', { presets: ['babel-preset-expo'] }] },
  transformIgnorePatterns: [
    `/node_modules/(?!(${untranspiled}))`,
    '/node_modules/@react-native/babel-preset/',
  ],
}));
