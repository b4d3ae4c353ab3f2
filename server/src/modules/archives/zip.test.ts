import { buffer } from 'node:stream/consumers';
import { expect, it } from 'vitest';
import { openStorage } from '../../storage/open';
import { streamZip } from './zip';

it.each([1, 500, 900, 1500])('announces the size that it sends for %i files', async count => {
  const storage = await openStorage(':memory:');
  await storage.put('files/a', Buffer.from('a'));
  const files = Array.from({ length: count }, (_, index) => ({
    path: `Belege/Größe ${index}.pdf`,
    sizeBytes: 1,
    sha256: '',
    uploadedAt: '2026-03-02T08:00:00.000Z',
    storageKey: 'files/a',
  }));
  const { stream, size } = await streamZip(storage, { folders: ['Belege'], files }, 'en');
  expect((await buffer(stream)).length).toBe(size);
});
