import { parseSettings } from '@diario/server/settings';
import { expect, test } from 'vitest';
import { setUpServer } from '../support/server-fixture';

const APPLE_PATH = '/.well-known/apple-app-site-association';
const ANDROID_PATH = '/.well-known/assetlinks.json';
const FINGERPRINTS = ['AB', '0F'].map((byte) => Array(32).fill(byte).join(':'));

const unconfiguredServer = await setUpServer();
const { app } = await setUpServer({
  environment: {
    APPLE_TEAM_ID: 'AB12CD34EF',
    ANDROID_CERT_FINGERPRINTS: FINGERPRINTS.join(', ').toLowerCase(),
  },
});

test('the iOS app is associated with invite links only', async () => {
  expect((await app.inject(APPLE_PATH)).json().applinks.details).toEqual([
    { appIDs: ['AB12CD34EF.app.diariodetreino'], components: [{ '/': '/convite/*' }] },
  ]);
});

test('the Android app is associated under each signing certificate', async () => {
  expect((await app.inject(ANDROID_PATH)).json()).toEqual([
    {
      relation: ['delegate_permission/common.handle_all_urls'],
      target: {
        namespace: 'android_app',
        package_name: 'app.diariodetreino',
        sha256_cert_fingerprints: FINGERPRINTS,
      },
    },
  ]);
});

test.each([
  [APPLE_PATH, { applinks: { details: [] } }],
  [ANDROID_PATH, []],
])('%s associates no app without its setting', async (path, expectedBody) => {
  expect((await unconfiguredServer.app.inject(path)).json()).toEqual(expectedBody);
});

test.each(['APPLE_TEAM_ID', 'ANDROID_CERT_FINGERPRINTS'])('a malformed %s is refused', (name) => {
  expect(() => parseSettings({ [name]: 'AB:CD' })).toThrow(name);
});
