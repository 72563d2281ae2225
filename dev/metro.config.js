const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

config.watchFolders = [path.dirname(__dirname)];
// SQLite's browser build, and the demo price list.
config.resolver.assetExts.push('wasm', 'csv');

module.exports = config;
