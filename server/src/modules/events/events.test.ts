import { describe, expect, it } from 'vitest';
import { createClient, ok, startServer } from '../../testing/vitest';
import { authorise } from '../sessions/actor';
import { hashSecret } from '../sessions/secrets';
import { pendingVacations, upcomingEvents } from './event-views';

const meeting = { title: 'Audit', start: '2026-03-03T09:00:00Z', end: '2026-03-03T10:00:00Z' };
const vacation = { type: 'vacation', start: '2026-03-09', end: '2026-03-10', note: 'Operation' };
const march = async client => (await ok(client.get('/events?from=2026-03-01&to=2026-03-31'))).items;
const faultAt = ({ body }, field) => body.fields?.[field]?.code;

describe('appointments', () => {
  it('are seen by their owner and assignees, and changed by the owner alone', async () => {
    const { admin, addUser } = await startServer();
    const [owner, guest] = [await addUser('member'), await addUser('member', 'Guest')];
    const { id } = await ok(owner.post('/events', { ...meeting, assigneeIds: [guest.userId] }));

    expect(await march(guest)).toMatchObject([{ id, assigneeNames: ['Guest'], allDay: false }]);
    expect(await march(admin)).toEqual([]);
    expect((await admin.get(`/events/${id}`)).status).toBe(404);
    expect((await guest.patch(`/events/${id}`, { title: 'Mine' })).status).toBe(403);
    expect((await guest.delete(`/events/${id}`)).status).toBe(403);

    await ok(owner.patch(`/events/${id}`, { title: ' Tax  audit ', assigneeIds: [] }));
    expect(await march(guest)).toEqual([]);
    expect(await march(owner)).toMatchObject([{ title: 'Tax audit' }]);
    await ok(owner.delete(`/events/${id}`));
    expect(await march(owner)).toEqual([]);
  });

  it.each([
    [{ title: ' ' }, 'title', 'required'],
    [{ end: meeting.start }, 'end', 'end_not_after_start'],
    [{ end: '2028-03-03T10:00:00Z' }, 'end', 'span_too_long'],
    [{ end: '2026-03-04' }, 'end', 'instant_expected'],
    [{ allDay: true }, 'start', 'day_expected'],
    [{ assigneeIds: ['nobody'] }, 'assigneeIds', 'assignee_not_active'],
    [{ ...vacation, end: '2026-03-08' }, 'end', 'end_before_start'],
    [{ type: 'vacation' }, 'start', 'day_expected'],
    [{ ...vacation, assigneeIds: ['other'] }, 'assigneeIds', 'own_vacation_only'],
  ])('refuses %j at %s', async (change, field, code) => {
    const { admin } = await startServer();
    expect(faultAt(await admin.post('/events', { ...meeting, ...change }), field)).toBe(code);
    expect(await march(admin)).toEqual([]);
  });

  it('cannot be assigned to an API token or an invited user', async () => {
    const { admin } = await startServer();
    const token = await ok(admin.post('/tokens', { name: 'Sync', roleId: 'member' }));
    const person = { email: 'new@office.example', displayName: 'New', roleId: 'member' };
    for (const { id } of [token, await ok(admin.post('/users', person))]) {
      const answer = await admin.post('/events', { ...meeting, assigneeIds: [id] });
      expect(faultAt(answer, 'assigneeIds')).toBe('assignee_not_active');
    }
  });
});

describe('a range of events', () => {
  it.each(['Pacific/Kiritimati', 'Europe/Berlin', 'Pacific/Pago_Pago'])(
    'keeps an all-day event on its date in %s',
    async timeZone => {
      const { admin } = await startServer({ timeZone });
      await ok(admin.post('/events', { title: 'Fair', start: '2026-09-24', end: '2026-09-24' }));
      const on = async date => (await ok(admin.get(`/events?from=${date}&to=${date}`))).total;
      expect([await on('2026-09-23'), await on('2026-09-24'), await on('2026-09-25')]).toEqual([
        0, 1, 0,
      ]);
    },
  );

  it("reads dates in the store's zone, and finds long events from any day inside", async () => {
    const { admin } = await startServer();
    const late = { title: 'Late', start: '2026-03-02T23:30:00Z', end: '2026-03-02T23:45:00Z' };
    await ok(admin.post('/events', late));
    await ok(admin.post('/events', { title: 'Year', start: '2026-03-02', end: '2027-03-02' }));
    const titles = async query =>
      (await ok(admin.get(`/events?${query}`))).items.map(event => event.title);
    expect(await titles('from=2026-03-02&to=2026-03-02')).toEqual(['Year']);
    expect(await titles('from=2026-03-03&to=2026-03-03')).toEqual(['Year', 'Late']);
    expect(await titles(`from=2026-03-02T00:00:00Z&to=${late.start}`)).toEqual(['Year']);
    expect(faultAt(await admin.get('/events?from=2020-01-01&to=2026-01-01'), 'to')).toBe(
      'span_too_long',
    );
  });
});

describe('vacation', () => {
  it('starts as pending, and nobody but an administrator decides', async () => {
    const { admin, addUser } = await startServer();
    const editor = await addUser('editor');
    const { id, status } = await ok(editor.post('/events', { ...vacation, status: 'approved' }));
    expect(status).toBe('pending');
    expect((await editor.patch(`/events/${id}`, { status: 'approved' })).status).toBe(403);
    expect(faultAt(await admin.patch(`/events/${id}`, { status: 'draft' }), 'status')).toBe(
      'status_not_allowed',
    );
    await ok(admin.patch(`/events/${id}`, { status: 'rejected' }));
    expect((await editor.patch(`/events/${id}`, { status: 'pending' })).status).toBe(403);
  });

  it('cannot be stretched or withdrawn by its owner once approved', async () => {
    const { admin, addUser } = await startServer();
    const member = await addUser('member');
    const { id } = await ok(member.post('/events', vacation));
    await ok(member.patch(`/events/${id}`, { end: '2026-03-11' }));
    await ok(admin.patch(`/events/${id}`, { status: 'approved' }));
    const stretched = await member.patch(`/events/${id}`, { end: '2026-03-20' });
    expect(stretched.body.code).toBe('request_decided');
    expect((await member.delete(`/events/${id}`)).body.code).toBe('request_decided');
    expect(await march(member)).toMatchObject([{ end: '2026-03-11', status: 'approved' }]);
  });

  it('shows colleagues the approved dates and never the note', async () => {
    const { admin, addUser } = await startServer();
    const [member, colleague] = [await addUser('member'), await addUser('member')];
    const { id } = await ok(member.post('/events', { ...vacation, title: 'Operation' }));
    expect(await march(colleague)).toEqual([]);

    await ok(admin.patch(`/events/${id}`, { status: 'approved' }));
    expect(await march(colleague)).toMatchObject([{ id, note: null, title: 'Vacation' }]);
    expect((await ok(colleague.get(`/events/${id}`))).note).toBeNull();
    expect((await ok(colleague.get('/vacations'))).total).toBe(0);
    expect(await march(member)).toMatchObject([{ note: 'Operation' }]);
    expect(await march(admin)).toMatchObject([{ note: 'Operation' }]);
  });

  it('lists pending requests first', async () => {
    const { admin } = await startServer();
    const pending = await ok(admin.post('/events', vacation));
    const later = await ok(admin.post('/events', { ...vacation, start: '2026-03-10' }));
    await ok(admin.patch(`/events/${later.id}`, { status: 'approved' }));
    const { items } = await ok(admin.get('/vacations'));
    expect(items.map(event => event.id)).toEqual([pending.id, later.id]);
  });

  it('cannot be requested by an API token', async () => {
    const { admin, app } = await startServer();
    const token = await ok(admin.post('/tokens', { name: 'Sync', roleId: 'member' }));
    expect((await createClient(app, token).post('/events', vacation)).body.code).toBe(
      'person_only',
    );
  });
});

it("gives the dashboard the user's next five events and the pending requests", async () => {
  const { admin, addUser, context } = await startServer();
  const member = await addUser('member');
  const add = (title, start, end) => ok(member.post('/events', { title, start, end }));
  await add('Over', '2026-03-02T06:00:00Z', '2026-03-02T07:00:00Z');
  await add('Yesterday', '2026-03-01', '2026-03-01');
  await add('Under way', '2026-03-02T07:00:00Z', '2026-03-02T09:00:00Z');
  await add('Today', '2026-03-02', '2026-03-02');
  for (const day of [6, 5, 4, 3]) {
    await add(`Day ${day}`, `2026-03-0${day}T07:00:00Z`, `2026-03-0${day}T09:00:00Z`);
  }
  await ok(member.post('/events', vacation));

  const db = context.database.read;
  const actorOf = client => authorise(db, hashSecret(client.token), 'signedIn', context.now());
  const next = await upcomingEvents(db, await actorOf(member), context.now());
  expect(next.map(event => event.title)).toEqual(['Today', 'Under way', 'Day 3', 'Day 4', 'Day 5']);
  expect(await upcomingEvents(db, await actorOf(admin), context.now())).toEqual([]);
  expect(await pendingVacations(db, await actorOf(admin))).toMatchObject({ total: 1 });
});
