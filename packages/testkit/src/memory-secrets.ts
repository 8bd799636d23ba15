import type { Secrets } from '@mailsearch/core/ports';

export interface MemorySecrets extends Secrets {
  items: Map<string, string>;
  /** Makes every call fail, as a locked keychain does. */
  unavailable: boolean;
}

export function createMemorySecrets(): MemorySecrets {
  function items(): Map<string, string> {
    if (secrets.unavailable) throw new Error('The keychain is unavailable');
    return secrets.items;
  }
  const secrets: MemorySecrets = {
    items: new Map(),
    unavailable: false,
    get: async (key) => items().get(key) ?? null,
    set: async (key, value) => void items().set(key, value),
    remove: async (key) => void items().delete(key),
    clear: async () => items().clear(),
  };
  return secrets;
}
