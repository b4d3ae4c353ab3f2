import { randomUUID } from 'node:crypto';
import { found, Problem } from '@ecm/core/problems';
import {
  MAX_SHIFT_TEMPLATES,
  type NewShiftTemplate,
  type ShiftTemplate,
  type ShiftTemplateChange,
} from '@ecm/core/schedule';
import type { Db } from '../../db/database';
import type { ShiftTemplateRow } from '../../db/tables/schedule';

const toRow = (template: ShiftTemplate): ShiftTemplateRow => ({
  ...template,
  staffPerWeekday: JSON.stringify(template.staffPerWeekday),
});

export async function listTemplates(db: Db): Promise<ShiftTemplate[]> {
  const rows = await db
    .selectFrom('shiftTemplates')
    .selectAll()
    .orderBy('startTime')
    .orderBy('name')
    .orderBy('id')
    .execute();
  return rows.map(row => ({
    ...row,
    staffPerWeekday: JSON.parse(row.staffPerWeekday) as number[],
  }));
}

export async function createTemplate(trx: Db, input: NewShiftTemplate): Promise<ShiftTemplate> {
  if ((await listTemplates(trx)).length >= MAX_SHIFT_TEMPLATES) {
    throw new Problem('template_limit', { limit: MAX_SHIFT_TEMPLATES });
  }
  const template = { id: randomUUID(), ...input };
  await trx.insertInto('shiftTemplates').values(toRow(template)).execute();
  return template;
}

export async function changeTemplate(
  trx: Db,
  id: string,
  change: ShiftTemplateChange,
): Promise<ShiftTemplate> {
  const template = { ...found((await listTemplates(trx)).find(each => each.id === id)), ...change };
  await trx.updateTable('shiftTemplates').set(toRow(template)).where('id', '=', id).execute();
  return template;
}

/** The shifts that were generated from it stay. */
export async function deleteTemplate(trx: Db, id: string): Promise<void> {
  const deleting = trx.deleteFrom('shiftTemplates').where('id', '=', id).returning('id');
  found(await deleting.executeTakeFirst());
}
