import { accountRoutes, type Credentials } from '@diario/core/api/accounts';
import { DAY_MS } from '@diario/core/rules/clock';
import { Observable } from '@diario/core/sync/observable';
import type { Services } from '../platform/services';
import { clearAccountData, eraseAccountData, openAccount, type Account } from './account';
import { SignInRevoker } from './sign-in-revoker';

type SignOutReason = 'tokenRefused' | 'accountDeleted';

type AuthState =
  | { status: 'loading' }
  | { status: 'storageFailed' }
  | { status: 'signedOut'; reason?: SignOutReason }
  | { status: 'signedIn'; account: Account };

/** Opens and closes the account that the stored credentials name. */
export class AccountManager {
  readonly state = new Observable<AuthState>({ status: 'loading' });
  private readonly revoker: SignInRevoker;
  private unsubscribeFromToken?: () => void;

  constructor(private readonly services: Services) {
    services.credentials.subscribe?.(() => void this.loadAccount());
    this.revoker = new SignInRevoker(services);
  }

  async loadAccount(): Promise<void> {
    try {
      const credentials = await this.services.credentials.load();
      if (credentials && credentials.userId === this.getAccount()?.userId) {
        this.getAccount()?.token.setValue(credentials.token);
        return;
      }
      this.closeAccount();
      if (credentials) await this.activateAccount(credentials);
      else this.state.setValue({ status: 'signedOut' });
    } catch {
      this.state.setValue({ status: 'storageFailed' });
    }
  }

  /** Replaces the preview that `account` opened with by the whole diary. */
  async loadDiary(account: Account): Promise<void> {
    try {
      await account.diary.reload();
    } catch {
      if (account !== this.getAccount()) return;
      this.closeAccount();
      this.state.setValue({ status: 'storageFailed' });
    }
  }

  async signIn(credentials: Credentials): Promise<void> {
    await this.services.credentials.save({
      ...credentials,
      issuedAt: this.services.clock.now().toISOString(),
    });
    await this.loadAccount();
  }

  async signOut(): Promise<void> {
    const account = this.getAccount();
    if (!account) return;
    const credentials = await this.services.credentials.load();
    if (credentials) await this.revoker.revokeSignIn(credentials.revocationToken);
    await this.leaveAccount(() => clearAccountData(account));
  }

  /** Call once the server has deleted `account`, whose token may already have been refused. */
  removeDeletedAccount(account: Account): Promise<void> {
    return this.leaveAccount(() => eraseAccountData(account), 'accountDeleted');
  }

  /** Replaces a token that is over a day old, so that one in regular use never expires. */
  async renewToken(account: Account): Promise<void> {
    const stored = await this.services.credentials.load();
    if (!stored) return;
    const tokenAgeMs = this.services.clock.now().getTime() - Date.parse(stored.issuedAt);
    if (Math.abs(tokenAgeMs) < DAY_MS) return;
    await this.signIn(await account.client.call(accountRoutes.refreshToken, {}));
  }

  private getAccount(): Account | undefined {
    const state = this.state.getValue();
    return state.status === 'signedIn' ? state.account : undefined;
  }

  private async activateAccount({ userId, token }: Credentials): Promise<void> {
    const account = await openAccount(this.services, userId, token);
    this.unsubscribeFromToken = account.token.subscribe(() => {
      if (account.token.getValue() === null) void this.handleRefusedToken();
    });
    this.state.setValue({ status: 'signedIn', account });
  }

  /** Keeps the whole store, queue included, for the next sign-in. */
  private async handleRefusedToken(): Promise<void> {
    this.closeAccount();
    this.state.setValue({ status: 'signedOut', reason: 'tokenRefused' });
    await this.services.credentials.save(null);
  }

  /** `clearData` runs once no request can write to the account's store any more. */
  private async leaveAccount(
    clearData: () => Promise<void>,
    reason?: SignOutReason,
  ): Promise<void> {
    this.closeAccount();
    try {
      await this.services.credentials.save(null);
      await clearData();
    } finally {
      this.state.setValue({ status: 'signedOut', reason });
    }
  }

  private closeAccount(): void {
    this.unsubscribeFromToken?.();
    this.getAccount()?.token.setValue(null);
    this.getAccount()?.diary.close();
  }
}
