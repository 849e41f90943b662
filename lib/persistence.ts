import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { DehydrateOptions, QueryClient } from '@tanstack/react-query';
import {
  type PersistedClient,
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';

import { serializeCache } from './cacheLimit';
import { isQueuedMutation, shouldPersistMutation } from './mutationQueue';

// Two entries, so that an unreadable or outdated cache never takes the queue with it.
const CACHE_KEY = 'whenabouts.cache';
const QUEUE_KEY = 'whenabouts.queue';

interface StoreOptions {
  key: string;
  /** Stored data with another buster is discarded. */
  buster: string;
  throttleTime: number;
  dehydrateOptions: DehydrateOptions;
  serialize?: (client: PersistedClient) => string;
  /** Reports each change that must be stored. Returns the unsubscribe function. */
  subscribe(queryClient: QueryClient, listener: () => void): () => void;
}

export interface Persistence {
  /** Resolves when the stored data is in `queryClient`. */
  restored: Promise<unknown>;
  stop(): void;
}

/** Ignores the start of a fetch, and a refetch that returns equal data. */
function subscribeToQueryData(queryClient: QueryClient, listener: () => void): () => void {
  const cache = queryClient.getQueryCache();
  const dataByQuery = new WeakMap<object, unknown>(
    cache.getAll().map((query) => [query, query.state.data]),
  );
  return cache.subscribe(({ type, query }) => {
    if (type !== 'removed' && dataByQuery.get(query) === query.state.data) return;
    dataByQuery.set(query, query.state.data);
    listener();
  });
}

function subscribeToQueue(queryClient: QueryClient, listener: () => void): () => void {
  return queryClient.getMutationCache().subscribe(({ mutation }) => {
    if (mutation && isQueuedMutation(mutation)) listener();
  });
}

function persistStore(queryClient: QueryClient, options: StoreOptions): Persistence {
  const { key, throttleTime, serialize, subscribe, buster, dehydrateOptions } = options;
  let isStopped = false;
  let unsubscribe = () => {};
  const storage = {
    getItem: (name: string) => AsyncStorage.getItem(name),
    removeItem: (name: string) => AsyncStorage.removeItem(name),
    // A throttled write can fire after sign-out has erased the entry.
    setItem: async (name: string, value: string) => {
      if (!isStopped) await AsyncStorage.setItem(name, value);
    },
  };
  const persister = createAsyncStoragePersister({ storage, key, throttleTime, serialize });
  const saveStore = () =>
    void persistQueryClientSave({ queryClient, persister, buster, dehydrateOptions });
  const restored = persistQueryClientRestore({
    queryClient,
    persister,
    buster,
    maxAge: Infinity,
  }).finally(() => {
    if (!isStopped) unsubscribe = subscribe(queryClient, saveStore);
  });
  return {
    restored,
    stop() {
      isStopped = true;
      unsubscribe();
    },
  };
}

/** Restores the cache and the queue of `userId`, and stores every later change. */
export function persistAccountData(queryClient: QueryClient, userId: string): Persistence {
  const stores = [
    persistStore(queryClient, {
      key: CACHE_KEY,
      // Another release may expect other response shapes.
      buster: `${userId}:${Constants.expoConfig?.version}`,
      throttleTime: 250,
      serialize: serializeCache,
      subscribe: subscribeToQueryData,
      dehydrateOptions: {
        // The default would drop cached data after one failed refetch.
        shouldDehydrateQuery: (query) => query.state.data !== undefined,
        shouldDehydrateMutation: () => false,
      },
    }),
    persistStore(queryClient, {
      key: QUEUE_KEY,
      buster: userId,
      throttleTime: 0,
      subscribe: subscribeToQueue,
      dehydrateOptions: {
        shouldDehydrateQuery: () => false,
        shouldDehydrateMutation: shouldPersistMutation,
      },
    }),
  ];
  return {
    // persistQueryClientRestore discards an unreadable entry, and then rejects.
    restored: Promise.allSettled(stores.map((store) => store.restored)),
    stop: () => stores.forEach((store) => store.stop()),
  };
}

export function eraseStoredCache(): Promise<void> {
  return AsyncStorage.removeItem(CACHE_KEY);
}

export function eraseStoredQueue(): Promise<void> {
  return AsyncStorage.removeItem(QUEUE_KEY);
}
