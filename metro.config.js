const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const path = require('node:path');

const serverDirectory = path.join(__dirname, 'server');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Babel inlines the API address, so transformed modules are cached per address.
  cacheVersion: process.env.BOLTYARD_API_URL ?? '',
  resolver: { blockList: [new RegExp(`^${serverDirectory}/`)] },
});
