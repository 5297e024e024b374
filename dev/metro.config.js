const path = require('node:path');
const {getDefaultConfig} = require('expo/metro-config');

// `dev` is a project root of its own because Expo reads the entry from package.json.
const config = getDefaultConfig(__dirname);

config.watchFolders = [path.resolve(__dirname, '..')];
config.resolver.assetExts.push('wasm');

module.exports = config;
