import type { Services } from '../platform/services';
import type { Account } from './account';
import type { AccountManager } from './account-manager';
import type { MountedQueries } from './mounted-queries';
import { createRequiredContext } from './required-context';

export const [ServicesContext, useServices] = createRequiredContext<Services>('ServicesContext');

export const [AccountManagerContext, useAccountManager] =
  createRequiredContext<AccountManager>('AccountManagerContext');

export const [AccountContext, useAccount] = createRequiredContext<Account>('AccountContext');

export const [MountedQueriesContext, useMountedQueries] =
  createRequiredContext<MountedQueries>('MountedQueriesContext');
