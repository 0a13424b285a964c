import { createHttpClient } from '@diario/core/api/http-client';
import { systemClock } from '@diario/core/rules/clock';
import type { Services } from './services';
import { applyAppearance } from './web/appearance';
import { credentialStore } from './web/credential-store';
import { pickDocument } from './web/document-picker';
import { saveDownload } from './web/download';
import { subscribeToFocus } from './web/focus';
import { createGoogleService } from './web/google';
import { openIndexedDbStore } from './web/indexed-db-store';
import { mediaServices } from './web/media-services';
import { observeNetwork } from './web/network';
import { printHtml } from './web/print';
import { shareText } from './web/share';
import { createTabCoordinator } from './web/tab-coordinator';

export function createServices(serverUrl: string): Services {
  return {
    serverUrl,
    clock: systemClock,
    createId: () => crypto.randomUUID(),
    createClient: (getToken) => createHttpClient({ serverUrl, getToken, fetch }),
    createSocket: (url) => new WebSocket(url),
    openStore: (userId) => openIndexedDbStore(`diario-${userId}`),
    createTabCoordinator,
    credentials: credentialStore,
    google: createGoogleService(),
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
