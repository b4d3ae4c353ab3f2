/** Desktop browsers have no share sheet to rely on. */
export const PASSING_ON: 'share' | 'copy' = 'copy';

export const passOn = async (message: string): Promise<void> => navigator.clipboard.writeText(message);
