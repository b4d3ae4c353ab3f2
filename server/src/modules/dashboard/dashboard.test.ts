import { itemUsage } from '@ecm/core/dashboard';
import { describe, expect, it } from 'vitest';
import { addRecordSet } from '../../testing/records';
import { ok, startServer, uploaded } from '../../testing/vitest';

describe('the dashboard', () => {
  it('counts and lists only what the role may read', async () => {
    const { admin, addUser } = await startServer();
    const member = await addUser('member');
    const open = await addRecordSet(admin);
    const access = [{ roleId: 'member', canRead: false, canWrite: false }];
    const closed = await addRecordSet(admin, { name: 'Salaries', access });
    await open.add({ number: 'Open' });
    await closed.add({ number: 'Secret' });
    const folder = await ok(
      admin.post('/folders', { name: 'Personnel', readRoleIds: [], writeRoleIds: [] }),
    );
    await uploaded(admin, folder.id, 'pay.txt');
    await uploaded(member, 'inbox', 'note.txt');
    await ok(admin.post('/events', { title: 'Private', start: '2026-03-03', end: '2026-03-03' }));
    await ok(member.post('/events', { type: 'vacation', start: '2026-04-01', end: '2026-04-02' }));

    const seen = await ok(member.get('/dashboard'));
    expect(seen).toMatchObject({
      counts: { recordSets: 1, items: 1, files: 1 },
      recentItems: [{ title: 'Open' }],
      administration: null,
    });
    expect(JSON.stringify(seen)).not.toMatch(/Secret|Salaries|Private/);

    expect(await ok(admin.get('/dashboard'))).toMatchObject({
      counts: { recordSets: 2, items: 2, files: 2 },
      events: [{ title: 'Private' }],
      administration: {
        inboxCount: 1,
        pendingVacations: { total: 1 },
        store: { itemCount: 2, userCount: 2 },
      },
    });
  });

  it("shows the caller's own clock", async () => {
    const { admin, addUser, clock } = await startServer();
    const member = await addUser('member');
    await ok(member.post('/time/clock-in'));
    clock.advance(90 * 60_000);
    expect((await ok(member.get('/dashboard'))).clock.todayMinutes).toBe(90);
    expect((await ok(admin.get('/dashboard'))).clock.openEntry).toBeNull();
  });

  it.each([
    [8999, 'ample'],
    [9000, 'nearlyFull'],
    [10_000, 'full'],
  ])('calls %d of 10,000 entries %s', (itemCount, usage) => {
    expect(itemUsage({ itemCount, licenceLimits: { stores: 1, users: 5, items: 10_000 } })).toBe(
      usage,
    );
  });
});
