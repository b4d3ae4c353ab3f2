import { describe, expect, it } from 'vitest';
import { addRecordSet } from '../../testing/records';
import { ok, startServer } from '../../testing/vitest';
import { authorise } from '../sessions/actor';
import { hashSecret } from '../sessions/secrets';
import { recentItems } from './recent-items';

const itemCount = async admin => (await ok(admin.get('/store'))).itemCount;

describe('entries', () => {
  it('stores values in one form, and says who made and changed the entry', async () => {
    const { admin, addUser, clock } = await startServer();
    const editor = await addUser('editor', 'Clerk');
    const set = await addRecordSet(admin);
    const { id } = await set.add({ number: ' R-1 ', amount: 19.9, status: 'paid', note: 'Call' });
    clock.set('2026-03-03T09:00:00Z');
    await ok(editor.patch(`/items/${id}`, { values: { note: null }, version: 1 }));
    const item = await ok(admin.get(`/items/${id}`));
    expect(item.values).toEqual({ number: 'R-1', amount: '19.90', status: 'Paid' });
    expect(item).toMatchObject({
      version: 2,
      createdByName: 'Admin',
      createdAt: '2026-03-02T08:00:00.000Z',
      updatedByName: 'Clerk',
      updatedAt: '2026-03-03T09:00:00.000Z',
    });
  });

  it('names every bad field and stores nothing', async () => {
    const { admin } = await startServer();
    const set = await addRecordSet(admin);
    const values = { number: ' ', amount: '1.575', status: 'Lost', constructor: 'x' };
    const { status, body } = await admin.post(`${set.path}/items`, { values });
    expect(status).toBe(422);
    expect(Object.keys(body.fields).sort()).toEqual(['amount', 'constructor', 'number', 'status']);
    expect([await itemCount(admin), (await set.list()).total]).toEqual([0, 0]);
  });

  it.each(['America/Los_Angeles', 'Pacific/Auckland'])(
    'keeps a date saved in Berlin on the same day in %s',
    async timeZone => {
      const { admin } = await startServer();
      const { id } = await (await addRecordSet(admin)).add({ number: '1', date: '2026-02-01' });
      await ok(admin.patch('/store', { timeZone }));
      expect((await ok(admin.get(`/items/${id}`))).values.date).toBe('2026-02-01');
    },
  );

  it("refuses a save based on an old version, so a colleague's amount survives", async () => {
    const { admin } = await startServer();
    const { id, version } = await (await addRecordSet(admin)).add({ number: '1' });
    const save = values => admin.patch(`/items/${id}`, { values, version });
    await ok(save({ amount: '5.00' }));
    expect(await save({ note: 'Late' })).toMatchObject({
      status: 409,
      body: { code: 'stale_version' },
    });
    expect((await ok(admin.get(`/items/${id}`))).values).toEqual({ number: '1', amount: '5.00' });
  });

  it("keeps each option's total true through changes and deletions", async () => {
    const { admin } = await startServer();
    const set = await addRecordSet(admin);
    const [paid, deleted] = await Promise.all(
      [1, 2, 3].map(() => set.add({ number: '1', status: 'Open' })),
    );
    await ok(admin.patch(`/items/${paid.id}`, { values: { status: 'Paid' }, version: 1 }));
    await ok(admin.delete(`/items/${deleted.id}`));
    for (const status of ['Open', 'Paid']) {
      expect(await set.list({ 'filter[status]': status })).toMatchObject({ total: 1, items: [{}] });
    }
  });

  it('lets a member read but not write', async () => {
    const { admin, addUser } = await startServer();
    const member = await addUser('member');
    const set = await addRecordSet(admin);
    const { id } = await set.add({ number: '1' });
    await ok(member.get(`/items/${id}`));
    const tries = await Promise.all([
      member.post(`${set.path}/items`, { values: { number: '2' } }),
      member.patch(`/items/${id}`, { values: {}, version: 1 }),
      member.delete(`/items/${id}`),
    ]);
    expect(tries.map(answer => answer.status)).toEqual([403, 403, 403]);
  });

  it('holds the item limit across sets under concurrent requests, and frees a place on delete', async () => {
    const { admin, setLicence } = await startServer();
    await setLicence({ itemLimit: 5 });
    const sets = [await addRecordSet(admin), await addRecordSet(admin, { name: 'Other' })];
    const answers = await Promise.all(
      Array.from({ length: 80 }, (_, index) =>
        admin.post(`${sets[index % 2].path}/items`, { values: { number: 'x' } }),
      ),
    );
    const stored = answers.filter(answer => answer.status === 201);
    expect(stored).toHaveLength(5);
    expect(answers.filter(answer => answer.body.code === 'item_limit')).toHaveLength(75);
    expect(await itemCount(admin)).toBe(5);

    await ok(admin.delete(`/items/${stored[0].body.id}`));
    expect(await itemCount(admin)).toBe(4);
    await sets[0].add({ number: 'y' });
    expect((await sets[0].list()).total + (await sets[1].list()).total).toBe(5);
  });

  it('gives the latest entries of the readable sets only', async () => {
    const { admin, addUser, clock, context } = await startServer();
    const { token } = await addUser('member');
    const access = [{ roleId: 'member', canRead: false, canWrite: false }];
    const sets = [
      await addRecordSet(admin),
      await addRecordSet(admin),
      await addRecordSet(admin, { access }),
    ];
    for (let index = 0; index < 9; index++) {
      clock.advance(1000);
      await sets[index % 3].add({ number: `R-${index}` });
    }
    const db = context.database.read;
    const recent = await recentItems(
      db,
      await authorise(db, hashSecret(token), 'signedIn', clock.now()),
    );
    expect(recent.map(item => item.title)).toEqual(['R-7', 'R-6', 'R-4', 'R-3', 'R-1']);
  });
});

it('finds a date as it is shown or typed', async () => {
  const { admin } = await startServer();
  const set = await addRecordSet(admin);
  await set.add({ number: 'A', date: '2027-01-05' });
  await set.add({ number: 'B', date: '2027-05-01' });
  for (const search of ['5. Jan. 2027', 'Jan 5, 2027', '5 janv. 2027', '5.1.27', '05.01.2027']) {
    expect((await set.list({ search })).items).toMatchObject([{ values: { number: 'A' } }]);
  }
});
