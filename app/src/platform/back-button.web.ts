/** A browser's back button belongs to its history. */
export const takeBackButton = (_handle: () => void) => (): void => undefined;
