import { randomBytes, randomUUID } from 'node:crypto';
import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { describe, expect, it, onTestFinished } from 'vitest';
import { scratchFolder } from '../testing/places';
import { listKeys } from '../testing/upload';
import { openStorage } from './open';

const locations = {
  memory: async () => ':memory:',
  async disk() {
    const folder = await scratchFolder();
    onTestFinished(folder.remove);
    return folder.location;
  },
  ...(process.env.ECM_TEST_S3 && {
    async s3() {
      const url = new URL(process.env.ECM_TEST_S3);
      url.pathname = randomUUID();
      return url.href;
    },
  }),
};

describe.each(Object.keys(locations))('%s storage', driver => {
  const start = async () => openStorage(await locations[driver]());

  it('returns the bytes of a buffer, a stream and an empty object', async () => {
    const storage = await start();
    const chunks = Array.from({ length: 50 }, () => randomBytes(60_000));
    await storage.put('files/small', Buffer.from('abc'));
    await storage.put('files/large', Readable.from(chunks));
    await storage.touch('incoming/mark');

    expect(String(await storage.read('files/small'))).toBe('abc');
    expect((await buffer(await storage.get('files/large'))).equals(Buffer.concat(chunks))).toBe(
      true,
    );
    expect(await storage.read('incoming/mark')).toHaveLength(0);
  });

  it('includes the end of a range', async () => {
    const storage = await start();
    await storage.put('files/a', Buffer.from('0123456789'));
    expect(String(await buffer(await storage.get('files/a', { start: 2, end: 4 })))).toBe('234');
  });

  it('has nothing for a deleted key, and deletes twice', async () => {
    const storage = await start();
    await storage.put('derived/a/thumb', Buffer.from('x'));
    await storage.delete('derived/a/thumb');
    await storage.delete('derived/a/thumb');
    expect(await storage.get('derived/a/thumb')).toBeUndefined();
    expect(await storage.read('derived/a/thumb')).toBeUndefined();
  });

  it.each([0, 3])('keeps nothing of a stream that fails after %i chunks', async count => {
    const storage = await start();
    await storage.put('files/old', Buffer.from('old'));
    async function* failing() {
      yield* Array.from({ length: count }, () => randomBytes(400_000));
      throw new Error('cut off');
    }
    await expect(storage.put('files/new', Readable.from(failing()))).rejects.toThrow('cut off');
    await expect(storage.put('files/old', Readable.from(failing()))).rejects.toThrow('cut off');
    expect(await listKeys(storage)).toEqual(['files/old']);
    expect(String(await storage.read('files/old'))).toBe('old');
  });

  it('lists what lies below a prefix', async () => {
    const storage = await start();
    const keys = ['derived/a/1.jpg', 'derived/a/2.jpg', 'derived/ab/1.jpg', 'files/a'];
    await Promise.all(keys.map(key => storage.put(key, Buffer.from('xy'))));

    expect(await listKeys(storage, 'derived/a/')).toEqual(keys.slice(0, 2));
    expect(await listKeys(storage, 'derived/none/')).toEqual([]);
    expect(await listKeys(storage)).toEqual(keys);
    const { value } = await storage.list('files/')[Symbol.asyncIterator]().next();
    expect(value).toEqual({ key: 'files/a', size: 2, modifiedAt: expect.any(Date) });
  });
});

it('refuses a key that would leave the folder on disk', async () => {
  const storage = await openStorage(await locations.disk());
  await expect(storage.read('files/../../x')).rejects.toThrow('Not a storage key');
});
