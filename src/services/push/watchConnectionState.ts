import { focusManager } from '@tanstack/react-query';

import { getIsOffline, useConnectivityStore } from '@/offline/connectivity';
import { type Session, useSessionStore } from '@/stores/session';

/**
 * Calls `connect` whenever the app is signed in, online and in the foreground, and the function
 * that it returned when one of these ends. Returns the function that stops watching.
 */
export function watchConnectionState(connect: (session: Session) => () => void): () => void {
  let connection: { token: string; disconnect: () => void } | undefined;

  function updateConnection(): void {
    const { token, userId } = useSessionStore.getState();
    const canConnect =
      token !== null && userId !== null && focusManager.isFocused() && !getIsOffline();
    if (canConnect && connection?.token === token) return;
    connection?.disconnect();
    connection = canConnect ? { token, disconnect: connect({ token, userId }) } : undefined;
  }

  const unsubscribers = [
    useSessionStore.subscribe(updateConnection),
    useConnectivityStore.subscribe(updateConnection),
    focusManager.subscribe(updateConnection),
  ];
  updateConnection();

  return () => {
    unsubscribers.forEach((unsubscribe) => unsubscribe());
    connection?.disconnect();
  };
}
