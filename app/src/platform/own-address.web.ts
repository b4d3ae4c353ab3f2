import { readAddress } from '@ecm/core/connect';

export const ownAddress = (): string | undefined =>
  readAddress(new URL('.', document.baseURI).href).baseUrl;
