import { Button, ListFrame } from '@components';
import { useFolderTree } from '@hooks/useFolderTree';
import { useOffline } from '@hooks/useOffline';
import { useUploads } from '@hooks/useUploads';
import { useT } from '@i18n';
import { UploadRow } from '@screens/parts/uploads/UploadRow';

export function UploadsScreen() {
  const t = useT();
  const offline = useOffline();
  const { pathText } = useFolderTree();
  const { failed, active, drafts, stored, retryable, retryAll, clearStored } = useUploads();
  return (
    <ListFrame
      title={t('uploads.title')}
      actions={
        stored.length > 0
          ? [{ icon: 'playlist-check', label: t('uploads.clear'), onPress: clearStored }]
          : []
      }
      items={[...failed, ...active, ...drafts, ...stored]}
      keyOf={upload => upload.id}
      renderItem={upload => <UploadRow upload={upload} pathText={pathText} />}
      header={
        retryable.length > 1 && (
          <Button
            variant="gold"
            icon="refresh"
            label={t('uploads.retryAll')}
            disabled={offline}
            onPress={retryAll}
          />
        )
      }
      empty={{ icon: 'tray-arrow-up', title: t('uploads.empty'), hint: t('uploads.emptyHint') }}
    />
  );
}
