import type { DataClient } from '@diario/core/api/data-client';
import { createUnauthorizedError, hasStatus, OfflineError } from '@diario/core/api/errors';
import type { DeviceStore, TabCoordinator } from '@diario/core/sync/device-store';
import { Diary } from '@diario/core/sync/diary';
import { DeviceMedia } from '@diario/core/sync/media/device-media';
import { Observable } from '@diario/core/sync/observable';
import { Synchronizer } from '@diario/core/sync/synchronizer';
import type { Services } from '../platform/services';
import { DISPOSABLE_PREFIX, ReplyCache } from './reply-cache';

/** The signed-in user's data on this device. Nothing in it is shared with another account. */
export interface Account {
  userId: string;
  /** Null once the user signs out or the server refuses the token. */
  token: Observable<string | null>;
  isServerReachable: Observable<boolean>;
  client: DataClient;
  store: DeviceStore;
  tabs?: TabCoordinator;
  diary: Diary;
  synchronizer: Synchronizer;
  replyCache: ReplyCache;
  media: DeviceMedia;
}

function createAccountClient(
  services: Services,
  { token, isServerReachable }: Pick<Account, 'token' | 'isServerReachable'>,
): DataClient {
  const client = services.createClient(token.getValue);
  return {
    async call(route, input, options) {
      try {
        const reply = await client.call(route, input, options);
        // A reply that arrives after sign-out must not refill the cleared store.
        if (token.getValue() === null) throw createUnauthorizedError();
        isServerReachable.setValue(true);
        return reply;
      } catch (error) {
        isServerReachable.setValue(!(error instanceof OfflineError || hasStatus(error, 503)));
        if (hasStatus(error, 401)) token.setValue(null);
        throw error;
      }
    },
  };
}

export async function openAccount(
  services: Services,
  userId: string,
  initialToken: string,
): Promise<Account> {
  const { clock, createId, serverUrl, network } = services;
  const token = new Observable<string | null>(initialToken);
  const isServerReachable = new Observable(true);
  const client = createAccountClient(services, { token, isServerReachable });
  const store = await services.openStore(userId);
  const tabs = services.createTabCoordinator?.(userId);
  const [diary, replyCache] = await Promise.all([
    Diary.open({ userId, store, clock, createId, tabs }),
    ReplyCache.open(store),
  ]);
  const synchronizer = new Synchronizer({ diary, client, clock, tabs });
  const parts = { token, isServerReachable, client, store, tabs, diary, synchronizer };

  const files = services.media.openFileStore(userId);
  const media = new DeviceMedia({ ...parts, files, serverUrl, network, clock, createId });
  token.subscribe(() => {
    if (token.getValue() === null) media.close();
  });
  return { ...parts, userId, replyCache, media };
}

/** Deletes what the server has. Unsent writes and files wait for the account's next sign-in. */
export async function clearAccountData({
  synchronizer,
  diary,
  store,
  media,
}: Account): Promise<void> {
  await synchronizer.runExclusive(async () => {
    await media.clearSyncedData();
    await diary.clearSyncedData();
  });
  await store.clear(DISPOSABLE_PREFIX);
}

/** Deletes everything that the device holds for the account, unsent writes included. */
export async function eraseAccountData({ synchronizer, store, media }: Account): Promise<void> {
  await media.deleteAllFiles();
  await synchronizer.runExclusive(() => store.clear(''));
}
