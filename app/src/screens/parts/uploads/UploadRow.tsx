import { IconButton, ItemRow, Note, ProgressLine, type IconName } from '@components';
import { totalSize, type UploadKind, type UploadNotice } from '@ecm/core/uploads';
import { useFormat } from '@hooks/useFormat';
import { errorText, useT } from '@i18n';
import { useNavigation } from '@react-navigation/native';
import { useAppDispatch } from '@store/hooks';
import type { Upload, UploadState } from '@store/slices/uploads.slice';
import { cancelUpload } from '@store/uploads.thunks';
import type { Tone } from '@theme';
import { memo, type ReactNode } from 'react';
import { UploadActions } from './UploadActions';

export interface UploadRowProps {
  upload: Upload;
  /** The path of its folder, and of the folder of a copy that is already stored. */
  pathText: (folderId: string) => string;
}

const TONES: Record<UploadState, Tone> = {
  draft: 'gold',
  waiting: 'neutral',
  sending: 'gold',
  failed: 'danger',
  stored: 'success',
};

const ICONS: Record<UploadKind, IconName> = {
  document: 'file-document-outline',
  photo: 'image-outline',
  scan: 'scanner',
};

export const UploadRow = memo(function UploadRow({ upload, pathText }: UploadRowProps) {
  const t = useT();
  const format = useFormat();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { id, state, kind, parts, error, file } = upload;
  const name = file?.name ?? upload.name;
  const size = file?.sizeBytes ?? totalSize(parts);
  const facts = [
    pathText(upload.folderId),
    kind === 'scan' && t('scan.pages', { count: parts.length }),
    size > 0 && format.bytes(size),
  ];

  const noticeText = (notice: UploadNotice): string =>
    notice.code === 'name_shortened'
      ? t('uploads.shortened')
      : t('uploads.duplicate', { path: `${pathText(notice.folderId)} / ${notice.name}` });

  const below: Partial<Record<UploadState, ReactNode>> = {
    sending: <ProgressLine label={t('uploads.progress', { name })} share={upload.share ?? 0} />,
    failed: (
      <>
        <Note
          tone={error ? 'danger' : 'gold'}
          text={error ? errorText(error) : t('uploads.interrupted')}
        />
        <UploadActions upload={upload} />
      </>
    ),
    stored: file?.notices.length ? <Note lines={file.notices.map(noticeText)} /> : undefined,
  };
  const openFile = file && (() => navigation.navigate('FileDetail', { fileId: file.id }));

  return (
    <ItemRow
      icon={ICONS[kind]}
      edge={TONES[state]}
      title={name}
      meta={facts.filter(Boolean).join(' · ')}
      tag={{ label: t(`uploads.${state}`), tone: TONES[state] }}
      onPress={state === 'draft' ? () => navigation.navigate('Scan') : openFile}
      trailing={
        (state === 'waiting' || state === 'sending') && (
          <IconButton
            icon="close"
            label={t('common.cancel')}
            onPress={() => dispatch(cancelUpload(id))}
          />
        )
      }
    >
      {below[state]}
    </ItemRow>
  );
});
