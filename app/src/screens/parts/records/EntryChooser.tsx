import {
  ItemRow,
  Note,
  Pager,
  QueryView,
  SearchBox,
  SelectField,
  Sheet,
  Text,
  Tray,
} from '@components';
import { useValueText } from '@components/records/valueText';
import { entryTitle, type RecordItem, type RecordSet } from '@ecm/core/records';
import { useResultList } from '@hooks/useResultList';
import { errorText, useLanguage, useT } from '@i18n';
import { useState } from 'react';

export interface EntryChooserProps {
  visible: boolean;
  sets: RecordSet[];
  /** The sheet closes once this has succeeded. */
  onChoose: (itemId: string) => Promise<unknown>;
  onClose: () => void;
}

function Entries({
  set,
  onChoose,
  onClose,
}: { set: RecordSet } & Pick<EntryChooserProps, 'onChoose' | 'onClose'>) {
  const t = useT();
  const language = useLanguage();
  const textOf = useValueText();
  const { query, columns, search, page, setPage } = useResultList(set);
  const [failure, setFailure] = useState<unknown>();
  const { items = [], total = 0 } = query.data ?? {};

  function rowOf({ id, values }: RecordItem) {
    const title = entryTitle(set.fields, values, language);
    const others = columns
      .map(field => textOf(field, values[field.key]))
      .filter(text => text && text !== title);
    return (
      <ItemRow
        key={id}
        title={title || t('entry.untitled')}
        meta={others.join(' · ')}
        onPress={() => onChoose(id).then(onClose, setFailure)}
      />
    );
  }

  return (
    <>
      <SearchBox label={t('results.search')} {...search} />
      {failure !== undefined && <Note tone="danger" text={errorText(failure)} />}
      <QueryView query={query}>
        {items.length > 0 ? (
          <Tray>{items.map(rowOf)}</Tray>
        ) : (
          <Text color="quiet">{t('common.noMatches')}</Text>
        )}
        <Pager page={page} total={total} onChange={setPage} />
      </QueryView>
    </>
  );
}

export function EntryChooser({ visible, sets, ...outcome }: EntryChooserProps) {
  const t = useT();
  const [chosenId, setChosenId] = useState('');
  const set = sets.find(({ id }) => id === chosenId) ?? sets[0];
  return (
    <Sheet visible={visible} title={t('links.add')} onClose={outcome.onClose}>
      <SelectField
        label={t('designer.set')}
        options={sets.map(({ id, name }) => ({ value: id, label: name }))}
        value={set?.id ?? ''}
        onChange={setChosenId}
      />
      {set && <Entries key={set.id} set={set} {...outcome} />}
    </Sheet>
  );
}
