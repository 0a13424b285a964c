import { Platform, TurboModuleRegistry } from 'react-native';

const CONFIG = { clientId: 'web-client' };

// Only the native module is replaced, so the library's own handling of results runs.
const nativeModule = {
  getConstants: () => ({ SIGN_IN_CANCELLED: 'cancelled' }),
  configure: jest.fn(),
  playServicesAvailable: jest.fn().mockResolvedValue(true),
  signIn: jest.fn().mockResolvedValue({ idToken: 'id-token' }),
  signOut: jest.fn(),
};
const { getEnforcing } = TurboModuleRegistry;
jest
  .spyOn(TurboModuleRegistry, 'getEnforcing')
  .mockImplementation((name) => (name === 'RNGoogleSignin' ? nativeModule : getEnforcing(name)));

const { createGoogleService } = jest.requireActual('../../apps/mobile/src/platform/phone/google');
const google = createGoogleService('ios-client');

test("a sign-in yields an ID token for the server's client id", async () => {
  expect(await google.requestIdToken(CONFIG)).toBe('id-token');
  expect(nativeModule.configure).toHaveBeenCalledWith({
    webClientId: 'web-client',
    iosClientId: 'ios-client',
  });
});

test('a cancelled sign-in yields null', async () => {
  nativeModule.signIn.mockRejectedValueOnce({ code: 'cancelled' });
  expect(await google.requestIdToken(CONFIG)).toBeNull();
});

test('a result without an ID token is an error', async () => {
  nativeModule.signIn.mockResolvedValueOnce({ idToken: null });
  await expect(google.requestIdToken(CONFIG)).rejects.toThrow('no ID token');
});

if (Platform.OS === 'android') {
  test('missing Play Services is explained in Portuguese', async () => {
    nativeModule.playServicesAvailable.mockRejectedValueOnce(
      new Error('Play services not available'),
    );
    await expect(google.requestIdToken(CONFIG)).rejects.toThrow('entre com e-mail e senha');
  });
} else {
  test('the service is absent without an iOS client id', () => {
    expect(createGoogleService(undefined)).toBeUndefined();
  });
}
