import type { Secrets } from '@mailsearch/core';

/** A browser has no keychain, so passwords last only as long as the tab. */
export const secrets: Secrets = {
  get: async (key) => sessionStorage.getItem(key),
  set: async (key, value) => sessionStorage.setItem(key, value),
  remove: async (key) => sessionStorage.removeItem(key),
  async clear() {
    for (const key of Object.keys(sessionStorage)) {
      if (key.startsWith('secret.')) sessionStorage.removeItem(key);
    }
  },
};
