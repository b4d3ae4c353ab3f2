import type * as phone from './save-download';

export const saveDownload: typeof phone.saveDownload = async ({ link }) =>
  Object.assign(document.createElement('a'), { href: link, download: '' }).click();
