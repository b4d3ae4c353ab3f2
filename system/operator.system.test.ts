import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { describe, expect, it, onTestFinished } from 'vitest';
import { ok } from '../e2e/support/api';
import { runProgram } from '../e2e/support/program';
import { ADMIN, startServer } from '../e2e/support/server';
import { testFolder, testPostgres } from '../server/src/testing/stores';

async function start(args: string[] = []) {
  const server = await startServer({ args });
  onTestFinished(server.close);
  return {
    ...server,
    run: (...command: string[]) => runProgram([...command, '--data', server.data, ...args]),
  };
}

const refusal = (text: string) => ({ code: 1, stdout: '', stderr: expect.stringContaining(text) });
const onStore = (folder: string) => [
  ['backup', join(folder, 'ecm.tar')],
  ['verify'],
  ['licence'],
  ['reset-password', ADMIN.email],
];

describe.each([
  ['SQLite', async () => []],
  ['PostgreSQL', async () => ['--database', await testPostgres()]],
])('while a server runs on %s', (_, flags) => {
  it('reset-password lets a locked-out administrator in at once, and ends old sessions', async () => {
    const { admin, guest, run, signIn } = await start(await flags());
    for (let tries = 0; tries < 10; tries++) {
      await guest.post('/sessions', { ...ADMIN, password: 'forgotten' });
    }
    expect((await guest.post('/sessions', ADMIN)).status).toBe(429);

    const { stdout } = await run('reset-password', ' Admin@Office.example ');

    const rescued = await signIn({ ...ADMIN, password: /password: (\S+)/.exec(stdout)![1] });
    expect((await rescued.get('/users')).status).toBe(200);
    expect((await admin.get('/users')).status).toBe(401);
    expect((await guest.post('/sessions', ADMIN)).status).toBe(401);
  });

  it('licence changes the limits at once, and keeps the one that is not given', async () => {
    const { admin, run, addUser } = await start(await flags());
    for (let seat = 2; seat <= 5; seat++) {
      await addUser('member');
    }
    await expect(addUser('member')).rejects.toThrow('User limit reached (5)');

    expect((await run('licence', '--users', '6')).stdout).toBe(
      'Users: 5 of 6\nItems: 0 of 10000\n',
    );
    await addUser('member');
    await run('licence', '--items', '250.000');
    expect((await ok(admin.get('/store'))).licenceLimits).toEqual({
      stores: 1,
      users: 6,
      items: 250_000,
    });
    expect((await run('licence', '--users', '2')).stdout).toContain('Nothing is removed');
  });
});

it('refuses an unknown or deactivated user, and a limit that is no whole number', async () => {
  const { admin, run, addUser } = await start();
  const { userId, email } = await addUser('member');
  await ok(admin.patch(`/users/${userId}`, { status: 'deactivated' }));

  expect(await run('reset-password', 'nobody@office.example')).toMatchObject(refusal(ADMIN.email));
  expect(await run('reset-password', email)).toMatchObject(refusal('is deactivated'));
  for (const limit of ['0', '-5', '2.5', '1e3', 'many', '3000000000']) {
    expect(await run('licence', `--users=${limit}`)).toMatchObject(refusal('whole number'));
  }
});

it('creates no store where there is none', async () => {
  const data = await testFolder();
  for (const flags of [[], ['--database', await testPostgres()]]) {
    for (const command of onStore(data)) {
      expect(await runProgram([...command, '--data', data, ...flags])).toMatchObject(
        refusal('no data store'),
      );
    }
  }
  expect(await readdir(data)).toEqual([]);
});

it('refuses the store of a newer release, and leaves it untouched', async () => {
  const { data, run, stop } = await start();
  await stop();
  new Sqlite(join(data, 'ecm.db')).exec("insert into migrations values ('9999-later')").close();
  const contents = async () => ({
    names: await readdir(data, { recursive: true }),
    database: await readFile(join(data, 'ecm.db'), 'base64'),
  });
  const before = await contents();

  for (const command of [['serve', '--host', '127.0.0.1', '--port', '0'], ...onStore(data)]) {
    expect(await run(...command)).toMatchObject(refusal('written by a newer release'));
  }
  expect(await contents()).toEqual(before);
});
