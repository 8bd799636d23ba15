import { router } from 'expo-router';
import { Keyboard } from 'react-native';

/** `offset` is the place in the body to open at. */
export function openMessage(id: string, offset?: number): void {
  Keyboard.dismiss();
  router.navigate({ pathname: '/message', params: offset === undefined ? { id } : { id, offset } });
}
