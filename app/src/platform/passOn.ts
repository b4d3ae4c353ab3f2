import Share from 'react-native-share';

export const PASSING_ON: 'share' | 'copy' = 'share';

/** Hands a short text to the share sheet. */
export async function passOn(message: string): Promise<void> {
  await Share.open({ message, failOnCancel: false });
}
