import { instantAfter, MINUTE_MS } from '@ecm/core/common';
import { addDays, daysBetween, mondayOf, weekdayOf } from '@ecm/core/schedule';
import { zoneOf } from '@ecm/core/zone';
import { ok, type Api } from '../../e2e/support/api';

type Staff = Record<'admin' | 'editor' | 'member', Api>;

const SHIFTS = [
  {
    name: 'Bakehouse',
    startTime: '04:00',
    endTime: '12:00',
    staffPerWeekday: [1, 1, 1, 1, 1, 1, 0],
  },
  { name: 'Shop', startTime: '10:00', endTime: '18:00', staffPerWeekday: [1, 0, 1, 0, 1, 0, 0] },
];

const APPOINTMENTS = [
  { title: 'Oven service', inDays: 1, from: '14:00', to: '15:30' },
  { title: 'Tasting with Hotel Example', inDays: 3, from: '13:00', to: '14:00' },
  { title: 'Tax adviser', inDays: 9, from: '16:00', to: '17:00' },
];

export async function fillSchedule(staff: Staff) {
  const { admin, editor, member } = staff;
  const { date: today, timeZone } = await ok(admin.get('/time/clock'));
  const zone = zoneOf(timeZone);
  const monday = mondayOf(today);

  const request = (who: Api, fromMonday: number, days: number, note: string) =>
    ok(
      who.post('/events', {
        type: 'vacation',
        start: addDays(monday, fromMonday),
        end: addDays(monday, fromMonday + days - 1),
        note,
      }),
    );
  const granted = await request(editor, 10, 2, 'Long weekend');
  await ok(admin.patch(`/events/${granted.id}`, { status: 'approved' }));
  await request(member, 21, 5, 'Family visit');
  await request(editor, 35, 5, 'Skiing');

  for (const template of SHIFTS) {
    await ok(admin.post('/shift-templates', template));
  }
  await ok(admin.post('/shifts/generate', { weekStart: monday }));
  await ok(admin.post('/shifts/publish', { weekStart: monday }));
  await ok(admin.post('/shifts/generate', { weekStart: addDays(monday, 7) }));

  let eventId = '';
  for (const { title, inDays, from, to } of APPOINTMENTS) {
    const day = addDays(today, inDays);
    const times = { start: zone.instantAt(day, from), end: zone.instantAt(day, to) };
    eventId = (await ok(admin.post('/events', { title, ...times, assigneeIds: [editor.userId] })))
      .id;
  }

  const workdays = daysBetween(addDays(today, -14), addDays(today, -1)).filter(
    day => weekdayOf(day) < 5,
  );
  for (const { userId } of Object.values(staff)) {
    for (const day of workdays) {
      const times = {
        clockIn: zone.instantAt(day, '07:30'),
        clockOut: zone.instantAt(day, `15:${10 + 10 * weekdayOf(day)}`),
      };
      await ok(admin.post('/time-entries', { userId, ...times }));
    }
  }
  const { id, clockIn } = await ok(admin.post('/time/clock-in'));
  const earlier = instantAfter(new Date(clockIn), -95 * MINUTE_MS);
  await ok(admin.patch(`/time-entries/${id}`, { clockIn: earlier }));
  return { eventId };
}
