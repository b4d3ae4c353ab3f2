import { cleanFileName } from '@ecm/core/files';
import type * as phone from './share-text';

export const shareText: typeof phone.shareText = async ({ name, type, text }) => {
  const link = document.createElement('a');
  link.href = `data:${type};charset=utf-8,${encodeURIComponent(text)}`;
  link.download = cleanFileName(name).name;
  link.click();
};
