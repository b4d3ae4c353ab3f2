import { once } from 'node:events';
import { join } from 'node:path';
import * as accounts from '@ecm/core/accounts';
import * as common from '@ecm/core/common';
import * as documents from '@ecm/core/documents';
import * as files from '@ecm/core/files';
import * as records from '@ecm/core/records';
import * as schedule from '@ecm/core/schedule';
import * as uploads from '@ecm/core/uploads';
import { afterAll, afterEach, beforeAll, describe, expect, it, onTestFinished, vi } from 'vitest';
import { inParallel } from '../bench/support/parallel';
import { ok, openRequest } from '../e2e/support/api';
import { ADMIN, startServer, type RunningServer } from '../e2e/support/server';
import { openDatabase } from '../server/src/db/open';
import { updateStore } from '../server/src/modules/store/store.repository';
import { typedPdf } from '../server/src/testing/documents/papers';
import { plainPicture } from '../server/src/testing/documents/pictures';
import { madeFolder } from '../server/src/testing/folders';
import { TEMPLATE } from '../server/src/testing/office';
import { addRecordSet } from '../server/src/testing/records';
import { seedFiles } from '../server/src/testing/seed-files';

const HEAP_CAP = { NODE_OPTIONS: '--max-old-space-size=192' };

let server: RunningServer;
let database;
let set;

beforeAll(async () => {
  server = await startServer({ env: HEAP_CAP });
  database = await openDatabase(join(server.data, 'ecm.db'), new Date());
  const fields = ['text', 'number', 'money'].map(type => ({ key: type, label: type, type }));
  set = await addRecordSet(server.admin, { fields });
});
afterEach(async () => expect((await server.admin.get('/me')).status).toBe(200));
afterAll(async () => {
  await database.close();
  await server.close();
});

const get = (path: string) => server.admin.get(path);
const post = (path: string, body: object) => server.admin.post(path, body);
const upload = (content, fields = {}) => server.admin.upload('inbox', 'a', content, fields);

const textPast = (max: number) => 'x'.repeat(max + 1);
const listPast = (max: number, each: (name: string) => unknown = name => name) =>
  Array.from({ length: max + 1 }, (_, index) => each(`n${index}`));
const daysOn = (days: number) => new Date(Date.UTC(2024, 0, 1 + days)).toISOString().slice(0, 10);
const instantOn = (days: number, time: string) => `${daysOn(days)}T${time}:00Z`;

const invite = (user: object) =>
  post('/users', { email: 'b@office.example', displayName: 'B', roleId: 'member', ...user });
const design = (...fields: object[]) =>
  post('/record-sets', {
    name: 'A',
    fields: fields.map(each => ({ label: 'A', type: 'text', ...each })),
  });
const entry = (values: object, fileIds?) => post(`${set.path}/items`, { values, fileIds });
const event = (more: object) =>
  post('/events', { title: 'A', start: daysOn(0), end: daysOn(0), ...more });

function scan(pages: number) {
  const form = new FormData();
  form.append('kind', 'scan');
  Array.from({ length: pages }, () => form.append('file', new Blob(['page']), 'page.jpg'));
  return post('/folders/inbox/files', form);
}

/** A JPEG whose header claims more pixels than it holds. */
async function claimingMegapixels(megapixels: number) {
  const jpeg = await plainPicture(8, 8).jpeg().toBuffer();
  const frame = jpeg.indexOf(Buffer.from([0xff, 0xc0]));
  jpeg.writeUInt16BE(10_000, frame + 5);
  jpeg.writeUInt16BE(megapixels * 100, frame + 7);
  return jpeg;
}

/** The refusal has this status and cause, and its text names the limit. */
function expectRefusal({ status, body }, refusal: string, limit: number) {
  const [fault = body] = Object.values<any>(body.fields ?? {});
  expect(`${status} ${fault.code}`).toBe(refusal);
  expect(fault.detail).toMatch(new RegExp(`\\b${limit}\\b`));
}

type Row = [what: string, limit: number, refusal: string, send: (limit: number) => Promise<any>];

// prettier-ignore
const INPUTS: Row[] = [
  ['JSON body', common.MAX_JSON_BYTES, '413 body_too_large', max => post('/roles', { name: textPast(max - '{"name":""}'.length) })],
  ['values in a body', common.MAX_JSON_VALUES, '413 too_many_values', max => post('/selection/delete', { fileIds: Array(max - 1).fill(0) })],
  ['values in a full body', common.MAX_JSON_VALUES, '413 too_many_values', () => post('/selection/delete', { fileIds: Array(500_000).fill(0) })],
  ['page number', common.MAX_PAGE, '422 too_big', max => get(`${set.path}/items?page=${max + 1}`)],
  ['entry search', common.MAX_SEARCH_LENGTH, '422 too_long', max => get(`${set.path}/items?search=${textPast(max)}`)],
  ['file search', common.MAX_SEARCH_LENGTH, '422 too_long', max => get(`/files?search=${textPast(max)}`)],

  ['e-mail address', common.MAX_EMAIL_LENGTH, '422 too_long', max => invite({ email: `${textPast(max - 15)}@office.example` })],
  ['name of a person', 80, '422 too_long', max => invite({ displayName: textPast(max) })],
  ['password', accounts.MAX_PASSWORD_LENGTH, '422 too_long', max => post('/me/password', { currentPassword: ADMIN.password, newPassword: textPast(max) })],
  ['name of a role', 60, '422 too_long', max => post('/roles', { name: textPast(max) })],
  ['rights of a role', accounts.MAX_PERMISSION_LINES, '422 too_many', max => post('/roles', { name: 'A', permissions: listPast(max, recordSetId => ({ recordSetId, canRead: true, canWrite: true })) })],

  ['folder name', files.MAX_FOLDER_NAME_LENGTH, '422 too_long', max => post('/folders', { name: textPast(max) })],
  ['selection', files.MAX_SELECTION, '422 selection_too_large', max => post('/selection/delete', { fileIds: listPast(max) })],
  ['restored selection', files.MAX_SELECTION, '422 too_many', max => post('/trash/restore', { ids: listPast(max) })],
  ['upload', uploads.MAX_UPLOAD_MB, '413 file_too_large', () => upload(Buffer.alloc(common.MAX_UPLOAD_BYTES + 1))],
  ['upload field', uploads.MAX_UPLOAD_FIELD_BYTES, '422 too_long', max => upload('a', { name: textPast(max) })],
  ['idempotency key', uploads.MAX_IDEMPOTENCY_KEY_LENGTH, '422 too_long', max => server.admin.post('/folders/inbox/files', new FormData(), { 'idempotency-key': textPast(max) })],
  ['pages of a scan', uploads.MAX_SCAN_PAGES, '422 too_many_pages', max => scan(max + 1)],
  ['pixels of a photo', documents.MAX_IMAGE_MEGAPIXELS, '422 image_too_large', async max => upload(await claimingMegapixels(max + 1), { kind: 'photo' })],

  ['fields of a set', records.MAX_FIELDS, '422 too_many', max => design(...listPast(max, label => ({ label })))],
  ['field key', records.MAX_KEY_LENGTH, '422 too_long', max => design({ key: textPast(max) })],
  ['field label', 60, '422 too_long', max => design({ label: textPast(max) })],
  ['options', records.MAX_OPTIONS, '422 too_many', max => design({ type: 'select', options: listPast(max) })],
  ['option', records.MAX_OPTION_LENGTH, '422 too_long', max => design({ type: 'select', options: [textPast(max)] })],
  ['text value', records.MAX_TEXT_LENGTH, '422 too_long', max => entry({ text: textPast(max) })],
  ['number', 15, '422 too_many_digits', max => entry({ number: 10 ** max })],
  ['amount', 15, '422 too_many_digits', max => entry({ money: 10 ** (max - 2) })],
  ['attachments', records.MAX_ATTACHMENTS, '422 too_many', max => entry({}, listPast(max))],

  ['event title', schedule.MAX_EVENT_TITLE_LENGTH, '422 too_long', max => event({ title: textPast(max) })],
  ['event note', schedule.MAX_EVENT_NOTE_LENGTH, '422 too_long', max => event({ note: textPast(max) })],
  ['people on an event', schedule.MAX_ASSIGNEES, '422 too_many', max => event({ assigneeIds: listPast(max) })],
  ['appointment', schedule.MAX_EVENT_DAYS, '422 span_too_long', max => event({ end: daysOn(max) })],
  ['vacation', schedule.MAX_EVENT_DAYS, '422 span_too_long', max => event({ type: 'vacation', end: daysOn(max) })],
  ['shift', schedule.MAX_SHIFT_DAYS, '422 span_too_long', max => event({ type: 'shift', start: instantOn(0, '08:00'), end: instantOn(max, '08:01') })],
  ['year', 2999, '422 year_out_of_range', max => event({ start: `${max + 1}-01-01`, end: `${max + 1}-01-01` })],
  ['range of events', schedule.MAX_RANGE_DAYS, '422 span_too_long', max => get(`/events?from=${daysOn(0)}&to=${daysOn(max)}`)],
  ['staff of a shift', schedule.MAX_STAFF_PER_SHIFT, '422 too_big', max => post('/shift-templates', { ...TEMPLATE, staffPerWeekday: Array(7).fill(max + 1) })],
  ['time entry', schedule.MAX_TIME_ENTRY_DAYS, '422 span_too_long', max => post('/time-entries', { userId: server.admin.userId, clockIn: instantOn(0, '08:00'), clockOut: instantOn(max, '08:01') })],
];

describe('an input just past its limit', () => {
  it.each(INPUTS)('is refused: %s (%i)', async (_, limit, refusal, send) =>
    expectRefusal(await send(limit), refusal, limit),
  );

  it('is shortened if it is a file name', async () => {
    const name = `${textPast(files.MAX_FILE_NAME_BYTES - 4)}.txt`;
    expect((await ok(upload('a', { name }))).name).toBe(name.slice(1));
  });

  it.each([
    [
      'pages',
      () =>
        typedPdf(
          listPast(
            documents.MAX_TEXT_PAGES,
            name => `The rent for flat ${name} is due in March.`,
          ) as string[],
        ),
    ],
    ['characters', () => ''.padEnd(documents.MAX_TEXT_CHARACTERS + 1, 'The rent is due. ')],
  ])('is kept and partly read if it is a document: %s', async (name, content) => {
    const { id } = await ok(upload(await content(), { name: `${name}.txt` }));
    const state = async () => (await ok(get(`/files/${id}/document`))).textState;
    await vi.waitFor(async () => expect(await state()).toBe('partial'), {
      timeout: 120_000,
      interval: 250,
    });
  });

  it('is refused if it is a header', async () => {
    const request = openRequest(server, 'GET', '/api/health', { 'x-note': textPast(16_384) });
    expect((await once(request.end(), 'response'))[0].resume().statusCode).toBe(431);
  });
});

it.each([
  ['/selection/delete', 'fileIds', 0],
  ['/record-sets', 'fields', {}],
  ['/roles', 'permissions', {}],
])('refuses a body that is full of faults with a short reply: %s', async (path, key, element) => {
  const count = common.MAX_JSON_VALUES - 2;
  const { status, bytes } = await post(path, { [key]: Array(count).fill(element) });
  expect(status).toBe(422);
  expect(bytes.length).toBeLessThan(100_000);
});

describe('one more than a data store holds', () => {
  // prettier-ignore
  it.each([
    ['/users', accounts.FREE_LICENCE.users, '409 user_limit', name => ({ email: `${name}@office.example`, displayName: name, roleId: 'member' })],
    ['/roles', accounts.MAX_ROLES, '409 role_limit', name => ({ name })],
    ['/shift-templates', schedule.MAX_SHIFT_TEMPLATES, '409 template_limit', name => ({ ...TEMPLATE, name })],
    ['/record-sets', records.MAX_RECORD_SETS, '409 record_set_limit', name => ({ name })],
  ])('is refused: %s (%i)', async (path, limit, refusal, named) => {
    const { total } = await ok(get(path));
    await inParallel(limit - total, index => ok(post(path, named(`n${index}`))));
    expectRefusal(await post(path, named('last')), refusal, limit);
  });

  it('is refused: entries', async () => {
    const { items } = accounts.FREE_LICENCE;
    const pretend = (itemCount: number) => database.write(trx => updateStore(trx, { itemCount }));
    onTestFinished(() => pretend(0));
    await pretend(items - 1);
    await ok(entry({ text: 'last' }));
    expectRefusal(await entry({ text: 'more' }), '409 item_limit', items);
  });

  it('is refused: fields with the removed ones', async () => {
    const replaceFields = (count: number) =>
      server.admin.patch(set.path, {
        fields: listPast(count - 1, label => ({ label, type: 'text' })),
      });
    for (
      let left = records.MAX_FIELDS_EVER - set.fields.length;
      left > 0;
      left -= records.MAX_FIELDS
    ) {
      await ok(replaceFields(Math.min(left, records.MAX_FIELDS)));
    }
    expectRefusal(await replaceFields(1), '409 field_limit', records.MAX_FIELDS_EVER);
  });

  it('is refused: levels of folders', async () => {
    let parentId = null;
    for (let depth = 0; depth < files.MAX_FOLDER_DEPTH; depth++) {
      parentId = await madeFolder(server.admin, 'Deep', { parentId });
    }
    expectRefusal(
      await post('/folders', { name: 'A', parentId }),
      '409 folder_too_deep',
      files.MAX_FOLDER_DEPTH,
    );
  });

  it('is refused: files and folders in a ZIP', async () => {
    const id = await madeFolder(server.admin, 'Full');
    await seedFiles(database, server.admin.userId, id, documents.MAX_ARCHIVE_ENTRIES);
    expectRefusal(
      await get(`/folders/${id}/archive`),
      '422 archive_too_large',
      documents.MAX_ARCHIVE_ENTRIES,
    );
  });

  it('is refused: folders', async () => {
    await database.write(async trx => {
      const present = await trx.selectFrom('folders').select('id').execute();
      const rows = listPast(files.MAX_FOLDERS - present.length - 2, id => ({
        id,
        name: id,
        nameKey: id,
        sortKey: id,
        fileCount: 0,
      }));
      while (rows.length > 0) {
        await trx.insertInto('folders').values(rows.splice(0, 1000)).execute();
      }
    });
    await madeFolder(server.admin, 'Last');
    expectRefusal(await post('/folders', { name: 'More' }), '409 folder_limit', files.MAX_FOLDERS);
    expect((await ok(get('/folders'))).total).toBe(files.MAX_FOLDERS);
  });
});

it('makes the eleventh sign-in wait after ten failed ones', async () => {
  const guess = () => server.guest.post('/sessions', { ...ADMIN, password: 'a wrong password' });
  for (let tries = 0; tries < 10; tries++) {
    expect((await guess()).status).toBe(401);
  }
  expectRefusal(await guess(), '429 too_many_attempts', 15);
});
