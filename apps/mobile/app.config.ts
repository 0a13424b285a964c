import type { ExpoConfig } from 'expo/config';
import {
  withAndroidManifest,
  withEntitlementsPlist,
  type ConfigPlugin,
} from 'expo/config-plugins.js';

const APPLICATION_ID = process.env.APPLICATION_ID || 'app.diariodetreino';
const APP_NAME = 'Diário de Treino';
const INDIGO = '#28397A';

/** Declared by Expo's template and by libraries, for features that the app does not use. */
const UNUSED_ANDROID_PERMISSIONS = [
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.VIBRATE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  // androidx.biometric, through expo-secure-store.
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
  // Firebase Messaging, Install Referrer and ShortcutBadger, through expo-notifications.
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

/** Undefined without `apiUrl`, which the web build and `npm run dev` do not need. */
function parseServerHost(apiUrl: string | undefined): string | undefined {
  if (!apiUrl && !process.env.EAS_BUILD) return undefined;
  // Release builds refuse plain HTTP on both platforms.
  if (!apiUrl?.startsWith('https://')) {
    throw new Error("EXPO_PUBLIC_API_URL must be the server's https:// URL");
  }
  return new URL(apiUrl).hostname;
}

/** iOS returns from Google through a URL scheme: the client id with its labels reversed. */
function listGooglePlugins(iosClientId: string | undefined): [string, object][] {
  if (!iosClientId) return [];
  const iosUrlScheme = iosClientId.split('.').reverse().join('.');
  return [['@react-native-google-signin/google-signin', { iosUrlScheme }]];
}

/** expo-notifications always adds the push entitlement, but reminders are local notifications. */
const withoutPushEntitlement: ConfigPlugin = (baseConfig) =>
  withEntitlementsPlist(baseConfig, (entitlementsConfig) => {
    delete entitlementsConfig.modResults['aps-environment'];
    return entitlementsConfig;
  });

/**
 * react-native-compressor depends on TAndroidLame, whose manifest sets `allowBackup` to true. Gradle
 * fails on the conflict unless the app's value is marked as the replacement.
 */
const withAllowBackupOverride: ConfigPlugin = (baseConfig) =>
  withAndroidManifest(baseConfig, (manifestConfig) => {
    for (const application of manifestConfig.modResults.manifest.application ?? []) {
      application.$['tools:replace'] = 'android:allowBackup';
    }
    return manifestConfig;
  });

const serverHost = parseServerHost(process.env.EXPO_PUBLIC_API_URL);

const config: ExpoConfig = {
  name: APP_NAME,
  slug: 'diario-de-treino',
  scheme: 'diariodetreino',
  version: '0.1.0',
  icon: './assets/icon.png',
  primaryColor: INDIGO,
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    icon: { light: './assets/icon.png', dark: './assets/icon-dark.png' },
    supportsTablet: true,
    associatedDomains: serverHost ? [`applinks:${serverHost}`] : undefined,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      // Shown in the sign-in prompt. The default is the Xcode target's name, "DiriodeTreino".
      CFBundleName: APP_NAME,
      CFBundleDevelopmentRegion: 'pt-BR',
      CFBundleLocalizations: ['pt-BR'],
      NSCameraUsageDescription: 'A câmera é usada para fotografar e filmar as suas técnicas.',
      // Never shown, but the App Store requires it because the picker links the Photos framework.
      NSPhotoLibraryUsageDescription:
        'A galeria é usada para anexar fotos e vídeos às suas técnicas.',
    },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: INDIGO,
    },
    allowBackup: false,
    blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
    intentFilters: serverHost
      ? [
          {
            action: 'VIEW',
            autoVerify: true,
            category: ['BROWSABLE', 'DEFAULT'],
            data: { scheme: 'https', host: serverHost, pathPrefix: '/convite/' },
          },
        ]
      : undefined,
  },
  web: { output: 'single', lang: 'pt-BR' },
  extra: { eas: { projectId: process.env.EAS_PROJECT_ID } },
  plugins: [
    ...listGooglePlugins(process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID),
    ['expo-notifications', { icon: './assets/notification-icon.png', color: INDIGO }],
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
        microphonePermission:
          'O microfone é usado para gravar os áudios e os vídeos das suas técnicas.',
        enableBackgroundPlayback: false,
      },
    ],
    ['react-native-permissions', { iosPermissions: ['Camera'] }],
  ],
};

export default withAllowBackupOverride(withoutPushEntitlement(config));
