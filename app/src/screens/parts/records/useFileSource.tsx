import { useDialogs } from '@components';
import { INBOX_ID, type FileItem } from '@ecm/core/files';
import { useUploads } from '@hooks/useUploads';
import { useT } from '@i18n';
import { FileChooser } from '@screens/parts/files/FileChooser';
import { FolderChooser } from '@screens/parts/files/FolderChooser';
import { UploadLauncher } from '@screens/parts/uploads/UploadLauncher';
import { useState } from 'react';

interface FileRequest {
  multiple: boolean;
  /** Is called for each file, and for an upload once it is stored. */
  onFile: (fileId: string) => void;
}

/** Gets a form its files: stored ones, or new uploads into a folder of the user's choice. */
export function useFileSource(remember: (file: FileItem) => void) {
  const t = useT();
  const { choose } = useDialogs();
  const { active } = useUploads();
  const [request, setRequest] = useState<FileRequest>();
  const [step, setStep] = useState<'stored' | 'folder' | 'upload'>();
  const [folderId, setFolderId] = useState<string>();

  async function ask(next: FileRequest) {
    setRequest(next);
    setStep(
      await choose<'stored' | 'folder'>({
        title: t('entry.attach'),
        icon: 'paperclip',
        options: [
          {
            value: 'stored',
            icon: 'folder-outline',
            label: t('entry.storedFile'),
            hint: t('entry.storedFileHint'),
          },
          {
            value: 'folder',
            icon: 'tray-arrow-up',
            label: t('entry.newUpload'),
            hint: t('entry.newUploadHint'),
          },
        ],
      }),
    );
  }

  function take(file: FileItem) {
    remember(file);
    request?.onFile(file.id);
  }

  const close = () => setStep(undefined);
  const dialogs = (
    <>
      <FileChooser
        visible={step === 'stored'}
        multiple={request?.multiple}
        onChoose={files => files.forEach(take)}
        onClose={close}
      />
      <FolderChooser
        visible={step === 'folder'}
        title={t('entry.uploadFolder')}
        confirmLabel={t('entry.uploadHere')}
        initialId={folderId ?? INBOX_ID}
        onChoose={id => {
          setFolderId(id);
          setStep('upload');
        }}
        onClose={close}
      />
      <UploadLauncher
        visible={step === 'upload'}
        folderId={folderId ?? INBOX_ID}
        onStored={take}
        onClose={close}
      />
    </>
  );
  const hasUploaded = folderId !== undefined;
  return { ask, dialogs, hasUploaded, isUploading: hasUploaded && active.length > 0 };
}

export type FileSource = ReturnType<typeof useFileSource>;
