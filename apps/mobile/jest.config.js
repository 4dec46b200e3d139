// Libraries that ship only ES modules or untranspiled source.
const TRANSPILED = 'react-native|@react-native|expo|@expo|standard-navigation|@shopify|@noble|@scure|@maplibre|lucide';

function project(platform) {
  const { transform, watchPlugins: _, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  return {
    ...preset,
    transform: { ...transform, '\\.mjs$': transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [`/node_modules/(?!${TRANSPILED})`, ...preset.transformIgnorePatterns.slice(1)],
    testMatch: ['<rootDir>/native-tests/*.test.tsx'],
    testEnvironment: '<rootDir>/native-tests/environment.js',
    setupFilesAfterEnv: ['<rootDir>/native-tests/device.js'],
    modulePathIgnorePatterns: ['<rootDir>/dist'],
  };
}

module.exports = {
  projects: ['ios', 'android'].map(project),
  testTimeout: 240_000,
  // The query cache leaves five-minute timers behind.
  forceExit: true,
};
