import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = 'app.diariodetreino';

/** iOS returns from Google through a URL scheme: the client id with its labels reversed. */
function listGooglePlugins(iosClientId: string | undefined): [string, object][] {
  if (!iosClientId) return [];
  const iosUrlScheme = iosClientId.split('.').reverse().join('.');
  return [['@react-native-google-signin/google-signin', { iosUrlScheme }]];
}

const config: ExpoConfig = {
  name: 'Diário de Treino',
  slug: 'diario-de-treino',
  scheme: 'diariodetreino',
  version: '0.1.0',
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    infoPlist: {
      CFBundleDevelopmentRegion: 'pt-BR',
      CFBundleLocalizations: ['pt-BR'],
      NSCameraUsageDescription: 'A câmera é usada para fotografar e filmar as suas técnicas.',
      NSPhotoLibraryUsageDescription:
        'A galeria é usada para anexar fotos e vídeos às suas técnicas.',
    },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: '#28397A',
    },
  },
  web: { output: 'single', lang: 'pt-BR' },
  plugins: [
    ...listGooglePlugins(process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID),
    ['expo-notifications', { icon: './assets/notification-icon.png', color: '#28397A' }],
    ['expo-router', { sitemap: false }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-light.png',
        imageWidth: 160,
        backgroundColor: '#F6F3EC',
        dark: { image: './assets/splash-dark.png', backgroundColor: '#121317' },
      },
    ],
    'expo-sqlite',
    [
      'expo-audio',
      {
        microphonePermission: 'O microfone é usado para gravar o áudio das suas técnicas.',
        enableBackgroundPlayback: false,
      },
    ],
    ['react-native-permissions', { iosPermissions: ['Camera'] }],
  ],
};

export default config;
