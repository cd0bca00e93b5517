import { create } from 'zustand';

import type { TokenStorage } from '@/services/tokenStorage';
import { readText, removeKeys, writeTexts } from '@/utils/storage';

import { eraseAccountStorage } from './accountStorage';

const USER_ID_KEY = 'session:userId';

export interface Session {
  token: string;
  userId: string;
}

type SessionEndReason = 'signOut' | 'expired';

interface SessionEndEvent {
  userId: string;
  reason: SessionEndReason;
}

type SessionEndListener = (event: SessionEndEvent) => void | Promise<void>;

interface SessionState {
  token: string | null;
  userId: string | null;
}

const SIGNED_OUT_STATE: SessionState = { token: null, userId: null };

export const useSessionStore = create<SessionState>(() => SIGNED_OUT_STATE);

const sessionEndListeners = new Set<SessionEndListener>();
let tokenStorage: TokenStorage | undefined;
let pendingErasure: Promise<unknown> = Promise.resolve();

export function useUserId(): string | null {
  return useSessionStore((state) => state.userId);
}

export function useIsSignedIn(): boolean {
  return useUserId() !== null;
}

/** Loads the stored session without a request. It needs both the token and the user id. */
export async function restoreSession(storage: TokenStorage): Promise<void> {
  tokenStorage = storage;
  const [token, userId] = await Promise.all([
    // The keystore rejects when its key was lost, as after a restore from backup.
    storage.getToken().catch(() => null),
    readText(USER_ID_KEY),
  ]);
  useSessionStore.setState(token && userId ? { token, userId } : SIGNED_OUT_STATE);
}

/** If the session cannot be stored, it lasts until the app closes. */
export async function startSession({ token, userId }: Session): Promise<void> {
  if (useSessionStore.getState().userId !== userId) await endSession('signOut');
  await pendingErasure;
  useSessionStore.setState({ token, userId });
  await Promise.allSettled([tokenStorage?.setToken(token), writeTexts([[USER_ID_KEY, userId]])]);
}

/** Signs out on this phone and erases the account's data. Does nothing when signed out. */
export async function endSession(reason: SessionEndReason): Promise<void> {
  const { userId } = useSessionStore.getState();
  if (userId === null) return;
  useSessionStore.setState(SIGNED_OUT_STATE);
  pendingErasure = Promise.allSettled([
    tokenStorage?.clearToken(),
    removeKeys([USER_ID_KEY]),
    eraseAccountStorage(),
    ...[...sessionEndListeners].map(async (listener) => listener({ userId, reason })),
  ]);
  await pendingErasure;
}

/** Registers a feature's own cleanup and returns the function that unregisters it. */
export function onSessionEnd(listener: SessionEndListener): () => void {
  sessionEndListeners.add(listener);
  return () => void sessionEndListeners.delete(listener);
}
