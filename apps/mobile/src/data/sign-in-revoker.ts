import { accountRoutes } from '@diario/core/api/accounts';
import { hasStatus } from '@diario/core/api/errors';
import type { DeviceStore } from '@diario/core/sync/device-store';
import type { Services } from '../platform/services';

// Revocations are sent whoever is signed in, so they have a store of their own.
const STORE_NAME = 'revocations';
const KEY_PREFIX = 'revocations/';

// Signing out must succeed offline and with the storage full.
const ignoreError = () => undefined;

/** Tells the server of each sign-out, retrying at start, on focus and on reconnection. */
export class SignInRevoker {
  private readonly pendingStore: Promise<DeviceStore>;

  constructor(private readonly services: Services) {
    this.pendingStore = services.openStore(STORE_NAME);
    const retryRevocations = () => void this.sendStoredRevocations().catch(ignoreError);
    services.network.subscribe(retryRevocations);
    services.subscribeToFocus(retryRevocations);
    retryRevocations();
  }

  /** Resolves without waiting for the server, and never rejects. */
  async revokeSignIn(revocationToken: string): Promise<void> {
    await this.setEntry(revocationToken, revocationToken).catch(ignoreError);
    this.sendRevocation(revocationToken).catch(ignoreError);
  }

  private async sendStoredRevocations(): Promise<void> {
    const store = await this.pendingStore;
    const entries = await store.load(KEY_PREFIX);
    await Promise.all([...entries.values()].map((token) => this.sendRevocation(token)));
  }

  private async sendRevocation(revocationToken: string): Promise<void> {
    const client = this.services.createClient(() => null);
    try {
      await client.call(accountRoutes.revokeSignIn, { revocationToken });
    } catch (error) {
      // A 401 means that the server's secret has changed, which revoked every token.
      if (!hasStatus(error, 401)) throw error;
    }
    await this.setEntry(revocationToken, null);
  }

  private async setEntry(name: string, value: string | null): Promise<void> {
    const store = await this.pendingStore;
    await store.commit(new Map([[KEY_PREFIX + name, value]]));
  }
}
