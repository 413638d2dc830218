const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

const {CHALKSPOT_API_URL, CHALKSPOT_SENTRY_DSN} = process.env;

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Babel inlines these settings, so a change must invalidate Metro's transform cache.
  cacheVersion: `${CHALKSPOT_API_URL} ${CHALKSPOT_SENTRY_DSN}`,
});
