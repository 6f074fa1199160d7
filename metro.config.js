const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

const publicSettings = Object.entries(process.env)
  .filter(([name]) => name.startsWith('EXPO_PUBLIC_SUPABASE_'))
  .sort();

// Cached modules contain the public settings and the editor's absolute path, and every checkout
// shares the cache. Without this key, a build could reuse another build's values.
config.cacheVersion = JSON.stringify({ projectRoot: __dirname, publicSettings });

module.exports = config;
