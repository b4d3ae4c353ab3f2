import { ItemRow, ListFrame } from '@components';
import { useOffline } from '@hooks/useOffline';
import { useT } from '@i18n';
import type { ScreenProps } from '@navigation/types';
import { useRecordSetsQuery } from '@store/api/records.api';

export function DesignerScreen({ navigation }: ScreenProps<'Designer'>) {
  const t = useT();
  const offline = useOffline();
  const query = useRecordSetsQuery();
  const create = () => navigation.navigate('RecordSetEdit');

  return (
    <ListFrame
      title={t('menu.designer')}
      query={query}
      items={query.data}
      keyOf={set => set.id}
      renderItem={({ id, name, category, fields, itemCount }) => (
        <ItemRow
          icon="table"
          title={name}
          meta={[
            t('designer.fieldCount', { count: fields.length }),
            t('results.count', { count: itemCount }),
          ].join(' · ')}
          tag={category ? { label: category } : undefined}
          onPress={() => navigation.navigate('RecordSetEdit', { recordSetId: id })}
        />
      )}
      empty={{
        icon: 'table-plus',
        title: t('menu.noRecordSets'),
        hint: t('designer.emptyHint'),
        action: { label: t('common.create'), onPress: create },
      }}
      add={
        query.data?.length
          ? { label: t('designer.new'), onPress: create, disabled: offline }
          : undefined
      }
    />
  );
}
