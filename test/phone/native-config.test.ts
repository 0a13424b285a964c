import { execFile } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { buildInvitePath } from '@diario/core/rules/invite-codes';
import { describe, expect, test } from 'vitest';
import { MOBILE_DIRECTORY, ROOT_DIRECTORY } from '../../scripts/paths';

const MODULES_DIRECTORY = join(ROOT_DIRECTORY, 'node_modules');
const ENVIRONMENT = {
  PATH: process.env.PATH,
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_NO_DOTENV: '1',
};

async function runExpoTool([command, ...options], { cwd = MOBILE_DIRECTORY, settings = {} }) {
  const { stdout } = await promisify(execFile)(
    join(MODULES_DIRECTORY, '.bin', command),
    [...options, '--json'],
    { cwd, env: { ...ENVIRONMENT, ...settings } },
  );
  return JSON.parse(stdout);
}

function introspectConfig(settings) {
  return runExpoTool(['expo', 'config', '--type', 'introspect'], { settings });
}

async function listLinkedPackages(cwd, platform) {
  const runAutolinking = (command) =>
    runExpoTool(['expo-modules-autolinking', command, '--platform', platform], { cwd });
  const { modules } = await runAutolinking('resolve');
  const { dependencies } = await runAutolinking('react-native-config');
  return [...modules.map((module) => module.packageName), ...Object.keys(dependencies)].sort();
}

function listDeclaredPermissions(packageName) {
  const path = join(MODULES_DIRECTORY, packageName, 'android/src/main/AndroidManifest.xml');
  const xml = existsSync(path) ? readFileSync(path, 'utf8') : '';
  return [...xml.matchAll(/<uses-permission[^>]*android:name="([^"]+)"/g)].map(([, name]) => name);
}

const config = await introspectConfig({
  EXPO_PUBLIC_API_URL: 'https://diario.example',
  EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID: '123.apps.googleusercontent.com',
});

describe('the iOS project', () => {
  const { infoPlist, entitlements } = config._internal.modResults.ios;

  test('has a Portuguese name and language', () => {
    expect(infoPlist).toMatchObject({
      CFBundleName: 'Diário de Treino',
      CFBundleDisplayName: 'Diário de Treino',
      CFBundleDevelopmentRegion: 'pt-BR',
      CFBundleLocalizations: ['pt-BR'],
    });
  });

  test('explains each permission in Portuguese', () => {
    const texts = Object.entries(infoPlist).filter(([key]) => key.endsWith('UsageDescription'));
    expect(Object.fromEntries(texts)).toEqual({
      NSCameraUsageDescription: expect.stringContaining('A câmera é usada'),
      NSMicrophoneUsageDescription: expect.stringContaining('O microfone é usado'),
      NSPhotoLibraryUsageDescription: expect.stringContaining('A galeria é usada'),
      // A build phase removes this key from release builds, provided that it keeps Expo's text.
      NSLocalNetworkUsageDescription: expect.stringContaining('Expo Dev Launcher'),
    });
  });

  test("has no entitlement but the server's links", () => {
    expect(entitlements).toEqual({
      'com.apple.developer.associated-domains': ['applinks:diario.example'],
    });
  });

  test('has no background mode', () => {
    expect(infoPlist).not.toHaveProperty('UIBackgroundModes');
  });

  test("handles its own URL scheme and Google's", () => {
    expect(infoPlist.CFBundleURLTypes.flatMap((type) => type.CFBundleURLSchemes)).toEqual(
      expect.arrayContaining(['diariodetreino', 'com.googleusercontent.apps.123']),
    );
  });
});

describe('the Android project', () => {
  const { manifest } = config._internal.modResults.android.manifest;
  const [application] = manifest.application;

  test('requests, with its linked packages, only the permissions that it uses', async () => {
    const packageNames = await listLinkedPackages(MOBILE_DIRECTORY, 'android');
    const permissions = new Set(packageNames.flatMap(listDeclaredPermissions));
    for (const { $: attributes } of manifest['uses-permission']) {
      if (attributes['tools:node'] === 'remove') permissions.delete(attributes['android:name']);
      else permissions.add(attributes['android:name']);
    }
    expect([...permissions].sort()).toEqual([
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.INTERNET',
      'android.permission.MODIFY_AUDIO_SETTINGS',
      'android.permission.POST_NOTIFICATIONS',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.RECORD_AUDIO',
    ]);
  });

  test('keeps the token out of backups and device transfers', () => {
    expect(application.$).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/secure_store_data_extraction_rules',
    });
  });

  test("overrides the allowBackup of the compressor's Gradle dependency", () => {
    expect(application.$['tools:replace']).toBe('android:allowBackup');
  });

  test("opens the server's invite links", () => {
    const filters = application.activity[0]['intent-filter'];
    expect(filters.find((filter) => filter.$?.['android:autoVerify']).data[0].$).toEqual({
      'android:scheme': 'https',
      'android:host': 'diario.example',
      'android:pathPrefix': buildInvitePath(''),
    });
  });
});

test('every configured image exists', () => {
  const paths = JSON.stringify(config).match(/\.\/assets\/[\w-]+\.png/g);
  expect(paths.filter((path) => !existsSync(join(MOBILE_DIRECTORY, path)))).toEqual([]);
});

test.each([
  ['a server without https', { EXPO_PUBLIC_API_URL: 'http://diario.example' }],
  ['an EAS build without a server', { EAS_BUILD: 'true' }],
])('%s is refused', async (_description, settings) => {
  await expect(introspectConfig(settings)).rejects.toThrow('EXPO_PUBLIC_API_URL must be');
});

test.each(['android', 'ios'])("dev/ links the app's native packages on %s", async (platform) => {
  const [developmentPackages, appPackages] = await Promise.all([
    listLinkedPackages(join(ROOT_DIRECTORY, 'dev'), platform),
    listLinkedPackages(MOBILE_DIRECTORY, platform),
  ]);
  expect(appPackages).toEqual(expect.arrayContaining(['expo-sqlite', 'react-native-image-picker']));
  expect(developmentPackages).toEqual(appPackages);
});
