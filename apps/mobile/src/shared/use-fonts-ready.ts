/** A phone build has the fonts embedded, so there is nothing to wait for. */
export function useFontsReady(): boolean {
  return true;
}
