// Has the built program write a small store and its backup, which later releases must still open.
import assert from 'node:assert/strict';
import { cp, mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { gzipSync } from 'node:zlib';
import { PRODUCT_VERSION } from '@ecm/core/common';
import { ok } from '../e2e/support/api';
import { runProgram } from '../e2e/support/program';
import { startServer } from '../e2e/support/server';
import { fillSampleStore } from '../server/src/testing/sample-store';

const target = join('server/fixtures', PRODUCT_VERSION);
const server = await startServer();
const { admin, data } = server;
try {
  await fillSampleStore(admin);
  while ((await ok(admin.get('/files?search=roof'))).total === 0) {
    await sleep(200);
  }
  await server.stop();
  // No private key belongs in the repository.
  await rm(join(data, 'tls'), { recursive: true });
  const { code, stderr } = await runProgram(['backup', join(data, 'backup.tar'), '--data', data]);
  assert.equal(code, 0, stderr);

  await rm(target, { recursive: true, force: true });
  await mkdir(target, { recursive: true });
  await cp(join(data, 'objects/files'), join(target, 'objects/files'), { recursive: true });
  for (const name of ['ecm.db', 'backup.tar']) {
    await writeFile(join(target, `${name}.gz`), gzipSync(await readFile(join(data, name))));
  }
  console.log(`Wrote ${target}`);
} finally {
  await server.close();
}
