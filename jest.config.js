const platformProjects = ['ios', 'android'].map((platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/{src,dev}/**/*.test.tsx', '<rootDir>/*.test.tsx'],
}));

module.exports = {
  projects: [
    {
      displayName: 'logic',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/{src,dev}/**/*.test.ts'],
      transformIgnorePatterns: ['/node_modules/(?!(d3-.*|internmap|ensure-string|@exodus/bytes)/)'],
    },
    ...platformProjects,
  ],
};
