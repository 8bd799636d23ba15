import { createMemorySecrets } from '@mailsearch/testkit/memory-secrets';
import { openNodeDatabase } from '@mailsearch/testkit/node-database';
import { expect, it } from 'vitest';
import { KeychainError } from '../keychain';
import { createKeychain, releaseKey } from './keychain-keys';
import { openStore } from './open-store';

async function open() {
  const store = await openStore(openNodeDatabase());
  const secrets = createMemorySecrets();
  return { store, secrets, keychain: createKeychain(store, secrets) };
}
const keepKey = async (_sql, key) => key;

it('stores each secret under a new key that the platform accepts', async () => {
  const { keychain } = await open();
  const keys = [await keychain.save('one', keepKey), await keychain.save('two', keepKey)];
  for (const key of keys) expect(key).toMatch(/^[\w.-]+$/);
  expect(await Promise.all(keys.map(keychain.read))).toEqual(['one', 'two']);
});

it('takes the item back when the transaction fails', async () => {
  const { keychain, secrets, store } = await open();
  await expect(keychain.save('one', () => Promise.reject(new Error('no')))).rejects.toThrow('no');
  expect(secrets.items.size).toBe(0);
  expect(await store.query('SELECT key FROM keychain_key WHERE NOT in_use')).toEqual([]);
});

it("does not pass on the platform's error, which may quote the secret", async () => {
  const { keychain, secrets } = await open();
  secrets.set = (_key, value) => Promise.reject(new Error(`Cannot store ${value}`));
  await expect(keychain.save('one', keepKey)).rejects.toEqual(new KeychainError());
});

it('leaves alone an item that is being saved', async () => {
  const { keychain } = await open();
  const [key] = await Promise.all([keychain.save('one', keepKey), keychain.sweep()]);
  expect(await keychain.read(key)).toBe('one');
});

it('removes items that no database lists, once no key is in use', async () => {
  const { keychain, secrets } = await open();
  secrets.items.set('secret.lost', 'one');
  await keychain.sweep();
  expect(secrets.items.size).toBe(0);
});

it('finds the item of a save that was killed halfway', async () => {
  const { keychain, secrets, store } = await open();
  const set = secrets.set;
  await new Promise((killed) => {
    secrets.set = (key, value) => set(key, value).then(() => new Promise(() => killed(null)));
    void keychain.save('one', keepKey);
  });
  expect(secrets.items.size).toBe(1);
  await createKeychain(store, secrets).sweep();
  expect(secrets.items.size).toBe(0);
});

it('removes a released item once the keychain is back', async () => {
  const { keychain, secrets, store } = await open();
  await releaseKey(store, await keychain.save('one', keepKey));
  secrets.unavailable = true;
  await keychain.sweep();
  expect(secrets.items.size).toBe(1);
  secrets.unavailable = false;
  await keychain.sweep();
  expect(secrets.items.size).toBe(0);
});
