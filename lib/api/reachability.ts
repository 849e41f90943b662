import { focusManager, onlineManager } from '@tanstack/react-query';

import type { NetworkService } from '@/services/types';

import { checkLiveness } from './generated';

const PROBE_TIMEOUT_MS = 4000;
export const PROBE_INTERVAL_MS = 3000;

let pendingProbe: Promise<unknown> | null = null;

/** The client's interceptors report the probe's outcome to `onlineManager`. */
export async function probeServer(): Promise<void> {
  pendingProbe ??= checkLiveness({ timeout: PROBE_TIMEOUT_MS, throwOnError: false });
  await pendingProbe;
  pendingProbe = null;
}

/** Returns whether the server is reachable, probing it first if it was not. */
export async function checkReachability(): Promise<boolean> {
  if (!onlineManager.isOnline()) await probeServer();
  return onlineManager.isOnline();
}

/** Keeps `onlineManager` equal to the server's reachability. Returns the stop function. */
export function monitorReachability(network: NetworkService): () => void {
  // Replaces the default listener, which reports the link and not the server.
  onlineManager.setEventListener(() => undefined);

  const unsubscribe = network.subscribeToConnection((isConnected) => {
    if (isConnected) void checkReachability();
    else onlineManager.setOnline(false);
  });
  const timer = setInterval(() => {
    if (focusManager.isFocused()) void checkReachability();
  }, PROBE_INTERVAL_MS);

  return () => {
    unsubscribe();
    clearInterval(timer);
  };
}
