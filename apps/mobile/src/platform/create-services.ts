import { createHttpClient } from '@diario/core/api/http-client';
import { systemClock } from '@diario/core/rules/clock';
import { randomUUID } from 'expo-crypto';
import { openDatabaseAsync } from 'expo-sqlite';
import { applyAppearance } from './phone/appearance';
import { credentialStore } from './phone/credential-store';
import { pickDocument } from './phone/document-picker';
import { saveDownload } from './phone/download';
import { subscribeToFocus } from './phone/focus';
import { createGoogleService } from './phone/google';
import { mediaServices } from './phone/media-services';
import { observeNetwork } from './phone/network';
import { printHtml } from './phone/print';
import { createReminderService } from './phone/reminders';
import { shareText } from './phone/share';
import { PhoneSocket } from './phone/socket';
import { createStoreOpener } from './phone/sqlite-store';
import type { Services } from './services';

export function createServices(serverUrl: string): Services {
  return {
    serverUrl,
    clock: systemClock,
    createId: randomUUID,
    createClient: (getToken) => createHttpClient({ serverUrl, getToken, fetch }),
    createSocket: (url) => new PhoneSocket(url),
    openStore: createStoreOpener(openDatabaseAsync),
    credentials: credentialStore,
    google: createGoogleService(process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID),
    reminders: createReminderService(),
    shareText,
    saveDownload,
    pickDocument,
    network: observeNetwork(),
    media: mediaServices,
    subscribeToFocus,
    printHtml,
    applyAppearance,
  };
}
