import { ok, type Client } from './client';
import { typedPdf } from './documents/papers';
import { madeFolder, namesAt } from './folders';
import { addRecordSet } from './records';
import { uploaded } from './upload';

/** Puts a little of everything into a new store. */
export async function fillSampleStore(admin: Client) {
  const accounts = await madeFolder(admin, 'Accounts');
  const year = await madeFolder(admin, '2026', { parentId: accounts });
  const invoice = await uploaded(admin, year, 'Invoice.pdf', await typedPdf(['Roof repair']));
  await uploaded(admin, 'inbox', 'Grüße.txt', 'Schöne Grüße');
  await ok(admin.delete(`/files/${(await uploaded(admin, 'inbox', 'Draft.txt')).id}`));

  const invoices = await addRecordSet(admin);
  await invoices.add({ number: 'R-1001', amount: '19.99', status: 'Paid', note: 'Müller' }, [
    invoice.id,
  ]);
  await invoices.add({ number: 'R-1002', amount: '5.00', status: 'Open' });

  const shift = { name: 'Early', startTime: '06:00', endTime: '14:00' };
  const morning = { clockIn: '2026-03-02T05:00:00Z', clockOut: '2026-03-02T07:30:00Z' };
  await ok(admin.post('/shift-templates', { ...shift, staffPerWeekday: [1, 0, 0, 0, 0, 0, 0] }));
  await ok(admin.post('/shifts/generate', { weekStart: '2026-03-09' }));
  await ok(admin.post('/events', { title: 'Fair', start: '2026-03-12', end: '2026-03-12' }));
  await ok(admin.post('/time-entries', { userId: admin.userId, ...morning }));
  await ok(admin.post('/tokens', { name: 'Scanner', roleId: 'editor' }));
  await ok(
    admin.post('/users', { email: 'staff@office.example', displayName: 'Staff', roleId: 'member' }),
  );
}

/** What users see of that store. The trash is left out, since it empties itself in time. */
export async function readSampleStore(admin: Client) {
  const items = async (path: string) => (await ok(admin.get(path))).items;
  const entries = `/record-sets/${(await items('/record-sets'))[0].id}/items`;
  const numbers = async (query: string) =>
    (await items(entries + query)).map(item => item.values.number);
  const [greeting] = await items('/files?search=grusse.txt');
  const report = await ok(admin.get(`/reports/time?userId=${admin.userId}&month=2026-03`));
  return {
    folders: (await namesAt(admin, '/folders')).sort(),
    greeting: await ok(admin.get(`/files/${greeting.id}/content`)),
    foundByText: (await items('/files?search=roof')).map(file => [
      file.name,
      file.recordIds.length,
    ]),
    byAmount: await numbers('?sort=amount'),
    paid: await numbers('?filter[status]=Paid'),
    foundByNote: await numbers('?search=muller'),
    events: (await items('/events?from=2026-03-09&to=2026-03-15')).map(event => event.title),
    minutes: report.totalMinutes,
    users: (await items('/users')).map(user => user.status),
    tokens: await namesAt(admin, '/tokens'),
  };
}

export const SAMPLE_STORE = {
  folders: ['2026', 'Accounts', 'Inbox'],
  greeting: 'Schöne Grüße',
  foundByText: [['Invoice.pdf', 1]],
  byAmount: ['R-1002', 'R-1001'],
  paid: ['R-1001'],
  foundByNote: ['R-1001'],
  events: ['Early', 'Fair'],
  minutes: 150,
  users: ['active', 'invited'],
  tokens: ['Scanner'],
};
