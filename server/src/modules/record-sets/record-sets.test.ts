import { describe, expect, it } from 'vitest';
import { addRecordSet, INVOICE_FIELDS } from '../../testing/records';
import { ok, startServer } from '../../testing/vitest';

const without = key => INVOICE_FIELDS.filter(field => field.key !== key);
const withChange = (key, change) =>
  INVOICE_FIELDS.map(field => (field.key === key ? { ...field, ...change } : field));

describe('record sets', () => {
  it('starts with none, and lists them by category and name', async () => {
    const { admin } = await startServer();
    expect(await ok(admin.get('/record-sets'))).toEqual({ items: [], total: 0 });
    for (const [category, name] of [
      ['Sales', 'Zones'],
      ['Sales', 'Ärzte'],
      ['Accounting', 'Taxes'],
    ]) {
      await addRecordSet(admin, { category, name });
    }
    const { items } = await ok(admin.get('/record-sets'));
    expect(items.map(set => set.name)).toEqual(['Taxes', 'Ärzte', 'Zones']);
  });

  it('renames a set and reorders its fields, and refuses a stale design', async () => {
    const { admin } = await startServer();
    const { path, fields, version } = await addRecordSet(admin);
    const changed = await ok(
      admin.patch(path, { name: 'Bills', fields: fields.toReversed(), version }),
    );
    expect(changed.name).toBe('Bills');
    expect(changed.fields[0]).toMatchObject({ key: 'document', order: 0 });
    expect((await admin.patch(path, { name: 'Late', version })).body.code).toBe('stale_version');
  });

  it('deletes a set only when it is empty, and its lines in the roles with it', async () => {
    const { admin } = await startServer();
    const access = [{ roleId: 'member', canRead: true, canWrite: true }];
    const set = await addRecordSet(admin, { access });
    const { id } = await set.add({ number: '1' });
    expect((await admin.delete(set.path)).body.code).toBe('record_set_not_empty');
    await ok(admin.delete(`/items/${id}`));
    await ok(admin.delete(set.path));
    expect(JSON.stringify(await ok(admin.get('/roles')))).not.toContain(set.id);
  });

  it('closes a set to the roles that the design shuts out', async () => {
    const { admin, addUser } = await startServer();
    const member = await addUser('member');
    const access = [{ roleId: 'member', canRead: false, canWrite: false }];
    const set = await addRecordSet(admin, { access });
    const { id } = await set.add({ number: '1' });
    expect((await ok(member.get('/record-sets'))).items).toEqual([]);
    for (const path of [set.path, `${set.path}/items`, `/items/${id}`]) {
      expect((await member.get(path)).status).toBe(403);
    }
    await ok(admin.patch(set.path, { access: [{ ...access[0], canWrite: true }] }));
    await ok(member.delete(`/items/${id}`));
  });

  it('stores no set whose rights cannot be set', async () => {
    const { admin } = await startServer();
    const access = [{ roleId: 'gone', canRead: false, canWrite: false }];
    expect((await admin.post('/record-sets', { name: 'Staff', access })).status).toBe(422);
    expect((await ok(admin.get('/record-sets'))).total).toBe(0);
  });
});

describe('changing fields', () => {
  it('keeps the values of a removed field through later edits, and shows and finds them nowhere', async () => {
    const { admin, context } = await startServer();
    const set = await addRecordSet(admin);
    const [{ id }] = await Promise.all(
      Array.from({ length: 520 }, (_, index) => set.add({ number: `R-${index}`, note: 'Secret' })),
    );
    expect((await set.list({ search: 'secret' })).total).toBe(520);

    await ok(admin.patch(set.path, { fields: without('note') }));
    expect((await set.list({ search: 'secret' })).total).toBe(0);
    expect((await set.list({ search: 'ec' })).total).toBe(0);
    expect((await admin.get(`${set.path}/items?sort=note`)).status).toBe(422);
    const edited = await ok(admin.patch(`/items/${id}`, { values: { number: 'New' }, version: 1 }));
    expect(edited.values).toEqual({ number: 'New' });

    const row = context.database.read.selectFrom('items').select('data').where('id', '=', id);
    expect((await row.executeTakeFirstOrThrow()).data).toContain('Secret');
  });

  it('does not reuse the key of a removed field', async () => {
    const { admin } = await startServer();
    const set = await addRecordSet(admin);
    await set.add({ number: '1', note: 'Secret' });
    await ok(admin.patch(set.path, { fields: without('note') }));
    expect((await admin.patch(set.path, { fields: INVOICE_FIELDS })).body.code).toBe(
      'field_key_taken',
    );
    const fields = [...without('note'), { label: 'Note', type: 'text' }];
    expect((await ok(admin.patch(set.path, { fields }))).fields.at(-1).key).toBe('note_2');
    expect((await set.list()).items[0].values).toEqual({ number: '1' });
  });

  it('keeps a removed option on old entries, marked retired, and they can still be saved', async () => {
    const { admin } = await startServer();
    const set = await addRecordSet(admin);
    const paid = await set.add({ number: '1', status: 'Paid' });
    const disputed = await set.add({ number: '2', status: 'Disputed' });
    const { fields } = await ok(
      admin.patch(set.path, { fields: withChange('status', { options: ['Paid'] }) }),
    );
    expect(fields[2]).toMatchObject({ options: ['Paid'], retiredOptions: ['Disputed'] });

    expect((await ok(admin.get(`/items/${paid.id}`))).values.status).toBe('Paid');
    const values = { ...disputed.values, note: 'Called' };
    await ok(admin.patch(`/items/${disputed.id}`, { values, version: 1 }));
    expect((await set.list({ 'filter[status]': 'Disputed' })).items).toMatchObject([{ values }]);
    const refused = await admin.patch(`/items/${paid.id}`, {
      values: { status: 'Disputed' },
      version: 1,
    });
    expect(refused.body.fields.status.code).toBe('not_an_option');
  });

  it('refuses to change text to number while values exist, and loses nothing', async () => {
    const { admin } = await startServer();
    const set = await addRecordSet(admin);
    for (const note of ['12', '$5.00', 'n/a']) {
      await set.add({ number: '1', note });
    }
    const refused = await admin.patch(set.path, { fields: withChange('note', { type: 'number' }) });
    expect(refused).toMatchObject({ status: 409, body: { fields: { 'fields.4.type': {} } } });
    expect((await set.list()).items.map(item => item.values.note)).toEqual(['n/a', '$5.00', '12']);
    await ok(admin.patch(set.path, { fields: withChange('date', { type: 'number' }) }));
  });
});
