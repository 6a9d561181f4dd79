const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const config = getDefaultConfig(__dirname);

// Metro has no need to crawl builds or the server's data.
config.resolver.blockList = [
  config.resolver.blockList,
  ...['dist', 'data'].map((folder) => new RegExp(`^${path.join(__dirname, folder)}/`)),
].flat();

module.exports = withNativeWind(config, {
  input: './app/globals.css',
  // The same sizes on phones as in browsers, so that `h-11` is a 44 px target everywhere.
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
