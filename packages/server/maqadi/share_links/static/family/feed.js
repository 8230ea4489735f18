// The family page's socket: authenticates with the link's token and reconnects with backoff.

const FINAL_CLOSE_CODES = [4401, 4403];
const CONNECT_TIMEOUT_MS = 10_000;
// The server sends a message or a heartbeat at least every 20 s.
const HEARTBEAT_TIMEOUT_MS = 45_000;
const MIN_RETRY_DELAY_MS = 500;
const MAX_RETRY_DELAY_MS = 5000;

/**
 * @param {string} token
 * @param {object} handlers
 * @param {(progress: import('./view.js').Progress) => void} handlers.onProgress
 * @param {() => void} handlers.onDisconnect Called after each lost or failed connection.
 * @param {() => void} handlers.onInvalid Called once, when the link is refused or ends.
 */
export function openFeed(token, { onProgress, onDisconnect, onInvalid }) {
  let retryDelayMs = MIN_RETRY_DELAY_MS;

  function connect() {
    const socket = new WebSocket(`${location.origin.replace('http', 'ws')}/ws/family`);
    let heartbeatTimer = setTimeout(handleClose, CONNECT_TIMEOUT_MS);

    /** @param {CloseEvent} [event] Absent when this page gives the connection up. */
    function handleClose(event) {
      clearTimeout(heartbeatTimer);
      removeEventListener('offline', handleOffline);
      socket.onmessage = socket.onclose = null;
      socket.close();
      if (event && FINAL_CLOSE_CODES.includes(event.code)) {
        onInvalid();
        return;
      }
      onDisconnect();
      setTimeout(connect, retryDelayMs * (0.5 + Math.random() / 2));
      retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
    }

    function handleOffline() {
      handleClose();
    }

    addEventListener('offline', handleOffline);
    socket.onclose = handleClose;
    socket.onopen = () => socket.send(JSON.stringify({ type: 'authenticate', token }));
    socket.onmessage = event => {
      clearTimeout(heartbeatTimer);
      heartbeatTimer = setTimeout(handleClose, HEARTBEAT_TIMEOUT_MS);
      const message = JSON.parse(event.data);
      if (message.type === 'family_progress') {
        retryDelayMs = MIN_RETRY_DELAY_MS;
        onProgress(message);
      }
    };
  }

  connect();
}
