import { MAX_SHIFT_TEMPLATES } from '@ecm/core/schedule';
import { describe, expect, it } from 'vitest';
import { ok, startServer } from '../../testing/vitest';

const WEEK = '2026-03-09';
const NEXT_WEEK = '2026-03-16';
const MONDAY = [1, 0, 0, 0, 0, 0, 0];

async function planner() {
  const server = await startServer();
  const { admin } = server;
  const call = async (path, weekStart) => (await ok(admin.post(path, { weekStart }))).items;
  return {
    ...server,
    template: (name, startTime, endTime, staffPerWeekday) =>
      ok(admin.post('/shift-templates', { name, startTime, endTime, staffPerWeekday })),
    generate: (weekStart = WEEK) => call('/shifts/generate', weekStart),
    publish: (weekStart = WEEK) => call('/shifts/publish', weekStart),
    async approve(client, start, end = start) {
      const { id } = await ok(client.post('/events', { type: 'vacation', start, end }));
      return ok(admin.patch(`/events/${id}`, { status: 'approved' }));
    },
  };
}
const staff = shifts => shifts.map(shift => shift.assigneeNames[0] ?? 'open');
const seenBy = async client =>
  (await ok(client.get('/events?from=2026-03-01&to=2026-03-31&type=shift'))).items;

describe('generating a week', () => {
  it('assigns active people only, and leaves the other slots open', async () => {
    const { admin, addUser, template, generate } = await planner();
    const left = await addUser('member');
    await ok(admin.patch(`/users/${left.userId}`, { status: 'deactivated' }));
    await ok(admin.post('/tokens', { name: 'Sync', roleId: 'member' }));
    const person = { email: 'new@office.example', displayName: 'New', roleId: 'member' };
    const invited = await ok(admin.post('/users', person));
    await template('Day', '8:00', '16:00', [3, 0, 0, 0, 0, 0, 0]);

    const shifts = await generate();
    expect(staff(shifts).sort()).toEqual(['Admin', 'open', 'open']);
    expect(shifts[0]).toMatchObject({ status: 'draft', start: '2026-03-09T07:00:00.000Z' });
    expect((await admin.delete(`/users/${invited.id}/invitation`)).status).toBe(204);
  });

  it('skips a shift that approved vacation touches, but not for a pending request', async () => {
    const { admin, template, generate, approve } = await planner();
    await template('Night', '22:00', '06:00', [1, 1, 1, 1, 0, 0, 0]);
    await approve(admin, '2026-03-10');
    await ok(admin.post('/events', { type: 'vacation', start: '2026-03-12', end: '2026-03-12' }));
    expect(staff(await generate())).toEqual(['open', 'open', 'Admin', 'Admin']);
  });

  it('gives no morning shift straight after a night shift, in either order of weeks', async () => {
    for (const weeks of [
      [WEEK, NEXT_WEEK],
      [NEXT_WEEK, WEEK],
    ]) {
      const { admin, template, generate, publish } = await planner();
      await template('Night', '22:00', '06:00', [0, 0, 0, 0, 0, 0, 1]);
      await template('Morning', '06:00', '14:00', MONDAY);
      await generate(weeks[0]);
      await publish(weeks[0]);
      await generate(weeks[1]);
      const border = staff(await seenBy(admin)).slice(1, 3);
      expect(border).toEqual(weeks[0] === WEEK ? ['Admin', 'open'] : ['open', 'Admin']);
    }
  });

  it('staffs a published shift that a vacation has reopened', async () => {
    const { admin, addUser, template, generate, publish, approve } = await planner();
    await addUser('member', 'Clerk');
    await template('Day', '08:00', '16:00', MONDAY);
    await generate();
    const [{ id }] = await publish();
    expect(staff((await approve(admin, WEEK)).reopenedShifts)).toEqual(['open']);
    expect(await generate()).toMatchObject([{ id, status: 'published', assigneeNames: ['Clerk'] }]);
  });

  it('replaces drafts, keeps published shifts and counts their hours', async () => {
    const { admin, addUser, template, generate, publish } = await planner();
    await addUser('member', 'Clerk');
    const { id } = await template('Day', '08:00', '16:00', MONDAY);
    await generate();
    expect(await generate()).toHaveLength(1);
    const [published] = await publish();

    await ok(admin.patch(`/shift-templates/${id}`, { staffPerWeekday: [1, 1, 0, 0, 0, 0, 0] }));
    const shifts = await generate();
    expect(shifts).toMatchObject([published, { status: 'draft', assigneeNames: ['Clerk'] }]);

    await ok(admin.delete(`/shift-templates/${id}`));
    await template('Day', '08:00', '16:00', MONDAY);
    expect(await generate()).toEqual([published]);
  });

  it('makes one plan when two requests race', async () => {
    const { admin, template, generate } = await planner();
    await template('Day', '08:00', '16:00', MONDAY);
    await Promise.all([generate(), generate()]);
    expect(await seenBy(admin)).toHaveLength(1);
  });

  it('hides drafts from members, who cannot plan', async () => {
    const { addUser, template, generate, publish } = await planner();
    const member = await addUser('member');
    await template('Day', '08:00', '16:00', [2, 0, 0, 0, 0, 0, 0]);
    const [{ id, title, start, end }] = await generate();
    expect(await seenBy(member)).toEqual([]);
    expect((await member.get(`/events/${id}`)).status).toBe(404);

    await publish();
    expect(await seenBy(member)).toHaveLength(2);
    const refused = [
      await member.patch(`/events/${id}`, { assigneeIds: [] }),
      await member.post('/events', { type: 'shift', title, start, end }),
      await member.post('/shifts/generate', { weekStart: WEEK }),
      await member.get('/shift-templates'),
    ];
    expect(refused.map(answer => answer.status)).toEqual([403, 403, 403, 403]);
  });

  it('refuses a week that starts on another day, and templates past the limit', async () => {
    const { admin, template } = await planner();
    const tuesday = await admin.post('/shifts/generate', { weekStart: '2026-03-10' });
    expect(tuesday.body.fields.weekStart.code).toBe('monday_expected');
    const add = () => template('Day', '08:00', '16:00', MONDAY);
    await Promise.all(Array.from({ length: MAX_SHIFT_TEMPLATES }, add));
    await expect(add()).rejects.toThrow('template_limit');
  });
});

describe('after planning', () => {
  it('reassigns a slot only to someone who is free', async () => {
    const { admin, addUser, template, generate, approve } = await planner();
    const clerk = await addUser('member', 'Clerk');
    await template('Late', '14:00', '22:00', MONDAY);
    await template('Evening', '18:00', '23:00', MONDAY);
    await template('Early', '06:00', '14:00', [0, 1, 1, 1, 0, 0, 0]);
    await approve(clerk, '2026-03-12');
    const [, evening, tuesday, wednesday, thursday] = await generate();
    const give = async (shift, { userId }) =>
      (await admin.patch(`/events/${shift.id}`, { assigneeIds: [userId] })).body;

    expect((await give(evening, admin)).code).toBe('shift_overlap');
    expect((await give(tuesday, admin)).code).toBe('shift_rest');
    expect((await give(thursday, clerk)).code).toBe('shift_on_vacation');
    expect((await give(wednesday, admin)).assigneeNames).toEqual(['Admin']);
  });

  it('reopens the shifts that a newly approved vacation touches, and says which', async () => {
    const { admin, template, generate, publish, approve } = await planner();
    await template('Day', '08:00', '16:00', [1, 1, 1, 0, 0, 0, 0]);
    await generate();
    const [, tuesday] = await publish();
    const { reopenedShifts } = await approve(admin, '2026-03-10');
    expect(reopenedShifts).toMatchObject([{ id: tuesday.id, assigneeIds: [] }]);
    expect(staff(await seenBy(admin))).toEqual(['Admin', 'open', 'Admin']);
  });

  it("opens a deactivated user's future shifts and keeps the past ones", async () => {
    const { admin, addUser, clock, template, generate, publish } = await planner();
    const clerk = await addUser('member', 'Clerk');
    await template('Day', '08:00', '16:00', [2, 0, 2, 0, 0, 0, 0]);
    await generate();
    await publish();
    clock.set('2026-03-10T08:00:00Z');
    await ok(admin.patch(`/users/${clerk.userId}`, { status: 'deactivated' }));
    const names = staff(await seenBy(admin));
    expect(names.slice(0, 2).sort()).toEqual(['Admin', 'Clerk']);
    expect(names.slice(2).sort()).toEqual(['Admin', 'open']);
  });
});
