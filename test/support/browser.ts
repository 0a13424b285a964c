import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { CREDENTIALS_KEY } from '../../apps/mobile/src/platform/web/credential-store';

// The headless shell comes first because it opens a context in half the time.
const EXECUTABLE_NAMES = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
  'google-chrome-stable',
];
const MACOS_PATHS = [
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

export const PHONE_OPTIONS = {
  viewport: { width: 390, height: 844 },
  locale: 'pt-BR',
  timezoneId: 'America/Sao_Paulo',
};

export const LAPTOP_OPTIONS = { viewport: { width: 1280, height: 800 } };

export function findChromium() {
  const { CHROMIUM_PATH, PATH = '' } = process.env;
  const pathCandidates = PATH.split(delimiter).flatMap((directory) =>
    EXECUTABLE_NAMES.map((name) => join(directory, name)),
  );
  const executablePath = CHROMIUM_PATH || [...pathCandidates, ...MACOS_PATHS].find(existsSync);
  if (!executablePath) throw new Error('Chromium was not found. Install it, or set CHROMIUM_PATH.');
  return executablePath;
}

function buildStorageState(origin, { id: userId, token, revocationToken, issuedAt = new Date() }) {
  const credentials = { userId, token, revocationToken, issuedAt };
  const localStorage = [{ name: CREDENTIALS_KEY, value: JSON.stringify(credentials) }];
  return { cookies: [], origins: [{ origin, localStorage }] };
}

/** A browser context with its own storage, signed in as `user`, or signed out if it is null. */
export function createAppContext(browser, serverUrl, user, contextOptions = {}) {
  return browser.newContext({
    ...PHONE_OPTIONS,
    baseURL: serverUrl,
    storageState: user ? buildStorageState(serverUrl, user) : undefined,
    ...contextOptions,
  });
}
