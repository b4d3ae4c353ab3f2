import { ItemRow, type ItemRowProps } from '@components/common/ItemRow';
import type { FileItem } from '@ecm/core/files';
import { useFormat } from '@hooks/useFormat';
import { fileLook } from './fileLook';

export interface FileRowProps extends Omit<ItemRowProps, 'title'> {
  file: Pick<FileItem, 'name' | 'mimeType' | 'sizeBytes' | 'uploadedAt'>;
}

export function FileRow({ file, ...row }: FileRowProps) {
  const format = useFormat();
  return (
    <ItemRow
      title={file.name}
      meta={`${format.bytes(file.sizeBytes)} · ${format.day(file.uploadedAt)}`}
      {...fileLook(file.mimeType)}
      {...row}
    />
  );
}
