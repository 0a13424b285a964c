import type { GoogleConfig } from '@diario/core/api/accounts';

export interface GoogleService {
  /** Shows Google's account chooser. Resolves with null when the user cancels. */
  requestIdToken(config: GoogleConfig): Promise<string | null>;
}
