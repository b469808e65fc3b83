import type { Weekday } from '@/time/periods';

/** Every call rejects when it fails. */
export interface KeyValueStorage {
  get: (key: string) => Promise<string | null>;
  set: (key: string, value: string) => Promise<void>;
  remove: (key: string) => Promise<void>;
  /** Lets erase and recovery find what a damaged index no longer names. */
  keys: () => Promise<readonly string[]>;
}

/** The write queue, shared by every copy of the app on this storage, such as browser tabs. */
export interface StorageTurns {
  /** Runs tasks one at a time, in the order they were given. */
  take: <T>(task: () => Promise<T>) => Promise<T>;
  /** Returns the function that stops listening. */
  onOutsideWrite: (listener: () => void) => () => void;
}

export interface PickedFile {
  size: number;
  bytes: () => Promise<Uint8Array>;
}

export interface Files {
  /** Null when the player cancels. */
  pick: () => Promise<PickedFile | null>;
  /** Resolves to the file's size in bytes, whether the player keeps it or cancels. */
  share: (name: string, textParts: readonly string[]) => Promise<number>;
  /** Deletes the copies that picking and sharing leave behind. */
  clearCache: () => Promise<void>;
}

/** Never throws and is never awaited, so it cannot fail or slow a save. */
export interface Haptics {
  saved: () => void;
  warned: () => void;
}

export interface DeviceLocale {
  tag: string;
  currencyCode: string | null;
  regionCode: string | null;
  weekStartsOn: Weekday;
}

/** All that the app needs from a device. An entry point hands it to `<App>`. */
export interface Services {
  storage: KeyValueStorage;
  storageTurns: StorageTurns;
  files: Files;
  haptics: Haptics;
  locale: DeviceLocale;
  now: () => number;
  newId: () => string;
}
