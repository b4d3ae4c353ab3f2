import Share from 'react-native-share';

export interface LocalFile {
  /** In the cache, and already under its own name. */
  uri: string;
  name: string;
  type: string;
}

export async function shareFile({ uri, type }: LocalFile): Promise<void> {
  await Share.open({ url: uri, type, failOnCancel: false });
}
