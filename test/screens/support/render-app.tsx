import { OfflineError } from '@diario/core/api/errors';
import { parseInput } from '@diario/core/api/parse-input';
import { profileRoutes } from '@diario/core/api/profile';
import { act, render } from '@testing-library/react-native';
import { getMockContext } from 'expo-router/testing-library';
import { Linking } from 'react-native';
import { createApp } from '../../../apps/mobile/src/create-app';
import { createMemoryClient } from '../../../dev/stand-ins/memory-client';
import { createMemoryStore } from '../../../dev/stand-ins/memory-store';
import { NOW } from '../../support/inputs';
import { createTestClock } from '../../support/test-clock';
import { openTestDevice } from '../../support/test-device';
import { createTestServices } from './test-services';

export const USER_ID = '0b0e7f0a-5d3c-4b1e-9a57-3c1f6f2d8e41';

function setLaunchPath(path) {
  const linking = jest.requireMock('expo-linking');
  const url = `diariodetreino://${path}`;
  jest.spyOn(linking, 'getLinkingURL').mockReturnValue(url);
  jest.spyOn(linking, 'useLinkingURL').mockReturnValue(url);
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(url);
}

/**
 * Renders the real routes on an in-memory client and store, with the clock at `NOW`.
 *
 * - `profile`: fields of the profile, or null for an account that has none.
 * - `writes`: `[route, input]` pairs that the diary already holds.
 * - `replies`: reply functions by route id, for routes outside the diary.
 * - `isSynced`: false for a device that has not pulled yet.
 * - `services`: overrides. While `services.network` is offline, every call fails.
 */
export async function renderApp({
  path = '/',
  isSignedIn = true,
  isSynced = isSignedIn,
  profile = {},
  writes = [],
  replies = {},
  store = createMemoryStore(),
  services: serviceOverrides = {},
} = {}) {
  const clock = createTestClock(NOW);
  const memoryClient = createMemoryClient(USER_ID, clock, replies);
  if (profile) {
    await memoryClient.call(profileRoutes.save, {
      displayName: 'Ana Costa',
      weeklyGoal: 3,
      ...profile,
    });
  }
  for (const [route, input] of writes)
    await memoryClient.call(route, parseInput(route.schema, input));
  if (isSynced) {
    const device = await openTestDevice(
      { clock },
      { id: USER_ID },
      { store, client: memoryClient },
    );
    await device.synchronize();
  }

  const client = {
    call: jest.fn(async (...callArguments) => {
      if (services.network.getValue() === 'offline') throw new OfflineError();
      return memoryClient.call(...callArguments);
    }),
  };
  const credentials = isSignedIn ? { userId: USER_ID, token: 'test-token', issuedAt: NOW } : null;
  const services = {
    ...createTestServices({ clock, client, store, credentials }),
    ...serviceOverrides,
  };

  setLaunchPath(path);
  const App = createApp(getMockContext('apps/mobile/src/app'), services);
  render(<App />);
  // Flushes the promises that load the account.
  await act(async () => undefined);
  return { services, client, store, clock };
}
