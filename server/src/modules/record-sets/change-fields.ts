import { Problem } from '@ecm/core/problems';
import { redesign, sortKeyOf, type FieldDraft, type NumberedField } from '@ecm/core/records';
import type { Db } from '../../db/database';
import { readOption, forgetUnusedOptions, hasKeys } from '../items/item-keys';
import { hasFieldLinks, hideFieldLinks } from '../links/links.repository';
import { fieldIdOf, itemRange, type StoredSet } from './record-sets.repository';

const hasValues = (trx: Db, set: StoredSet, field: NumberedField): Promise<boolean> =>
  field.type === 'fileLink'
    ? hasFieldLinks(trx, set, field.key)
    : hasKeys(trx, fieldIdOf(set, field));

async function retiredInUse(trx: Db, set: StoredSet, field: NumberedField): Promise<string[]> {
  const inUse = [];
  for (const option of field.retiredOptions) {
    const key = sortKeyOf('select', option);
    if ((await readOption(trx, { fieldId: fieldIdOf(set, field), key })).count > 0) {
      inUse.push(option);
    }
  }
  return inUse;
}

/** The set with the fields of `drafts`. No entry is rewritten, so a big set changes at once. */
export async function changeFields(
  trx: Db,
  set: StoredSet,
  drafts: FieldDraft[],
): Promise<StoredSet> {
  const changed = { ...set, ...redesign(set, drafts) };
  for (const old of set.fields) {
    const field = changed.fields.find(other => other.key === old.key);
    if (field) {
      if (field.type !== old.type && (await hasValues(trx, set, old))) {
        throw Problem.at(`fields.${field.order}.type`, 'field_type_fixed');
      }
      field.retiredOptions = await retiredInUse(trx, set, field);
    } else if (old.type === 'fileLink') {
      await hideFieldLinks(trx, set, old.key);
    } else if (await hasValues(trx, set, old)) {
      changed.searchStaleAfter = itemRange(set).after;
    }
  }
  await forgetUnusedOptions(trx);
  return changed;
}
