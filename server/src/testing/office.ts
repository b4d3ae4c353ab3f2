import { ok } from './client';
import { typedPdf } from './documents/papers';
import { madeFolder, openTo } from './folders';
import type { TestServer } from './test-server';
import { uploaded } from './upload';

export const TEMPLATE = {
  name: 'Early',
  startTime: '06:00',
  endTime: '14:00',
  staffPerWeekday: [1, 0, 0, 0, 0, 0, 0],
};

/** One of everything, made by the administrator: members may read it and editors may change it. */
export async function furnish({ admin }: TestServer) {
  const made = async (path: string, body: object): Promise<string> =>
    (await ok(admin.post(path, body))).id;
  const access = openTo(['member', 'editor'], ['editor']);
  const folder = await madeFolder(admin, 'Invoices', access);
  const pdf = await typedPdf(['Invoice 1']);
  const [file, text, trashed] = [
    (await uploaded(admin, folder, 'invoice.pdf', pdf)).id,
    (await uploaded(admin, folder, 'note.txt')).id,
    (await uploaded(admin, folder, 'old.txt')).id,
  ];
  await ok(admin.delete(`/files/${trashed}`));
  const fields = [{ key: 'name', label: 'Name', type: 'text' }];
  const set = await made('/record-sets', { name: 'Customers', fields });
  return {
    folder,
    subfolder: await madeFolder(admin, '2026', { parentId: folder }),
    file,
    text,
    trashed,
    set,
    emptySet: await made('/record-sets', { name: 'Suppliers', fields }),
    item: await made(`/record-sets/${set}/items`, { values: { name: 'A' }, fileIds: [text] }),
    event: await made('/events', { title: 'Audit', start: '2026-03-03', end: '2026-03-03' }),
    template: await made('/shift-templates', TEMPLATE),
    timeEntry: await made('/time-entries', {
      userId: admin.userId,
      clockIn: '2026-03-01T08:00:00Z',
      clockOut: '2026-03-01T09:00:00Z',
    }),
    user: await made('/users', {
      email: 'new@office.example',
      displayName: 'New',
      roleId: 'member',
    }),
    role: await made('/roles', { name: 'Unused' }),
    token: await made('/tokens', { name: 'Scanner', roleId: 'member' }),
    admin: admin.userId,
  };
}
