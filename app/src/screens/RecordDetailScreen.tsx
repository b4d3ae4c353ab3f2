import {
  Banner,
  Button,
  Note,
  PageFrame,
  Row,
  Section,
  Text,
  Tray,
  useDialogs,
  useToast,
  ValueRow,
} from '@components';
import { FileRow } from '@components/files/FileRow';
import { useValueText } from '@components/records/valueText';
import type { FileItem } from '@ecm/core/files';
import { attachmentsOf, entryTitle, type ItemDetail, type RecordSet } from '@ecm/core/records';
import { useEntry } from '@hooks/useEntry';
import { useMayWriteSet } from '@hooks/useMayWriteSet';
import { useOffline } from '@hooks/useOffline';
import { useFormat, useLanguage, useT } from '@i18n';
import type { ScreenProps } from '@navigation/types';
import { useNavigation } from '@react-navigation/native';
import { useDeleteItemMutation } from '@store/api/records.api';

const FIGURE_TYPES = ['money', 'number', 'date'];

function Entry({ item, set }: { item: ItemDetail; set: RecordSet }) {
  const t = useT();
  const format = useFormat();
  const textOf = useValueText();
  const navigation = useNavigation();
  const title = entryTitle(set.fields, item.values, useLanguage()) || t('entry.untitled');
  const attachments = attachmentsOf(set.fields, item);
  const figures = set.fields
    .filter(field => field.showInList && FIGURE_TYPES.includes(field.type))
    .map(field => ({ label: field.label, value: textOf(field, item.values[field.key]) }))
    .filter(figure => figure.value)
    .slice(0, 2);
  const fileRow = (file: FileItem) => (
    <FileRow
      key={file.id}
      file={file}
      onPress={() => navigation.navigate('FileDetail', { fileId: file.id })}
    />
  );
  const signed = (name: string, at: string) =>
    t('entry.signed', { name, time: format.dateTime(at) });

  return (
    <>
      <Banner title={title} tag={set.name} figures={figures.length > 0 ? figures : undefined} />
      <Section caption={t('entry.details')}>
        {set.fields.map(field => {
          const value = item.values[field.key];
          const file = field.type === 'fileLink' && item.files.find(({ id }) => id === value);
          const text = item.closedFields.includes(field.key)
            ? t('entry.closedFile')
            : textOf(field, value);
          return (
            <ValueRow key={field.key} label={field.label} value={text}>
              {file ? <Tray>{fileRow(file)}</Tray> : undefined}
            </ValueRow>
          );
        })}
      </Section>
      <Section caption={t('entry.attachments')}>
        {attachments.length > 0 ? (
          <Tray>{attachments.map(fileRow)}</Tray>
        ) : (
          <Text color="quiet">{t('entry.noAttachments')}</Text>
        )}
      </Section>
      <Section caption={t('entry.history')}>
        <ValueRow label={t('entry.created')} value={signed(item.createdByName, item.createdAt)} />
        <ValueRow label={t('entry.changed')} value={signed(item.updatedByName, item.updatedAt)} />
      </Section>
    </>
  );
}

function EntryActions({ item }: { item: ItemDetail }) {
  const t = useT();
  const toast = useToast();
  const dialogs = useDialogs();
  const offline = useOffline();
  const navigation = useNavigation();
  const [remove] = useDeleteItemMutation();

  async function confirmDelete() {
    const deleted = await dialogs.confirm({
      title: t('entry.deleteTitle'),
      consequences: [t('entry.deleteIsFinal'), t('entry.deleteKeepsFiles')],
      confirmLabel: t('common.delete'),
      icon: 'delete-outline',
      danger: true,
      action: () => remove(item.id).unwrap(),
    });
    if (deleted) {
      toast.show(t('entry.deleted'));
      navigation.goBack();
    }
  }

  return (
    <>
      {offline && <Note icon="cloud-off-outline" text={t('common.needsConnection')} />}
      <Row wrap>
        <Button
          grow
          variant="dangerOutline"
          label={t('common.delete')}
          disabled={offline}
          onPress={confirmDelete}
        />
        <Button
          grow={3}
          variant="gold"
          icon="pencil-outline"
          label={t('common.edit')}
          disabled={offline}
          onPress={() => navigation.navigate('RecordEdit', { itemId: item.id })}
        />
      </Row>
    </>
  );
}

export function RecordDetailScreen({ route }: ScreenProps<'RecordDetail'>) {
  const t = useT();
  const mayWrite = useMayWriteSet();
  const query = useEntry(route.params.itemId);
  const [item, set] = query.data ?? [];
  return (
    <PageFrame
      title={t('entry.title')}
      query={query}
      footer={item && mayWrite(item.recordSetId) && <EntryActions item={item} />}
    >
      {item && set && <Entry item={item} set={set} />}
    </PageFrame>
  );
}
