import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = 'app.diariodetreino';

const config: ExpoConfig = {
  name: 'Diário de Treino',
  slug: 'diario-de-treino',
  scheme: 'diariodetreino',
  version: '0.1.0',
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    infoPlist: {
      CFBundleDevelopmentRegion: 'pt-BR',
      CFBundleLocalizations: ['pt-BR'],
    },
  },
  android: {
    package: APPLICATION_ID,
  },
  web: { output: 'single', lang: 'pt-BR' },
  plugins: [
    ['expo-router', { sitemap: false }],
    ['expo-secure-store', { faceIDPermission: false }],
    'expo-sqlite',
  ],
};

export default config;
