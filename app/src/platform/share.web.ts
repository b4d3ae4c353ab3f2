import { cleanFileName } from '@ecm/core/files';
import type * as phone from './share';

/** Desktop browsers have no share sheet to rely on. */
export const PASSING_ON: typeof phone.PASSING_ON = 'copy';
export const SHARING: typeof phone.SHARING = 'download';

const save = async (href: string, download: string): Promise<void> =>
  Object.assign(document.createElement('a'), { href, download }).click();

export const passOn: typeof phone.passOn = async message => navigator.clipboard.writeText(message);

export const shareFile: typeof phone.shareFile = ({ uri, name }) => save(uri, name);

export const shareText: typeof phone.shareText = ({ name, type, text }) =>
  save(`data:${type};charset=utf-8,${encodeURIComponent(text)}`, cleanFileName(name).name);

export const saveDownload: typeof phone.saveDownload = ({ link }) => save(link, '');
