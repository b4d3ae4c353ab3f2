import { expect, it } from 'vitest';
import { allRoutes } from '../server';
import { ok, startServer } from '../testing/vitest';

const JSON_TYPE = { 'content-type': 'application/json' };

it.each([
  ['broken JSON', '{"name":', JSON_TYPE, 400, 'invalid_json'],
  ['a form post', 'name=a', { 'content-type': 'text/plain' }, 415, 'unsupported_media'],
  ['a body past 1 MB', `{"name":"${'a'.repeat(1_048_576)}"}`, JSON_TYPE, 413, 'body_too_large'],
  ['60,001 values', `[${Array(60_000).fill(0)}]`, JSON_TYPE, 413, 'too_many_values'],
  ['a NUL character', '{"name":"a\\u0000"}', JSON_TYPE, 422, 'invalid_characters'],
  ['half an emoji', '{"name":"a\\ud83c"}', JSON_TYPE, 422, 'invalid_characters'],
  ['an array', '[]', JSON_TYPE, 422, 'invalid_input'],
  [
    'deep nesting',
    `${'['.repeat(200_000)}"\\u0041"${']'.repeat(200_000)}`,
    JSON_TYPE,
    400,
    'bad_request',
  ],
])('refuses %s with a problem that names the cause', async (_, body, headers, status, code) => {
  const { admin } = await startServer();
  const answer = await admin.post('/roles', body, headers);
  expect(answer.headers['content-type']).toMatch(/^application\/problem\+json/);
  expect(answer.body).toMatchObject({ status, code, detail: expect.any(String) });
});

it('names at most 500 of the wrong fields', async () => {
  const { admin } = await startServer();
  const { body } = await admin.post('/selection/delete', { fileIds: Array(900).fill(0) });
  expect(Object.keys(body.fields)).toHaveLength(500);
});

it('takes JSON as Windows saves it, with a byte order mark and escaped emoji', async () => {
  const { admin } = await startServer();
  const body = '\ufeff{"name":"Lunch \\ud83c\\udf55"}\r\n';
  expect((await ok(admin.post('/roles', body, JSON_TYPE))).name).toBe('Lunch 🍕');
});

it('refuses a NUL or a broken escape in the address, and an unknown path', async () => {
  const { admin } = await startServer();
  const codes = ['/files?search=%00', '/files/%E0', '/nothing'].map(
    async path => (await admin.get(path)).body.code,
  );
  expect(await Promise.all(codes)).toEqual(['invalid_characters', 'bad_request', 'not_found']);
});

it('lets any origin call, with no cookies and nothing cached', async () => {
  const { admin, guest } = await startServer();
  const preflight = await guest.call('OPTIONS')('/me');
  expect(preflight.headers['access-control-allow-headers']).toContain('authorization');
  for (const { headers } of [await admin.get('/me'), await guest.get('/me')]) {
    expect(headers).toMatchObject({
      'access-control-allow-origin': '*',
      'cache-control': 'no-store',
    });
    expect(headers['set-cookie']).toBeUndefined();
  }
});

it('answers below a sub-path whether the proxy strips it or not', async () => {
  const { app } = await startServer({ options: { basePath: '/records' } });
  for (const url of ['/records/api/health', '/api/health']) {
    expect((await app.inject(url)).json().product).toBe('ecm');
  }
});

it('describes every route, each under its own name', async () => {
  const { guest } = await startServer();
  const { paths } = await ok(guest.get('/openapi.json'));
  const names = Object.values(paths).flatMap(path => Object.values(path).map(op => op.operationId));
  expect(names.sort()).toEqual(
    [...new Set(allRoutes.map(route => route.name)), 'getHealth'].sort(),
  );
  const invite = paths['/api/v1/users'].post.requestBody.content['application/json'].schema;
  expect(invite.required).toEqual(['email', 'displayName', 'roleId']);
});
