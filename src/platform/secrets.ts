import * as SecureStore from 'expo-secure-store';
import type { SecretStore } from '@/lib/storage/tokenKeeper';

/** Tokens stay on this phone, also when its backup is restored to another. */
const options = { keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY };

export const secrets: SecretStore = {
  get: (key) => SecureStore.getItemAsync(key, options),
  set: (key, value) => SecureStore.setItemAsync(key, value, options),
  remove: (key) => SecureStore.deleteItemAsync(key, options),
};
