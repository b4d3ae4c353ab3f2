import { describe, expect, it } from 'vitest';
import { addRecordSet, INVOICE_FIELDS } from '../../testing/records';
import { uploaded } from '../../testing/upload';
import { ok, startServer } from '../../testing/vitest';

async function office(fields = INVOICE_FIELDS) {
  const { admin, addUser } = await startServer();
  const shared = await ok(admin.post('/folders', { name: 'Shared', readRoleIds: ['editor'] }));
  const closed = await ok(
    admin.post('/folders', { name: 'Closed', readRoleIds: [], writeRoleIds: [] }),
  );
  return {
    admin,
    editor: await addUser('editor'),
    set: await addRecordSet(admin, { fields }),
    bill: await uploaded(admin, shared.id, 'bill.txt'),
    secret: await uploaded(admin, closed.id, 'dismissal.txt'),
  };
}
const requiringDocument = INVOICE_FIELDS.map(field => ({
  ...field,
  required: field.key === 'document',
}));

describe('links between files and entries', () => {
  it('shows a link from both sides, however it was made', async () => {
    const { admin, set, bill } = await office();
    const attached = await set.add({ number: 'A' }, [bill.id, bill.id]);
    const inField = await set.add({ number: 'B', document: bill.id });
    const linked = await set.add({ number: 'C' });
    await ok(admin.put(`/items/${linked.id}/files/${bill.id}`));
    await ok(admin.put(`/items/${linked.id}/files/${bill.id}`));

    expect((await set.list()).items.map(item => item.fileIds)).toEqual([
      [bill.id],
      [bill.id],
      [bill.id],
    ]);
    expect((await set.list({ sort: 'document' })).items[0].values.document).toBe(bill.id);
    expect(attached.files).toMatchObject([{ name: 'bill.txt' }]);
    const { recordIds } = await ok(admin.get(`/files/${bill.id}`));
    expect(recordIds.sort()).toEqual([attached.id, inField.id, linked.id].sort());
    const { items } = await ok(admin.get(`/files/${bill.id}/items`));
    expect(items.map(item => item.title)).toEqual(['A', 'B', 'C']);

    await ok(admin.delete(`/items/${inField.id}/files/${bill.id}`));
    expect((await ok(admin.get(`/items/${inField.id}`))).values).toEqual({ number: 'B' });
  });

  it('reveals nothing of a closed file, and keeps its links through a save', async () => {
    const { admin, editor, set, bill, secret } = await office(requiringDocument);
    const inField = await set.add({ document: secret.id });
    const attached = await set.add({ document: bill.id }, [secret.id]);
    const seen = [
      await ok(editor.get(`${set.path}/items`)),
      await ok(editor.patch(`/items/${inField.id}`, { values: { document: null }, version: 1 })),
      await ok(editor.patch(`/items/${attached.id}`, { fileIds: [], version: 1 })),
    ];
    expect(JSON.stringify(seen)).not.toMatch(new RegExp(`${secret.id}|dismissal`));
    expect(seen[1].closedFields).toEqual(['document']);
    expect((await editor.get(`/files/${secret.id}/items`)).status).toBe(403);
    expect((await set.list({ search: 'dismissal' })).total).toBe(0);

    await ok(editor.delete(`/items/${attached.id}/files/${secret.id}`));
    expect((await ok(admin.get(`/files/${secret.id}/items`))).total).toBe(2);
  });

  it('refuses a closed file and a missing one alike', async () => {
    const { editor, set, secret } = await office();
    const tryFile = async id =>
      (await editor.post(`${set.path}/items`, { values: { number: '1' }, fileIds: [id] })).body;
    expect(await tryFile(secret.id)).toEqual(await tryFile('missing'));
    expect((await tryFile('missing')).fields.fileIds.code).toBe('file_not_linkable');
    expect((await set.list()).total).toBe(0);
  });

  it('reveals no entry of a closed set through a file', async () => {
    const { admin, editor, set, bill } = await office();
    await set.add({ number: '1' }, [bill.id]);
    await ok(
      admin.patch(set.path, { access: [{ roleId: 'editor', canRead: false, canWrite: false }] }),
    );
    expect((await ok(editor.get(`/files/${bill.id}`))).recordIds).toEqual([]);
    expect((await ok(editor.get(`/files/${bill.id}/items`))).items).toEqual([]);
  });

  it('keeps the files of a deleted entry, and hides the links of a removed field', async () => {
    const { admin, set, bill } = await office();
    await ok(admin.delete(`/items/${(await set.add({ number: '1' }, [bill.id])).id}`));
    const { id } = await set.add({ number: '2', document: bill.id });
    await ok(admin.patch(set.path, { fields: INVOICE_FIELDS.slice(0, -1) }));
    expect((await ok(admin.get(`/items/${id}`))).fileIds).toEqual([]);
    expect((await ok(admin.get(`/files/${bill.id}`))).recordIds).toEqual([]);
  });

  it('brings a link back with its file from the trash, and ends it with a purge', async () => {
    const { admin, set, bill } = await office();
    const { id } = await set.add({ number: '1', document: bill.id });
    const read = () => ok(admin.get(`/items/${id}`));
    await ok(admin.delete(`/files/${bill.id}`));
    expect(await read()).toMatchObject({ fileIds: [], closedFields: ['document'] });
    await ok(admin.post(`/trash/${bill.id}/restore`));
    expect((await read()).values.document).toBe(bill.id);
    await ok(admin.delete(`/files/${bill.id}`));
    await ok(admin.delete(`/trash/${bill.id}`));
    expect(await read()).toMatchObject({ fileIds: [], closedFields: [] });
  });

  it('does not empty a required field from the side of the file', async () => {
    const { admin, set, bill } = await office(requiringDocument);
    const { id } = await set.add({ document: bill.id });
    expect((await admin.delete(`/items/${id}/files/${bill.id}`)).body.code).toBe(
      'file_link_required',
    );
  });
});
