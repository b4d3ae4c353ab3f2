import { ok } from '../../e2e/support/api';
import type { RunningServer } from '../../e2e/support/server';
import { fillFiles } from './files';
import { fillRecords } from './records';
import { fillSchedule } from './schedule';

/** Fills a new store with a fictional bakery through the public API, dated around today. */
export async function fillDemo(server: RunningServer) {
  const { admin } = server;
  await ok(admin.patch('/store', { name: 'Example Bakery' }));
  await ok(admin.patch('/me', { displayName: 'Alex Example' }));
  const editor = await server.addUser('editor', 'Sam Sample');
  const member = await server.addUser('member', 'Pat Placeholder');
  await ok(
    admin.post('/users', {
      email: 'new@office.example',
      displayName: 'Dana Demo',
      roleId: 'member',
    }),
  );

  const { date: today } = await ok(admin.get('/time/clock'));
  const files = await fillFiles(admin, today);
  const records = await fillRecords(admin, today, files);
  const schedule = await fillSchedule({ admin, editor, member });
  return { editor, member, ...files, ...records, ...schedule };
}
