import { Note, Section, ValueRow } from '@components';
import type { TextState } from '@ecm/core/documents';
import { splitFileName, type FileItem } from '@ecm/core/files';
import { useFolderTree } from '@hooks/useFolderTree';
import { useFormat } from '@hooks/useFormat';
import { useT } from '@i18n';
import { useIsFocused } from '@react-navigation/native';
import { useDocumentFactsQuery } from '@store/api/documents.api';
import type { Tone } from '@theme';

const POLL_MS = 3000;

const TONES: Record<TextState, Tone> = {
  waiting: 'brand',
  read: 'success',
  partial: 'gold',
  empty: 'neutral',
  locked: 'gold',
  damaged: 'gold',
  failed: 'gold',
  unsupported: 'neutral',
};

export function FileFacts({ file }: { file: FileItem }) {
  const t = useT();
  const format = useFormat();
  const { pathText } = useFolderTree();
  const isFocused = useIsFocused();
  const { currentData: facts } = useDocumentFactsQuery(file.id);
  const isWatching = isFocused && facts?.textState === 'waiting';
  useDocumentFactsQuery(file.id, { skip: !isWatching, pollingInterval: POLL_MS });

  const extension = splitFileName(file.name).extension.slice(1).toUpperCase();
  const pages =
    facts?.pageCount &&
    facts.pageCount > 1 &&
    t('viewer.pages', { pages: format.number(facts.pageCount) });
  return (
    <Section caption={t('viewer.file')}>
      <ValueRow label={t('common.name')} value={file.name} />
      <ValueRow label={t('files.folder')} value={pathText(file.folderId)} />
      <ValueRow label={t('viewer.type')} value={extension || file.mimeType} />
      <ValueRow
        label={t('viewer.size')}
        value={[format.bytes(file.sizeBytes), pages].filter(Boolean).join(' · ')}
      />
      <ValueRow
        label={t('viewer.uploaded')}
        value={`${file.uploadedByName} · ${format.dateTime(file.uploadedAt)}`}
      />
      {facts && (
        <Note
          icon="text-search"
          tone={TONES[facts.textState]}
          text={t(`textState.${facts.textState}`)}
        />
      )}
    </Section>
  );
}
