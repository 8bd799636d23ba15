/** A phone build has the fonts embedded, so there is nothing to wait for. */
export async function loadFonts(): Promise<void> {}
