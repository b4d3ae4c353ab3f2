const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Path aliases become absolute paths, and all checkouts on a machine share Metro's cache.
config.cacheVersion = __dirname;

module.exports = config;
