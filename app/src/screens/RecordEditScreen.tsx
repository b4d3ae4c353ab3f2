import { PageFrame } from '@components';
import { useEntry } from '@hooks/useEntry';
import { useLastLoaded } from '@hooks/useLastLoaded';
import { useT } from '@i18n';
import type { ScreenProps } from '@navigation/types';
import { EntryForm } from '@screens/parts/records/EntryForm';

export function RecordEditScreen({ route, navigation }: ScreenProps<'RecordEdit'>) {
  const title = useT()('entry.edit');
  const query = useEntry(route.params.itemId);
  const item = useLastLoaded(query.data?.[0]);
  const set = useLastLoaded(query.data?.[1]);
  return item && set ? (
    <EntryForm
      title={title}
      set={set}
      item={item}
      onSaved={() => navigation.popTo('RecordDetail', route.params)}
    />
  ) : (
    <PageFrame title={title} query={query} />
  );
}
