import type { IconName } from '@components/common/Icon';
import { INBOX_ID } from '@ecm/core/files';
import type { Tone } from '@theme';

export interface Look {
  icon: IconName;
  tone: Tone;
}

const LOOKS: Array<[RegExp, Look]> = [
  [/^application\/pdf$/, { icon: 'file-pdf-box', tone: 'danger' }],
  [/^image\//, { icon: 'file-image-outline', tone: 'success' }],
  [/spreadsheet|excel|csv/, { icon: 'file-table-outline', tone: 'success' }],
  [/presentation|powerpoint/, { icon: 'file-presentation-box', tone: 'gold' }],
  [/^text\/|word|opendocument|rtf/, { icon: 'file-document-outline', tone: 'brand' }],
  [/zip|tar$|compressed/, { icon: 'zip-box-outline', tone: 'neutral' }],
  [/^audio\//, { icon: 'file-music-outline', tone: 'brand' }],
  [/^video\//, { icon: 'file-video-outline', tone: 'brand' }],
];

export const fileLook = (mimeType: string): Look =>
  LOOKS.find(([pattern]) => pattern.test(mimeType))?.[1] ?? {
    icon: 'file-outline',
    tone: 'neutral',
  };

export const folderLook = (id: string): Look => ({
  icon: id === INBOX_ID ? 'inbox' : 'folder',
  tone: 'gold',
});
