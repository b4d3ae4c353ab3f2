import type { FileItem } from '@ecm/core/files';
import type { Checked } from '@ecm/core/problems';
import {
  attachmentsOf,
  changedValues,
  draftOf,
  mergeLists,
  type Draft,
  type ItemDetail,
  type NewItem,
  type RecordSet,
  type Typed,
} from '@ecm/core/records';
import { useLanguage, useT } from '@i18n';
import { isConflict } from '@services/api-error';
import { recordsApi, useChangeItemMutation, useCreateItemMutation } from '@store/api/records.api';
import { useState } from 'react';
import { useSchemaForm } from './useSchemaForm';

/** The form's name for the attached files. No field key starts like this. */
export const ATTACHMENTS = '_attachments';

export type EntryValues = Record<string, Typed | string[]>;

/** The form of a new or saved entry. After a conflict it takes in the other change and keeps the input. */
export function useEntryForm(
  { id: recordSetId, fields }: RecordSet,
  item: ItemDetail | undefined,
  onSaved: (saved: ItemDetail) => void,
) {
  const t = useT();
  const language = useLanguage();
  const [create] = useCreateItemMutation();
  const [change] = useChangeItemMutation();
  const [readAgain] = recordsApi.useLazyItemQuery();
  const [opened] = useState(item);
  const [base, setBase] = useState(item);
  const [picked, setPicked] = useState<FileItem[]>([]);

  const attachedTo = (entry?: ItemDetail) =>
    entry ? attachmentsOf(fields, entry).map(file => file.id) : [];

  function check(typed: EntryValues): Checked<NewItem> {
    const values = changedValues(fields, typed as Draft, base, language);
    const attached = typed[ATTACHMENTS] as string[];
    const fileIds = attached.join() === attachedTo(base).join() ? undefined : attached;
    return values.faults ? values : { value: { values: values.value, fileIds } };
  }

  function rebase(fresh: ItemDetail) {
    const before = draftOf(fields, base, language);
    for (const [key, theirs] of Object.entries(draftOf(fields, fresh, language))) {
      if (form.getValues(key) === before[key]) {
        form.setValue(key, theirs);
      }
    }
    const mine = form.getValues(ATTACHMENTS) as string[];
    form.setValue(ATTACHMENTS, mergeLists(attachedTo(base), mine, attachedTo(fresh)));
    setBase(fresh);
  }

  async function save(input: NewItem) {
    try {
      const saving = base
        ? change({ id: base.id, version: base.version, ...input })
        : create({ recordSetId, ...input });
      onSaved(await saving.unwrap());
    } catch (error) {
      if (base && isConflict(error)) {
        rebase(await readAgain(base.id).unwrap());
      }
      throw error;
    }
  }

  const initial: EntryValues = {
    ...draftOf(fields, item, language),
    [ATTACHMENTS]: attachedTo(item),
  };
  const form = useSchemaForm(check, initial, save);
  const failure =
    base && isConflict(form.error)
      ? t('entry.conflict', { name: base.updatedByName })
      : form.failure;

  return {
    form: { ...form, failure },
    base,
    /** Whether someone else has changed the field since the form was opened. */
    changedMeanwhile: (key: string) => base?.values[key] !== opened?.values[key],
    files: [...picked, ...(base?.files ?? []), ...(opened?.files ?? [])],
    remember: (file: FileItem) => setPicked(known => [file, ...known]),
  };
}

export type EntryFormState = ReturnType<typeof useEntryForm>;
