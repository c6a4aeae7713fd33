const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { withNativeWind } = require('nativewind/metro');

const workspaceRoot = path.resolve(__dirname, '../..');
const metroConfig = mergeConfig(getDefaultConfig(__dirname), {
  watchFolders: [workspaceRoot],
  // Metro's cache is shared by all checkouts on a machine, but its entries hold absolute paths.
  cacheVersion: workspaceRoot,
});

// inlineRem 16 makes one Tailwind spacing unit 4 points; NativeWind's default is 14.
module.exports = withNativeWind(metroConfig, { input: './global.css', inlineRem: 16 });
