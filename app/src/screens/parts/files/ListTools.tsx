import { Column, IconButton, Row, Text, useDialogs } from '@components';
import { countsText } from '@components/files/countsText';
import { useFileView } from '@hooks/useFileView';
import type { FolderEntries } from '@hooks/useFolderEntries';
import { useT } from '@i18n';
import type { FileOrder } from '@store/slices/file-view.slice';
import { space } from '@theme';
import { StyleSheet } from 'react-native';

export interface ListToolsProps {
  listing: FolderEntries;
  onSelect: () => void;
}

const ORDERS: FileOrder[] = [
  'name',
  '-name',
  '-uploadedAt',
  'uploadedAt',
  '-sizeBytes',
  'sizeBytes',
  'mimeType',
];

/** The count and order of a list, with the buttons that change how it shows. */
export function ListTools({ listing, onSelect }: ListToolsProps) {
  const t = useT();
  const dialogs = useDialogs();
  const { sort, isGrid, change } = useFileView();

  async function chooseOrder(): Promise<void> {
    const options = ORDERS.map(value => ({ value, label: t(`fileOrder.${value}`) }));
    const chosen = await dialogs.choose({
      title: t('files.sort'),
      icon: 'sort',
      selected: sort,
      options,
    });
    change({ sort: chosen ?? sort });
  }

  return (
    <Row gap="none" style={styles.tools}>
      <Column grow gap="none">
        <Text variant="strong" aria-live="polite">
          {countsText(t, listing)}
        </Text>
        <Text variant="meta">{t(`fileOrder.${sort}`)}</Text>
      </Column>
      <IconButton icon="sort" label={t('files.sort')} onPress={chooseOrder} />
      <IconButton
        icon={isGrid ? 'view-list-outline' : 'view-grid-outline'}
        label={t(isGrid ? 'files.showList' : 'files.showGrid')}
        onPress={() => change({ isGrid: !isGrid })}
      />
      <IconButton
        icon="checkbox-multiple-marked-outline"
        label={t('files.select')}
        onPress={onSelect}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ tools: { marginVertical: -space.sm, paddingLeft: space.xs } });
