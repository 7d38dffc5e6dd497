const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// The settings are compiled into the web bundle, so a cached build must not outlive them.
config.cacheVersion = JSON.stringify(require('./app.config').extra);

module.exports = config;
