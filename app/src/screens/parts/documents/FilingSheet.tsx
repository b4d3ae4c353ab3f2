import { useState } from 'react';
import { INBOX_ID, type FileItem, type Folder } from '@ecm/core/files';
import {
  Button,
  Chip,
  FieldShell,
  FormText,
  Note,
  PageFrame,
  Row,
  Section,
  useField,
  useToast,
} from '@components';
import { useFilingForm } from '@hooks/useFilingForm';
import { useFolderTree } from '@hooks/useFolderTree';
import { useOffline } from '@hooks/useOffline';
import { useT } from '@i18n';
import { FolderChooser } from '@screens/parts/files/FolderChooser';
import { FileLinks } from '@screens/parts/records/FileLinks';
import { useRecentFoldersQuery } from '@store/api/documents.api';
import { Preview } from './Preview';

export interface FilingSheetProps {
  file: FileItem;
  /** How many files the Inbox holds. */
  count: number;
  onSkip(): void;
}

const takesFiling = (folder?: Folder | null): boolean =>
  folder?.canWrite === true && folder.id !== INBOX_ID;

export function FilingSheet({ file, count, onSkip }: FilingSheetProps) {
  const t = useT();
  const toast = useToast();
  const offline = useOffline();
  const { tree, pathText } = useFolderTree();
  const [choosing, setChoosing] = useState(false);
  const { form, extension } = useFilingForm(file, id =>
    toast.show(t('filing.filed', { folder: pathText(id) })),
  );
  const target = useField(form, 'folderId');
  const recent = useRecentFoldersQuery().data ?? [];
  const offered = [...new Set([...recent, target.value])].filter(id =>
    takesFiling(tree.byId.get(id)),
  );

  return (
    <PageFrame
      title={t('files.inbox')}
      subtitle={t('filing.left', { count })}
      footer={
        <Row>
          <Button
            variant="outline"
            label={t('filing.skip')}
            disabled={count < 2}
            onPress={onSkip}
          />
          <Button
            grow
            variant="gold"
            label={t('filing.submit')}
            busy={form.busy}
            disabled={offline || !file.canWrite}
            onPress={form.submit}
          />
        </Row>
      }
    >
      <Preview file={file} share={0.28} />
      {form.failure && <Note tone="danger" text={form.failure} />}
      <Section caption={t('filing.caption')}>
        <FormText form={form} name="name" label={t('common.name')} suffix={extension} />
        <FieldShell label={t('viewer.folder')} error={target.error}>
          <Row wrap>
            {offered.map(id => (
              <Chip
                key={id}
                label={pathText(id)}
                selected={id === target.value}
                onPress={() => target.onChange(id)}
              />
            ))}
            <Chip
              icon="folder-search-outline"
              label={t('filing.choose')}
              onPress={() => setChoosing(true)}
            />
          </Row>
        </FieldShell>
      </Section>
      <FileLinks fileId={file.id} />
      <FolderChooser
        visible={choosing}
        title={t('filing.choose')}
        isAllowed={takesFiling}
        onClose={() => setChoosing(false)}
        onChoose={id => target.onChange(id)}
      />
    </PageFrame>
  );
}
