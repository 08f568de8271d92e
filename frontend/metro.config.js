const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// These are written into the code, so a cache made with other values must not be used.
config.cacheVersion += [process.env.SENTRY_DSN, process.env.EXPO_PUBLIC_API_URL].join('');

module.exports = config;
