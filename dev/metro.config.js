const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const productionConfig = require('../metro.config');
const appConfig = require('./app.config');

const config = getDefaultConfig(__dirname);
config.watchFolders = [...config.watchFolders, path.resolve(__dirname, '..')];
config.transformer.getTransformOptions = productionConfig.transformer.getTransformOptions;
// The web build inlines the app config into a module that Metro would keep cached after a change.
config.cacheVersion = JSON.stringify(appConfig);

module.exports = config;
