import { IconButton, ItemRow, QueryView, Section, Text, Tray, Button, useToast } from '@components';
import type { ItemSummary } from '@ecm/core/records';
import { useMayWriteSet } from '@hooks/useMayWriteSet';
import { useOffline } from '@hooks/useOffline';
import { useT } from '@i18n';
import { useNavigation } from '@react-navigation/native';
import {
  useItemsOfFileQuery,
  useLinkFileMutation,
  useRecordSetsQuery,
  useUnlinkFileMutation,
} from '@store/api/records.api';
import { useState } from 'react';
import { EntryChooser } from './EntryChooser';

export interface FileLinksProps {
  fileId: string;
}

/** The entries that a file is linked to, with ways to add and remove a link. */
export function FileLinks({ fileId }: FileLinksProps) {
  const t = useT();
  const toast = useToast();
  const offline = useOffline();
  const navigation = useNavigation();
  const mayWrite = useMayWriteSet();
  const query = useItemsOfFileQuery(fileId, { refetchOnMountOrArgChange: true });
  const writableSets = useRecordSetsQuery().data?.filter(set => mayWrite(set.id)) ?? [];
  const [link] = useLinkFileMutation();
  const [unlink] = useUnlinkFileMutation();
  const [isChoosing, setChoosing] = useState(false);
  const linked = query.currentData;

  function rowOf({ id: itemId, recordSetId, recordSetName, title }: ItemSummary) {
    const name = title || t('entry.untitled');
    const remove = () => toast.attempt(unlink({ itemId, fileId }).unwrap(), t('links.removed'));
    return (
      <ItemRow
        key={itemId}
        icon="table"
        title={name}
        meta={recordSetName}
        onPress={() => navigation.navigate('RecordDetail', { itemId })}
        trailing={
          mayWrite(recordSetId) && (
            <IconButton
              icon="link-off"
              label={t('links.remove', { name })}
              disabled={offline}
              onPress={remove}
            />
          )
        }
      />
    );
  }

  return (
    <Section caption={t('links.title')}>
      <QueryView query={{ ...query, data: linked }}>
        {linked?.length ? (
          <Tray>{linked.map(rowOf)}</Tray>
        ) : (
          <Text color="quiet">{t('links.none')}</Text>
        )}
      </QueryView>
      {writableSets.length > 0 && (
        <Button
          variant="outline"
          icon="link-plus"
          label={t('links.add')}
          disabled={offline}
          onPress={() => setChoosing(true)}
        />
      )}
      <EntryChooser
        visible={isChoosing}
        sets={writableSets}
        onChoose={itemId => link({ itemId, fileId }).unwrap()}
        onClose={() => setChoosing(false)}
      />
    </Section>
  );
}
