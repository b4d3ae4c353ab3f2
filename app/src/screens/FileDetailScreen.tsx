import { Button, PageFrame, Section, ValueRow } from '@components';
import { useDocumentFacts } from '@hooks/useDocumentFacts';
import { useFolderTree } from '@hooks/useFolderTree';
import { useFormat } from '@hooks/useFormat';
import { useOffline } from '@hooks/useOffline';
import { useShareFile } from '@hooks/useShareFile';
import { useT } from '@i18n';
import type { ScreenProps } from '@navigation/types';
import { Preview } from '@screens/parts/documents/Preview';
import { useFileActions } from '@screens/parts/files/useFileActions';
import { FileLinks } from '@screens/parts/records/FileLinks';
import { useFileQuery } from '@store/api/files.api';

export function FileDetailScreen({ route, navigation }: ScreenProps<'FileDetail'>) {
  const { fileId } = route.params;
  const t = useT();
  const format = useFormat();
  const disabled = useOffline();
  const query = useFileQuery(fileId);
  const file = query.currentData;
  const textState = useDocumentFacts(fileId).currentData?.textState;
  const { pathText } = useFolderTree();
  const { share, busy } = useShareFile();
  const { rename, move, remove, chooser } = useFileActions();

  return (
    <PageFrame
      title={file?.name ?? t('viewer.file')}
      query={query}
      footer={
        file && (
          <Button
            grow
            variant="gold"
            icon="share-variant"
            label={t('common.share')}
            busy={busy}
            disabled={disabled}
            onPress={() => share(file)}
          />
        )
      }
    >
      {file && (
        <>
          <Preview file={file} share={0.55} />
          <Section caption={t('viewer.details')}>
            <ValueRow label={t('common.name')} value={file.name} />
            <ValueRow label={t('viewer.folder')} value={pathText(file.folderId)} />
            <ValueRow
              label={t('viewer.sizeAndType')}
              value={`${format.bytes(file.sizeBytes)} · ${file.mimeType}`}
            />
            <ValueRow
              label={t('viewer.uploaded')}
              value={`${file.uploadedByName} · ${format.dateTime(file.uploadedAt)}`}
            />
            {textState && <ValueRow label={t('viewer.text')} value={t(`viewer.${textState}`)} />}
          </Section>
          <FileLinks fileId={fileId} />
          {file.canWrite && (
            <>
              <Button
                variant="outline"
                label={t('common.rename')}
                disabled={disabled}
                onPress={() => rename(file)}
              />
              <Button
                variant="outline"
                label={t('common.move')}
                disabled={disabled}
                onPress={() => move([file])}
              />
              <Button
                variant="dangerOutline"
                label={t('common.delete')}
                disabled={disabled}
                onPress={async () => (await remove([file])) && navigation.goBack()}
              />
            </>
          )}
          {chooser}
        </>
      )}
    </PageFrame>
  );
}
