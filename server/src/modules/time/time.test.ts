import { HOUR_MS, SECOND_MS } from '@ecm/core/common';
import { describe, expect, it } from 'vitest';
import { createClient, ok, startServer } from '../../testing/vitest';

const LATER = { now: '2026-11-02T08:00:00Z' };
const add = (admin, clockIn, clockOut, userId = admin.userId) =>
  admin.post('/time-entries', { userId, clockIn, clockOut });
const report = (admin, month, more = '') => ok(admin.get(`/reports/time?month=${month}${more}`));

describe('the clock', () => {
  it('shows 4 h 30 min from 08:00 to 12:30, today and in the report', async () => {
    const { admin, clock } = await startServer({ now: '2026-03-02T07:00:00Z' });
    await ok(admin.post('/time/clock-in'));
    clock.set('2026-03-02T08:00:00Z');
    expect((await ok(admin.get('/time/clock'))).todayMinutes).toBe(60);
    clock.set('2026-03-02T11:30:00Z');
    await ok(admin.post('/time/clock-out'));
    expect(await ok(admin.get('/time/clock'))).toMatchObject({
      todayMinutes: 270,
      openEntry: null,
    });
    expect(await report(admin, '2026-03')).toMatchObject({
      days: [{ date: '2026-03-02', minutes: 270 }],
      totalMinutes: 270,
    });
  });

  it('opens one entry and closes it once when many taps race', async () => {
    const { admin } = await startServer();
    const race = async path => {
      const answers = await Promise.all(Array.from({ length: 12 }, () => admin.post(path)));
      return answers.filter(answer => answer.status !== 409).length;
    };
    expect([await race('/time/clock-in'), await race('/time/clock-out')]).toEqual([1, 1]);
    expect((await ok(admin.get('/time-entries'))).total).toBe(1);
  });

  it.each([
    [29, 0],
    [30, 1],
    [-3600, 0],
  ])('rounds %i seconds to %i minutes', async (seconds, minutes) => {
    const { admin, clock } = await startServer();
    await ok(admin.post('/time/clock-in'));
    clock.advance(seconds * SECOND_MS);
    expect((await ok(admin.post('/time/clock-out'))).durationMinutes).toBe(minutes);
  });

  it('is not for API tokens', async () => {
    const { admin, app } = await startServer();
    const token = await ok(admin.post('/tokens', { name: 'Sync', roleId: 'administrator' }));
    expect((await createClient(app, token).post('/time/clock-in')).body.code).toBe('person_only');
    const entry = await add(admin, '2026-03-01T08:00:00Z', '2026-03-01T09:00:00Z', token.id);
    expect(entry.body.code).toBe('unknown_person');
  });
});

describe('the report', () => {
  it('counts an entry across midnight as 480 minutes on the day it began', async () => {
    const { admin } = await startServer(LATER);
    await ok(add(admin, '2026-01-31T22:00:00+01:00', '2026-02-01T06:00:00+01:00'));
    expect((await report(admin, '2026-01')).days).toMatchObject([
      { date: '2026-01-31', minutes: 480 },
    ]);
    expect((await report(admin, '2026-02')).totalMinutes).toBe(0);
  });

  it('counts real time in the nights when the clocks change', async () => {
    const { admin } = await startServer(LATER);
    await ok(add(admin, '2026-03-28T22:00:00+01:00', '2026-03-29T06:00:00+02:00'));
    await ok(add(admin, '2026-10-24T22:00:00+02:00', '2026-10-25T06:00:00+01:00'));
    expect((await report(admin, '2026-03')).totalMinutes).toBe(420);
    expect((await report(admin, '2026-10')).totalMinutes).toBe(540);
  });

  it("uses and names the store's zone in the list, the report and the CSV", async () => {
    const { admin } = await startServer(LATER);
    await ok(add(admin, '2026-01-31T23:30:00Z', '2026-02-01T00:30:00Z'));
    expect((await report(admin, '2026-01')).days).toEqual([]);
    expect(await report(admin, '2026-02')).toMatchObject({
      timeZone: 'Europe/Berlin',
      days: [{ date: '2026-02-01', minutes: 60 }],
    });
    expect(await report(admin, '2026-02', '&format=csv')).toContain(
      'Admin,2026-02-01,1.00,60,Europe/Berlin',
    );
    expect((await ok(admin.get('/time-entries?from=2026-02-01'))).total).toBe(1);
    expect((await ok(admin.get('/time-entries?to=2026-01-31'))).total).toBe(0);
  });

  it('flags an entry over 16 hours, open or closed, until it is mended', async () => {
    const { admin, clock } = await startServer();
    const { id } = await ok(admin.post('/time/clock-in'));
    const day = async () => (await report(admin, '2026-03')).days[0];
    clock.advance(16 * HOUR_MS);
    expect((await day()).flagged).toBe(false);
    clock.advance(SECOND_MS);
    expect(await day()).toMatchObject({ flagged: true, minutes: 0 });
    await ok(admin.post('/time/clock-out'));
    expect(await day()).toMatchObject({ flagged: true, minutes: 960 });
    await ok(admin.patch(`/time-entries/${id}`, { clockOut: '2026-03-02T16:00:00Z' }));
    expect(await day()).toMatchObject({ flagged: false, entries: [{ source: 'admin' }] });
  });

  it.each([
    ['en', 'Name,Date,Hours', 'Jürgen Groß,2026-03-02,7.50,450'],
    ['de', 'Name;Datum;Stunden', 'Jürgen Groß;2026-03-02;7,50;450'],
    ['fr', 'Nom;Date;Heures', 'Jürgen Groß;2026-03-02;7,50;450'],
    ['es', 'Nombre;Fecha;Horas', 'Jürgen Groß;2026-03-02;7,50;450'],
  ])(
    'exports UTF-8 with a BOM and the marks that Excel expects in %s',
    async (language, head, row) => {
      const { admin } = await startServer(LATER);
      await ok(admin.patch('/me', { language, displayName: 'Jürgen Groß' }));
      await ok(add(admin, '2026-03-02T07:00:00Z', '2026-03-02T14:30:00Z'));
      const csv = (await admin.get('/reports/time?month=2026-03&format=csv')).bytes.toString();
      const lines = csv.split('\r\n');
      expect(lines[0].startsWith(`\ufeff${head}`)).toBe(true);
      expect(lines[1].startsWith(row)).toBe(true);
      expect(lines).toHaveLength(4);
    },
  );

  it.each([
    ['=1+1', "'=1+1"],
    ['+49', "'+49"],
    ['-1', "'-1"],
    ['@SUM(A1)', "'@SUM(A1)"],
    ['a,=1+1', '"a,=1+1"'],
    ['"a";=1', '"""a"";=1"'],
  ])('keeps the name %s from acting as a formula', async (displayName, cell) => {
    const { admin } = await startServer();
    await ok(admin.patch('/me', { displayName }));
    for (const language of ['en', 'de', 'fr', 'es']) {
      const csv = await report(admin, '2026-03', `&format=csv&language=${language}`);
      expect(csv.split('\r\n')[1].slice(0, cell.length)).toBe(cell);
    }
  });
});

describe('corrections', () => {
  it("refuses to let one person's entries overlap, also with an open one", async () => {
    const { admin, addUser, clock } = await startServer();
    const member = await addUser('member');
    await ok(admin.post('/time/clock-in'));
    clock.advance(4 * HOUR_MS);
    const at = hour => `2026-03-02T0${hour}:00:00Z`;
    const first = await ok(add(admin, at(2), at(4)));
    await ok(add(admin, at(4), at(5)));
    await ok(add(admin, at(2), at(4), member.userId));

    const refused = [
      await add(admin, at(1), at(6)),
      await add(admin, at(7), at(9)),
      await admin.patch(`/time-entries/${first.id}`, { clockOut: at(5) }),
    ];
    expect(refused.map(answer => answer.body.code)).toEqual(Array(3).fill('time_overlap'));
    await ok(admin.delete(`/time-entries/${first.id}`));
    expect((await add(admin, at(1), at(4))).status).toBe(201);
  });

  it.each([
    ['2026-03-01T09:00:00Z', '2026-03-01T08:00:00Z', 'end_not_after_start'],
    ['2026-03-02T07:00:00Z', '2026-03-02T09:00:00Z', 'time_in_future'],
    ['2025-03-01T07:00:00Z', '2026-03-01T09:00:00Z', 'span_too_long'],
  ])('refuses %s to %s with %s', async (clockIn, clockOut, code) => {
    const { admin } = await startServer();
    expect((await add(admin, clockIn, clockOut)).body.fields.clockOut.code).toBe(code);
  });

  it('lets members read their own entries and nothing more', async () => {
    const { admin, addUser } = await startServer();
    const member = await addUser('member');
    await ok(admin.post('/time/clock-in'));
    const { id } = await ok(member.post('/time/clock-in'));
    expect((await ok(member.get('/time-entries'))).items).toMatchObject([{ id }]);
    expect((await ok(admin.get('/time-entries'))).total).toBe(2);
    const refused = [
      await member.get(`/time-entries?userId=${admin.userId}`),
      await member.get(`/reports/time?month=2026-03&userId=${admin.userId}`),
      await member.patch(`/time-entries/${id}`, { clockIn: '2026-03-02T05:00:00Z' }),
      await member.delete(`/time-entries/${id}`),
    ];
    expect(refused.map(answer => answer.status)).toEqual([403, 403, 403, 403]);
  });

  it('does not keep an invited user from being removed', async () => {
    const { admin } = await startServer();
    const person = { email: 'new@office.example', displayName: 'New', roleId: 'member' };
    const { id } = await ok(admin.post('/users', person));
    await ok(add(admin, '2026-03-01T08:00:00Z', '2026-03-01T09:00:00Z', id));
    expect((await admin.delete(`/users/${id}/invitation`)).status).toBe(204);
  });
});
