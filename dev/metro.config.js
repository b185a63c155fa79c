const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const releaseConfig = require('../metro.config');

const config = getDefaultConfig(__dirname);

config.transformer.getTransformOptions = releaseConfig.transformer.getTransformOptions;
config.watchFolders = [path.dirname(__dirname)];
// expo-sqlite runs as WebAssembly in the browser preview.
config.resolver.assetExts.push('wasm');
// The preview inlines the app config, which Metro's cache key does not cover.
if (process.env.API_URL) config.cacheVersion = process.env.API_URL;

module.exports = config;
