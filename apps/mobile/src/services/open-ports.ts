import type { Ports } from '@mailsearch/core';
import { fetch as expoFetch } from 'expo/fetch';
import { locale } from '@/shared/i18n';
import { createDeviceAnswerer } from './device-answerer';
import { keychainSecrets } from './keychain-secrets';
import { openPhoneDatabase } from './phone-database';
import { openPhoneSocket } from './phone-socket';

export async function openPorts(): Promise<Ports> {
  return {
    database: await openPhoneDatabase(),
    openSocket: openPhoneSocket,
    secrets: keychainSecrets,
    answerer: createDeviceAnswerer(),
    // React Native's own fetch follows every redirect.
    fetch: expoFetch as unknown as typeof fetch,
    now: () => new Date(),
    locale,
  };
}
