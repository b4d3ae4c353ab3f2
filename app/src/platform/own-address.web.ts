import { readAddress } from '@ecm/core/connect';

export const ownAddress = (): string | undefined =>
  readAddress(new URL('.', document.baseURI).href).baseUrl;

/** The navigator would carry a spent code along to the next page's address. */
export const forgetLinkCode = (): void =>
  history.replaceState(history.state, '', location.pathname);
