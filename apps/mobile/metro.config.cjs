const { getDefaultConfig } = require('expo/metro-config');

// Expo inlines these values into modules, but leaves them out of Metro's cache key.
const publicVariables = Object.entries(process.env).filter(([name]) =>
  name.startsWith('EXPO_PUBLIC_'),
);

const config = getDefaultConfig(__dirname);
config.cacheVersion = JSON.stringify(publicVariables.sort());
// With inline requires a module is evaluated on its first use, not at startup.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
