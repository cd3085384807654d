const { cpSync } = require('node:fs');
const { join } = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { version } = require('maplibre-gl/package.json');
const { withNativeWind } = require('nativewind/metro');

// The web map's worker runs as a file of its own, which Metro does not bundle.
cpSync(
  require.resolve('maplibre-gl/dist/maplibre-gl-worker.mjs'),
  join(__dirname, `public/maplibre/worker-${version}.mjs`),
);

module.exports = withNativeWind(getDefaultConfig(__dirname), {
  input: './global.css',
  inlineRem: 16,
});
