import type { GenericSchema } from 'valibot';

/** One stored key. Its value is `{ version, data }` as JSON. */
export interface Topic<Data extends object> {
  name: string;
  version: number;
  /** An object schema. Its fields are the ones that are saved. */
  schema: GenericSchema<unknown, Data> & { entries: object };
  defaults: NoInfer<Data>;
  /** `migrations[n]` turns the data of version n into that of version n + 1. */
  migrations?: Record<number, (data: unknown) => unknown>;
  /** Gathers changes for this long, then waits for a turn. Without it, each change is written at once. */
  saveDelayMs?: number;
}

/** The part of AsyncStorage that Pinhelm uses. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
  multiRemove(keys: readonly string[]): Promise<void>;
}

export type StorageProblem = 'readFailed' | 'writeFailed' | 'damaged' | 'newerVersion';
