import { canReadSet, canWriteSet, type Role } from '@ecm/core/accounts';
import { check, type Checked } from '@ecm/core/problems';
import {
  mergeDesigns,
  newRecordSetSchema,
  type FieldDraft,
  type NewRecordSet,
  type RecordSet,
  type SetTemplate,
} from '@ecm/core/records';
import { useT } from '@i18n';
import { isConflict } from '@services/api-error';
import {
  recordsApi,
  useChangeRecordSetMutation,
  useCreateRecordSetMutation,
} from '@store/api/records.api';
import { useState } from 'react';
import { useSchemaForm, type SchemaForm } from './useSchemaForm';

export type SetRight = 'none' | 'read' | 'write';

/** A field in the designer, with one option on each line. */
export type FieldInputs = Omit<FieldDraft, 'options'> & { options: string };

export interface DesignValues {
  name: string;
  category: string;
  fields: FieldInputs[];
  access: Array<{ roleId: string; right: SetRight }>;
}

export type DesignForm = SchemaForm<DesignValues, NewRecordSet>;

export const BLANK_FIELD: FieldInputs = {
  label: '',
  type: 'text',
  required: false,
  options: '',
  showInList: true,
};

/** A set with no id yet gets what each role has for all sets. */
const rightOf = (role: Role, recordSetId = ''): SetRight =>
  canWriteSet(role, recordSetId) ? 'write' : canReadSet(role, recordSetId) ? 'read' : 'none';

/** What the form starts with: a saved set, a template or one blank field. */
export function designValues(
  roles: Role[],
  start?: Partial<SetTemplate> & { id?: string },
): DesignValues {
  return {
    name: start?.name ?? '',
    category: start?.category ?? '',
    fields: start?.fields?.map(({ key, label, type, required, options, showInList }) => ({
      key,
      label,
      type,
      required,
      showInList,
      options: options.join('\n'),
    })) ?? [BLANK_FIELD],
    access: roles
      .filter(role => !role.isAdmin)
      .map(role => ({
        roleId: role.id,
        right: start?.administratorsOnly ? 'none' : rightOf(role, start?.id),
      })),
  };
}

const typedFields = (fields: FieldInputs[]): FieldDraft[] =>
  fields.map(field => ({
    ...field,
    options: field.type === 'select' ? field.options.split('\n').filter(line => line.trim()) : [],
  }));

function checkDesign({ fields, access, ...naming }: DesignValues): Checked<NewRecordSet> {
  const result = check(newRecordSetSchema, {
    ...naming,
    fields: typedFields(fields),
    access: access.map(({ roleId, right }) => ({
      roleId,
      canRead: right !== 'none',
      canWrite: right === 'write',
    })),
  });
  if (!result.faults) {
    return result;
  }
  // All the options of a field share one input.
  const faults = Object.entries(result.faults).map(([path, fault]) => [
    path.replace(/(\.options)\.\d+$/, '$1'),
    fault,
  ]);
  return { faults: Object.fromEntries(faults) };
}

/** The form of a new or saved set. After a conflict it takes in the other change and keeps the input. */
export function useDesignForm(
  roles: Role[],
  saved: RecordSet | undefined,
  onSaved: () => void,
): DesignForm {
  const t = useT();
  const [create] = useCreateRecordSetMutation();
  const [change] = useChangeRecordSetMutation();
  const [readAgain] = recordsApi.useLazyRecordSetQuery();
  const [base, setBase] = useState(saved);
  const [initial] = useState(() => designValues(roles, saved));

  function rebase(before: RecordSet, fresh: RecordSet): void {
    const { access, fields, ...naming } = form.getValues();
    const merged = mergeDesigns(before, { ...naming, fields: typedFields(fields) }, fresh);
    form.reset(
      { ...designValues(roles, merged), access },
      { keepDefaultValues: true, keepDirty: true },
    );
    setBase(fresh);
  }

  const form: DesignForm = useSchemaForm(checkDesign, initial, async design => {
    // Rights that were left alone are not sent, so they cannot undo a change in the role editor.
    const access = design.access.filter(
      (_, index) => form.getValues(`access.${index}.right`) !== initial.access[index]?.right,
    );
    try {
      await (
        base ? change({ ...design, access, id: base.id, version: base.version }) : create(design)
      ).unwrap();
    } catch (error) {
      if (base && isConflict(error)) {
        rebase(base, await readAgain(base.id).unwrap());
      }
      throw error;
    }
    onSaved();
  });
  return { ...form, failure: isConflict(form.error) ? t('designer.conflict') : form.failure };
}
