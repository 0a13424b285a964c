import { CLOSE_CODES, WALL_SOCKET_PATH, type WallMessage } from '@diario/core/api/wall-socket';
import type { Services } from '../../platform/services';

const MIN_RETRY_DELAY_MS = 1_000;
const MAX_RETRY_DELAY_MS = 30_000;

interface WallConnectionOptions {
  academyId: string;
  getToken: () => string | null;
  onMessage: (message: WallMessage) => void;
  /** The sign-in or the membership has ended. */
  onRefusal: () => void;
}

/** Keeps a socket to the academy's wall open. Returns the function that closes it for good. */
export function connectToWall(
  { serverUrl, createSocket, network, subscribeToFocus }: Services,
  { academyId, getToken, onMessage, onRefusal }: WallConnectionOptions,
): () => void {
  const url = serverUrl.replace(/^http/, 'ws') + WALL_SOCKET_PATH.replace(':id', academyId);
  let socket: WebSocket | undefined;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  function closeSocket() {
    clearTimeout(retryTimer);
    if (!socket) return;
    socket.onmessage = null;
    socket.onclose = null;
    socket.close();
  }

  function scheduleRetry() {
    const delayMs = Math.min(MIN_RETRY_DELAY_MS * 2 ** failureCount++, MAX_RETRY_DELAY_MS);
    // The jitter spreads the reconnections that follow a server restart.
    retryTimer = setTimeout(openSocket, (delayMs * (1 + Math.random())) / 2);
  }

  function openSocket() {
    closeSocket();
    if (network.getValue() === 'offline') return;
    socket = createSocket(url);
    socket.onopen = () => socket?.send(JSON.stringify({ token: getToken() }));
    socket.onmessage = (event) => {
      failureCount = 0;
      onMessage(JSON.parse(event.data as string) as WallMessage);
    };
    socket.onclose = ({ code }) => {
      if (code === CLOSE_CODES.unauthorized || code === CLOSE_CODES.forbidden) onRefusal();
      scheduleRetry();
    };
  }

  openSocket();
  // A socket can die without closing while the app is suspended or the network changes.
  const subscriptions = [network.subscribe(openSocket), subscribeToFocus(openSocket)];
  return () => {
    for (const unsubscribe of subscriptions) unsubscribe();
    closeSocket();
  };
}
