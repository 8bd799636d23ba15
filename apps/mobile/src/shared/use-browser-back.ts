/** A phone has no browser around the app: its ways back all go through the navigator. */
export const useBrowserBack: (takeOver: () => boolean) => void = () => undefined;
