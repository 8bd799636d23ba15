import { mkdirSync } from 'node:fs';
import { keychain } from './secure-store';

export const backup = {
  excluded: [] as string[],
  failing: false,
  reset: () => Object.assign(backup, { excluded: [], failing: false }),
};

export const PrivateStorage = {
  clearKeychain: async () => keychain.items.clear(),
  async excludeFromBackup(folder) {
    if (backup.failing) throw new Error('The flag could not be set');
    mkdirSync(folder, { recursive: true });
    backup.excluded.push(folder);
  },
};
