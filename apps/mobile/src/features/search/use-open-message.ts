import { waitAtMost } from '@mailsearch/core';
import { router } from 'expo-router';
import { Keyboard } from 'react-native';
import { useArchive } from '@/shared/archive-context';
import { loadMessage } from './use-opened-message';

/** A longer wait would feel like a missed tap, so the screen then opens empty. */
const PATIENCE_MS = 100;

/**
 * Reads a message and then opens its screen, so that it is drawn once, and whole. `offset` is the
 * place in the body to open at.
 */
export function useOpenMessage(): (id: string, offset?: number) => void {
  const archive = useArchive();
  return (id, offset) => {
    const params = offset === undefined ? { id } : { id, offset };
    void waitAtMost(loadMessage(archive, id), PATIENCE_MS).then(() =>
      router.navigate({ pathname: '/message', params }),
    );
    Keyboard.dismiss();
  };
}
