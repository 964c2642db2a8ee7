import type { SecretStore } from '@/lib/storage/tokenKeeper';

/** A browser has no secure store, so a token lasts only as long as the page. */
const kept = new Map<string, string>();

export const secrets: SecretStore = {
  get: async (key) => kept.get(key) ?? null,
  set: async (key, value) => void kept.set(key, value),
  remove: async (key) => void kept.delete(key),
};
