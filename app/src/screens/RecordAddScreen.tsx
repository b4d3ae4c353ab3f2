import { PageFrame } from '@components';
import { useLastLoaded } from '@hooks/useLastLoaded';
import { useRecordSet } from '@hooks/useRecordSet';
import { useT } from '@i18n';
import type { ScreenProps } from '@navigation/types';
import { EntryForm } from '@screens/parts/records/EntryForm';

export function RecordAddScreen({ route, navigation }: ScreenProps<'RecordAdd'>) {
  const title = useT()('entry.add');
  const query = useRecordSet(route.params.recordSetId);
  const set = useLastLoaded(query.data);
  return set ? (
    <EntryForm
      title={title}
      set={set}
      onSaved={({ id }) => navigation.replace('RecordDetail', { itemId: id })}
    />
  ) : (
    <PageFrame title={title} query={query} />
  );
}
