import { focusManager, onlineManager } from '@tanstack/react-query';

import type { ThreadSocket } from '@/api/threadSocket';

const POLL_INTERVAL_MS = 30_000;

/**
 * Calls `refreshThreads` whenever the threads may have changed, until `signal` aborts: on each
 * event, on each connection, since events are not replayed, and periodically while `socket` is down.
 */
export function watchThreads(
  socket: ThreadSocket,
  refreshThreads: () => void,
  signal: AbortSignal,
): void {
  function isActive(): boolean {
    return onlineManager.isOnline() && focusManager.isFocused();
  }

  // Disconnecting also ends the client's backoff, so the next connection starts at once.
  function updateConnection(): void {
    socket.disconnect();

    if (isActive()) {
      socket.connect();
    }
  }

  function pollIfDisconnected(): void {
    if (isActive() && !socket.connected) {
      refreshThreads();
    }
  }

  if (signal.aborted) {
    return;
  }

  const pollTimer = setInterval(pollIfDisconnected, POLL_INTERVAL_MS);
  const unsubscribeFromNetwork = onlineManager.subscribe(updateConnection);
  const unsubscribeFromFocus = focusManager.subscribe(updateConnection);

  socket.on('connect', refreshThreads);
  socket.on('message:new', refreshThreads);
  socket.on('thread:status', refreshThreads);

  signal.addEventListener('abort', () => {
    clearInterval(pollTimer);
    unsubscribeFromNetwork();
    unsubscribeFromFocus();
    socket.disconnect();
  });

  updateConnection();
}
