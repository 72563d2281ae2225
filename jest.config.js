const { transformIgnorePatterns } = require('jest-expo/jest-preset');

const esModulePackages = 'd3-.*|internmap|ensure-string|@exodus/bytes';
const [expoIgnorePattern, ...otherIgnorePatterns] = transformIgnorePatterns;

const platformProjects = ['ios', 'android'].map((platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/{src,dev}/**/*.test.tsx', '<rootDir>/*.test.tsx'],
  transform: { '\\.mjs$': 'babel-jest' },
  setupFiles: ['<rootDir>/dev/testing/setUpNativeModules.ts'],
  setupFilesAfterEnv: ['<rootDir>/dev/testing/setUpTestingLibrary.ts'],
  transformIgnorePatterns: [
    expoIgnorePattern.replace('(?!(', `(?!(${esModulePackages}|@shopify/flash-list|`),
    ...otherIgnorePatterns,
  ],
}));

module.exports = {
  // The first render of a run with a cold transform cache takes tens of seconds.
  testTimeout: 120_000,
  projects: [
    {
      displayName: 'logic',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/{src,dev}/**/*.test.ts'],
      transform: { '\\.m?[jt]sx?$': 'babel-jest' },
      transformIgnorePatterns: [`/node_modules/(?!(${esModulePackages})/)`],
    },
    ...platformProjects,
  ],
};
