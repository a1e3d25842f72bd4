const {readdirSync, statSync} = require('node:fs');
const path = require('node:path');
const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

// Settings are inlined into index.js, and Metro caches that by its text alone.
const {API_URL, MAPBOX_TOKEN, APP_ENV} = process.env;
const settingsEdits = readdirSync(__dirname)
  .filter(name => name.startsWith('.env'))
  .map(name => statSync(path.join(__dirname, name)).mtimeMs);

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  cacheVersion: JSON.stringify([API_URL, MAPBOX_TOKEN, APP_ENV, settingsEdits]),
});
