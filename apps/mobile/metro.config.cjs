const { getDefaultConfig } = require('expo/metro-config');

// Expo inlines these values into modules, but leaves them out of Metro's cache key.
const publicVariables = Object.entries(process.env).filter(([name]) =>
  name.startsWith('EXPO_PUBLIC_'),
);

module.exports = {
  ...getDefaultConfig(__dirname),
  cacheVersion: JSON.stringify(publicVariables.sort()),
};
