// These tests run the Expo CLI, so they are separate from the quick Jest projects.
module.exports = {
  rootDir: '../..',
  roots: ['<rootDir>/test/release'],
  transformIgnorePatterns: ['/node_modules/(?!expo/virtual/)'],
  testTimeout: 600_000,
};
