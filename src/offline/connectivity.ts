import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState, type AppStateStatus } from 'react-native';
import { create } from 'zustand';

import { client } from '@/api/generated/client.gen';
import { HEALTH_TIMEOUT_MS } from '@/api/timeouts';

export const HEALTH_PATH = '/health';
const FIRST_PROBE_DELAY_MS = 2_000;
const MAX_PROBE_DELAY_MS = 30_000;

interface ConnectivityState {
  /** Whether the operating system reports a network. */
  isConnected: boolean;
  /** False after /health fails, as it does on an exhausted data bundle. */
  isServerReachable: boolean;
}

export const useConnectivityStore = create<ConnectivityState>(() => ({
  isConnected: true,
  isServerReachable: true,
}));

let isMonitoring = false;
let activeProbe: { controller: AbortController; completion: Promise<void> } | undefined;
let probeTimer: ReturnType<typeof setTimeout> | undefined;
let probeDelayMs = FIRST_PROBE_DELAY_MS;

export function selectIsOffline({ isConnected, isServerReachable }: ConnectivityState): boolean {
  return !isConnected || !isServerReachable;
}

export function getIsOffline(): boolean {
  return selectIsOffline(useConnectivityStore.getState());
}

/** Calls `listener` each time the app goes from offline to online. Returns the unsubscriber. */
export function onReconnect(listener: () => void): () => void {
  return useConnectivityStore.subscribe((state, previousState) => {
    if (selectIsOffline(previousState) && !selectIsOffline(state)) listener();
  });
}

function cancelProbe(): void {
  clearTimeout(probeTimer);
  activeProbe?.controller.abort();
  activeProbe = undefined;
  probeDelayMs = FIRST_PROBE_DELAY_MS;
}

export function markServerReachable(): void {
  cancelProbe();
  useConnectivityStore.setState({ isServerReachable: true });
}

function markServerUnreachable(): void {
  useConnectivityStore.setState({ isServerReachable: false });
  if (!useConnectivityStore.getState().isConnected || !focusManager.isFocused()) return;
  probeTimer = setTimeout(() => void checkConnectivity(), probeDelayMs);
  probeDelayMs = Math.min(probeDelayMs * 2, MAX_PROBE_DELAY_MS);
}

async function probeHealth(signal: AbortSignal): Promise<void> {
  const response = await client.instance
    .head(HEALTH_PATH, { baseURL: client.getConfig().baseURL, timeout: HEALTH_TIMEOUT_MS, signal })
    .catch(() => null);
  if (signal.aborted) return;
  activeProbe = undefined;
  // A carrier's "buy a bundle" page answers 200.
  if (response?.status === 204) markServerReachable();
  else markServerUnreachable();
}

/** Probes /health, and repeats with backoff while it fails and the app is in the foreground. */
export async function checkConnectivity(): Promise<void> {
  if (isMonitoring && !activeProbe) {
    clearTimeout(probeTimer);
    const controller = new AbortController();
    activeProbe = { controller, completion: probeHealth(controller.signal) };
  }
  await activeProbe?.completion;
}

function handleNetworkChange(isConnected: boolean): void {
  useConnectivityStore.setState({ isConnected });
  if (!isConnected || useConnectivityStore.getState().isServerReachable) return;
  cancelProbe();
  void checkConnectivity();
}

function handleAppStateChange(status: AppStateStatus): void {
  focusManager.setFocused(status !== 'background');
  if (status === 'active' && getIsOffline()) void checkConnectivity();
}

/** Starts monitoring and returns the function that stops it. */
export function startConnectivityMonitor(apiBaseUrl: string): () => void {
  // NetInfo's own polling is off because it spends data while nothing is wrong. /health is probed
  // at launch, after a failed request and while offline.
  NetInfo.configure({
    reachabilityUrl: `${apiBaseUrl}${HEALTH_PATH}`,
    reachabilityShouldRun: () => false,
    useNativeReachability: false,
  });
  isMonitoring = true;
  const unsubscribeStore = useConnectivityStore.subscribe((state) =>
    onlineManager.setOnline(!selectIsOffline(state)),
  );
  const unsubscribeNetInfo = NetInfo.addEventListener(({ isConnected }) =>
    handleNetworkChange(isConnected !== false),
  );
  const appStateSubscription = AppState.addEventListener('change', handleAppStateChange);
  void checkConnectivity();

  return () => {
    isMonitoring = false;
    cancelProbe();
    appStateSubscription.remove();
    unsubscribeNetInfo();
    unsubscribeStore();
  };
}

export function resetConnectivity(): void {
  useConnectivityStore.setState(useConnectivityStore.getInitialState());
  onlineManager.setOnline(true);
  focusManager.setFocused(undefined);
}
