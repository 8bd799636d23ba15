export const keychain = {
  items: new Map<string, { value: string; keychainAccessible: unknown }>(),
  reset: () => keychain.items.clear(),
};

export const ExpoSecureStore = {
  WHEN_UNLOCKED_THIS_DEVICE_ONLY: 6,
  getValueWithKeyAsync: async (key) => keychain.items.get(key)?.value ?? null,
  setValueWithKeyAsync: async (value, key, { keychainAccessible }) =>
    void keychain.items.set(key, { value, keychainAccessible }),
  deleteValueWithKeyAsync: async (key) => void keychain.items.delete(key),
};
