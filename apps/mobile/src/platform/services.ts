import type { Credentials } from '@diario/core/api/accounts';
import type { DataClient } from '@diario/core/api/data-client';
import type { ThemePreference } from '@diario/core/api/profile';
import type { Clock } from '@diario/core/rules/clock';
import type { Timestamp } from '@diario/core/rules/dates';
import type { DeviceStore, TabCoordinator } from '@diario/core/sync/device-store';
import type { TransferRequest } from '@diario/core/sync/media/file-store';
import type { NetworkState } from '@diario/core/sync/network-state';
import type { Observable } from '@diario/core/sync/observable';
import type { GoogleService } from './google';
import type { MediaServices } from './media-services';
import type { ReminderService } from './reminders';

export interface StoredCredentials extends Credentials {
  issuedAt: Timestamp;
}

export interface CredentialStore {
  load(): Promise<StoredCredentials | null>;
  save(credentials: StoredCredentials | null): Promise<void>;
  /** Notifies of a save made in another browser tab. */
  subscribe?(listener: () => void): () => void;
}

/** A browser without the Web Share API copies to the clipboard instead. */
export type ShareMethod = 'sheet' | 'clipboard';

export interface Download {
  url: string;
  headers: Record<string, string>;
  fileName: string;
  mimeType: string;
  /** `url` works without `headers`, so a browser leaves it to its own download manager. */
  isSigned?: boolean;
  /** Phones only, as is `onProgress`. */
  signal?: AbortSignal;
  onProgress?: (receivedBytes: number) => void;
}

export interface PickedDocument {
  name: string;
  /** Streams the file in a POST request, and resolves with the reply whatever its status. */
  upload(request: TransferRequest): Promise<{ status: number; body: string }>;
}

/** What the entry point injects into the app. A service that a platform lacks is absent. */
export interface Services {
  serverUrl: string;
  clock: Clock;
  createId: () => string;
  createClient: (getToken: () => string | null) => DataClient;
  createSocket: (url: string) => WebSocket;
  openStore: (userId: string) => Promise<DeviceStore>;
  createTabCoordinator?: (userId: string) => TabCoordinator;
  credentials: CredentialStore;
  google?: GoogleService;
  reminders?: ReminderService;
  /** Also resolves when the user dismisses the share sheet. */
  shareText: (text: string) => Promise<ShareMethod>;
  /** Ends in the share sheet on phones, and in the downloads directory in a browser. */
  saveDownload: (download: Download) => Promise<void>;
  /** Opens the system's file picker. Resolves with undefined when the user cancels. */
  pickDocument: () => Promise<PickedDocument | undefined>;
  network: Observable<NetworkState>;
  media: MediaServices;
  /** Notifies when the app returns to the foreground. */
  subscribeToFocus: (listener: () => void) => () => void;
  /** Opens the system print dialog for an HTML document. Cancelling it is not an error. */
  printHtml: (html: string) => Promise<void>;
  /** Themes the window and the system's own controls, such as pickers and the keyboard. */
  applyAppearance: (preference: ThemePreference, backgroundColor: string) => void;
}
