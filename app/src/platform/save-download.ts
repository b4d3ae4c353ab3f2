import Share from 'react-native-share';

export interface Download {
  /** Needs no sign-in, so a browser can stream it to disk by itself. */
  link: string;
  type: string;
  /** Fetches it into the app's cache, and resolves to the local file's URI. */
  fetchToCache(): Promise<string>;
}

/** Hands a download to the share sheet, from where it can be saved or sent. */
export async function saveDownload({ type, fetchToCache }: Download): Promise<void> {
  await Share.open({ url: await fetchToCache(), type, failOnCancel: false });
}
