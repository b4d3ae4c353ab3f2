import { once } from 'node:events';
import { createServer } from 'node:http';
import { Readable } from 'node:stream';
import { expect, it, onTestFinished } from 'vitest';
import { listKeys } from '../testing/upload';
import { openStorage } from './open';
import { readS3Address } from './s3-address';

/** Answers every request with one status, after those in `first`. A test can change both. */
async function startBucket(status) {
  const bucket = { status, first: [], location: '' };
  const server = createServer((request, reply) =>
    request.resume().on('end', () => reply.writeHead(bucket.first.shift() ?? bucket.status).end()),
  );
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const stop = () => void server.close().closeAllConnections();
  onTestFinished(stop);
  bucket.location = `s3://k:hidden@papers?endpoint=http://127.0.0.1:${server.address().port}`;
  return Object.assign(bucket, { stop });
}

it('reads everything from the URL', () => {
  const url = 's3://key:a%2Fb@papers/office//ecm?endpoint=http://127.0.0.1:9000&region=eu-1';
  expect(readS3Address(url, { AWS_REGION: 'other' })).toEqual({
    bucket: 'papers',
    prefix: 'office/ecm/',
    region: 'eu-1',
    endpoint: 'http://127.0.0.1:9000',
    credentials: { accessKeyId: 'key', secretAccessKey: 'a/b' },
  });
});

it('takes the standard variables, and refuses to go without credentials', () => {
  const env = { AWS_ACCESS_KEY_ID: 'k', AWS_SECRET_ACCESS_KEY: 's', AWS_REGION: 'eu-2' };
  expect(readS3Address('s3://papers', env)).toMatchObject({
    prefix: '',
    region: 'eu-2',
    credentials: { accessKeyId: 'k', secretAccessKey: 's' },
  });
  expect(() => readS3Address('s3://papers', {})).toThrow('needs a key and a secret');
  expect(() => readS3Address('s3://key:a/b@papers', {})).toThrow('%2F');
});

it('says at the start that the key is refused', async () => {
  const { location } = await startBucket(403);
  await expect(openStorage(location)).rejects.toThrow('"papers" cannot be used: it answered 403');
});

it('starts when another process makes the bucket first', async () => {
  const bucket = await startBucket(200);
  bucket.first = [404, 409];
  await openStorage(bucket.location);
  expect(bucket.first).toEqual([]);
});

it('reports a full bucket, and one that is away', async () => {
  const bucket = await startBucket(200);
  const storage = await openStorage(bucket.location);
  const put = () => storage.put('files/a', Readable.from([Buffer.from('x')]));

  bucket.status = 507;
  await expect(put()).rejects.toMatchObject({ code: 'storage_full' });

  bucket.stop();
  for (const call of [
    put,
    () => storage.get('a'),
    () => storage.delete('a'),
    () => listKeys(storage),
  ]) {
    await expect(call()).rejects.toMatchObject({ code: 'unavailable' });
  }
});
