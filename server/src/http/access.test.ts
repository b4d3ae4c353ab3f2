import { describe, expect, it } from 'vitest';
import { allRoutes } from '../server';
import { furnish, TEMPLATE } from '../testing/office';
import { uploadRequest } from '../testing/upload';
import { createClient, ok, openTestServer, PASSWORD, startServer } from '../testing/vitest';

/** `outsider` has a role with no rights at all, and `token` is an API token with the Editor role. */
const EVERYONE = ['outsider', 'member', 'editor', 'token', 'administrator'];
const PEOPLE = EVERYONE.filter(who => who !== 'token');
const READERS = EVERYONE.slice(1);
const WRITERS = EVERYONE.slice(2);
const ADMIN = ['administrator'];

const PUBLIC = ['signIn', 'setUp', 'acceptInvitation', 'downloadArchive'];

const week = { weekStart: '2026-03-02' };
const upload = uploadRequest({ name: 'new.txt' });

/** Who may make each call, then its path and payload, written apart from the routes' own rules. */
const calls = (o): Record<string, [string[], string, unknown?, object?]> => ({
  signOut: [PEOPLE, '/sessions/current'],
  changePassword: [PEOPLE, '/me/password', { currentPassword: PASSWORD, newPassword: PASSWORD }],
  getStore: [EVERYONE, '/store'],
  changeStore: [ADMIN, '/store', { name: 'Office' }],
  getMe: [EVERYONE, '/me'],
  changeMe: [PEOPLE, '/me', { language: 'de' }],
  listPeople: [EVERYONE, '/people'],
  listUsers: [ADMIN, '/users'],
  inviteUser: [ADMIN, '/users', { email: 'b@office.example', displayName: 'B', roleId: 'member' }],
  changeUser: [ADMIN, `/users/${o.user}`, { roleId: 'administrator' }],
  reissueInvitation: [ADMIN, `/users/${o.admin}/invitation`],
  withdrawInvitation: [ADMIN, `/users/${o.user}/invitation`],
  listRoles: [EVERYONE, '/roles'],
  createRole: [ADMIN, '/roles', { name: 'Auditor' }],
  changeRole: [ADMIN, '/roles/member', { isAdmin: true }],
  deleteRole: [ADMIN, `/roles/${o.role}`],
  listApiTokens: [ADMIN, '/tokens'],
  createApiToken: [ADMIN, '/tokens', { name: 'Shop', roleId: 'member' }],
  revokeApiToken: [ADMIN, `/tokens/${o.token}`],

  listFolders: [EVERYONE, '/folders'],
  createFolder: [WRITERS, '/folders', { name: 'Top' }],
  getFolder: [READERS, `/folders/${o.folder}`],
  changeFolder: [WRITERS, `/folders/${o.subfolder}`, { name: '2027' }],
  deleteFolder: [WRITERS, `/folders/${o.subfolder}`],
  listFolderFiles: [READERS, `/folders/${o.folder}/files`],
  findFilesByName: [EVERYONE, '/files/by-name?search=invoice'],
  getFile: [READERS, `/files/${o.file}`],
  changeFile: [WRITERS, `/files/${o.file}`, { name: 'paid.pdf' }],
  deleteFile: [WRITERS, `/files/${o.file}`],
  previewMove: [WRITERS, '/selection/move-preview', { fileIds: [o.file], targetId: o.subfolder }],
  moveSelection: [WRITERS, '/selection/move', { fileIds: [o.file], targetId: o.subfolder }],
  previewDelete: [WRITERS, '/selection/delete-preview', { fileIds: [o.file] }],
  deleteSelection: [WRITERS, '/selection/delete', { fileIds: [o.file] }],
  listTrash: [EVERYONE, '/trash'],
  restoreEntry: [WRITERS, `/trash/${o.trashed}/restore`],
  restoreEntries: [WRITERS, '/trash/restore', { ids: [o.trashed] }],
  purgeEntry: [ADMIN, `/trash/${o.trashed}`],
  emptyTrash: [ADMIN, '/trash/empty'],
  uploadFile: [WRITERS, `/folders/${o.folder}/files`, upload.body, upload.headers],
  getFileContent: [READERS, `/files/${o.file}/content`],
  searchFiles: [EVERYONE, '/files?search=invoice'],
  getThumbnail: [READERS, `/files/${o.file}/thumbnail`],
  getPage: [READERS, `/files/${o.file}/pages/1`],
  getDocument: [READERS, `/files/${o.file}/document`],
  getExcerpt: [READERS, `/files/${o.text}/excerpt`],
  downloadFolder: [READERS, `/folders/${o.folder}/archive`],
  createArchiveLink: [READERS, '/archives', { fileIds: [o.file] }],

  listRecordSets: [EVERYONE, '/record-sets'],
  createRecordSet: [ADMIN, '/record-sets', { name: 'Contracts' }],
  getRecordSet: [READERS, `/record-sets/${o.set}`],
  changeRecordSet: [ADMIN, `/record-sets/${o.set}`, { name: 'Clients' }],
  deleteRecordSet: [ADMIN, `/record-sets/${o.emptySet}`],
  listItems: [READERS, `/record-sets/${o.set}/items`],
  createItem: [WRITERS, `/record-sets/${o.set}/items`, { values: { name: 'B' } }],
  getItem: [READERS, `/items/${o.item}`],
  changeItem: [WRITERS, `/items/${o.item}`, { values: { name: 'B' }, version: 1 }],
  deleteItem: [WRITERS, `/items/${o.item}`],
  listItemsOfFile: [READERS, `/files/${o.text}/items`],
  linkFile: [WRITERS, `/items/${o.item}/files/${o.file}`],
  unlinkFile: [WRITERS, `/items/${o.item}/files/${o.text}`],

  listEvents: [EVERYONE, '/events?from=2026-03-01&to=2026-03-31'],
  createEvent: [EVERYONE, '/events', { title: 'Call', start: '2026-03-04', end: '2026-03-04' }],
  getEvent: [ADMIN, `/events/${o.event}`],
  changeEvent: [ADMIN, `/events/${o.event}`, { title: 'Review' }],
  deleteEvent: [ADMIN, `/events/${o.event}`],
  listVacations: [EVERYONE, '/vacations'],
  listShiftTemplates: [ADMIN, '/shift-templates'],
  createShiftTemplate: [ADMIN, '/shift-templates', { ...TEMPLATE, name: 'Late' }],
  changeShiftTemplate: [ADMIN, `/shift-templates/${o.template}`, { name: 'Morning' }],
  deleteShiftTemplate: [ADMIN, `/shift-templates/${o.template}`],
  generateShifts: [ADMIN, '/shifts/generate', week],
  publishShifts: [ADMIN, '/shifts/publish', week],
  getClock: [PEOPLE, '/time/clock'],
  clockIn: [PEOPLE, '/time/clock-in'],
  clockOut: [PEOPLE, '/time/clock-out'],
  listTimeEntries: [ADMIN, `/time-entries?userId=${o.admin}`],
  addTimeEntry: [
    ADMIN,
    '/time-entries',
    { userId: o.admin, clockIn: '2026-02-27T08:00:00Z', clockOut: '2026-02-27T09:00:00Z' },
  ],
  correctTimeEntry: [ADMIN, `/time-entries/${o.timeEntry}`, { clockOut: '2026-03-01T10:00:00Z' }],
  deleteTimeEntry: [ADMIN, `/time-entries/${o.timeEntry}`],
  getTimeReport: [ADMIN, `/reports/time?userId=${o.admin}&month=2026-03`],
  getDashboard: [EVERYONE, '/dashboard'],
});

async function clientFor(server, who: string) {
  if (who === 'administrator') {
    return server.admin;
  }
  if (who === 'token') {
    const issued = await ok(server.admin.post('/tokens', { name: 'Sync', roleId: 'editor' }));
    return createClient(server.app, issued);
  }
  const role =
    who === 'outsider' ? await ok(server.admin.post('/roles', { name: who })) : undefined;
  return server.addUser(role?.id ?? who);
}

const guarded = allRoutes.filter(route => !PUBLIC.includes(route.name));

it('has a row for every route', () => {
  expect(Object.keys(calls({})).sort()).toEqual(guarded.map(route => route.name).sort());
});

it('answers 401 on every non-public route with no token, a wrong one or an expired one', async () => {
  const { app, admin, guest, clock } = await startServer();
  clock.set('2027-01-01T00:00:00Z');
  for (const { name, method, path } of guarded) {
    for (const client of [guest, createClient(app, { token: 'ecm_wrong' }), admin]) {
      const { status } = await client.call(method)(path.replace(/:\w+/g, '1'));
      expect([name, status]).toEqual([name, 401]);
    }
  }
});

describe('every route against every role', () => {
  it.each(EVERYONE.slice(0, -1))('refuses %s each call that the role may not make', async who => {
    const server = await startServer();
    const table = calls(await furnish(server));
    const client = await clientFor(server, who);
    const refusals = {};
    for (const { name, method } of guarded.filter(route => !table[route.name][0].includes(who))) {
      const [, ...call] = table[name];
      refusals[name] = (await client.call(method)(...call)).status;
    }
    expect(
      Object.entries(refusals).filter(([, status]) => status !== 403 && status !== 404),
    ).toEqual([]);
  });

  it.each(EVERYONE)('serves %s each call that the role may make', async who => {
    const allowed = guarded.filter(route => calls({})[route.name][0].includes(who));
    // A change may use up what another call needs, so each gets a store of its own.
    const rounds = [
      allowed.filter(route => route.method === 'GET'),
      ...allowed.filter(route => route.method !== 'GET').map(route => [route]),
    ];
    const failures = [];
    for (const routes of rounds) {
      const server = await openTestServer({ inMemory: true });
      const table = calls(await furnish(server));
      const client = await clientFor(server, who);
      for (const { name, method } of routes) {
        if (name === 'clockOut') {
          await ok(client.post('/time/clock-in'));
        }
        const [, ...call] = table[name];
        const { status, body } = await client.call(method)(...call);
        failures.push(...(status < 300 ? [] : [[name, status, body.code]]));
      }
      await server.close();
    }
    expect(failures).toEqual([]);
  });
});
