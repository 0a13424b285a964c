import { systemClock, type Clock } from '@diario/core/rules/clock';
import { connectDatabase, type DatabaseConnection } from './db/connect';
import { createSmtpMailer, type Mailer } from './features/accounts/mailer';
import { GOOGLE_PROVIDER, type OpenIdProvider } from './features/accounts/openid-provider';
import { createTokenCodec, type TokenCodec } from './features/accounts/tokens';
import { createDiskStore } from './features/media/disk-store';
import type { MediaStore } from './features/media/media-store';
import { createS3Store } from './features/media/s3-store';
import type { Settings } from './settings';

/** Everything outside the process that the server depends on. */
export interface Services extends DatabaseConnection {
  settings: Settings;
  clock: Clock;
  tokens: TokenCodec;
  mailer: Mailer;
  mediaStore: MediaStore;
  openIdProvider: OpenIdProvider;
  /** Receives each log line in place of standard output. */
  logStream?: { write(line: string): void };
}

export function createServices(settings: Settings): Services {
  return {
    ...connectDatabase(
      settings.DATABASE_URL,
      settings.DATABASE_POOL_SIZE,
      settings.DATABASE_TIMEOUT_SEC,
    ),
    settings,
    clock: systemClock,
    tokens: createTokenCodec(settings.JWT_SECRET),
    mailer: createSmtpMailer(settings),
    mediaStore:
      settings.MEDIA_STORE === 's3' ? createS3Store(settings) : createDiskStore(settings.MEDIA_DIR),
    openIdProvider: GOOGLE_PROVIDER,
  };
}
