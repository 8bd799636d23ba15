import type { Secrets } from '@mailsearch/core';
import * as SecureStore from 'expo-secure-store';
import { requirePrivateStorage } from '../../modules/private-storage';

const OPTIONS: SecureStore.SecureStoreOptions = {
  keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
};

export const keychainSecrets: Secrets = {
  get: (key) => SecureStore.getItemAsync(key, OPTIONS),
  set: (key, value) => SecureStore.setItemAsync(key, value, OPTIONS),
  remove: (key) => SecureStore.deleteItemAsync(key, OPTIONS),
  clear: async () => requirePrivateStorage().clearKeychain(),
};
