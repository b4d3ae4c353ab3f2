import { cacheStorage } from '@platform/key-value';
import { CACHE_LIMITS, cacheService } from './cache.service';

test('the oldest entries go when there are too many', async () => {
  for (let page = 0; page <= CACHE_LIMITS.entries; page++) {
    await cacheService.write('a', `page${page}`, page);
  }
  expect(await cacheService.read('a', 'page0')).toBeUndefined();
  expect(await cacheService.read('a', 'page1')).toEqual({ data: 1 });
});

test('the total size is capped, and a reply that is too large also ends its older copy', async () => {
  const large = 'x'.repeat(CACHE_LIMITS.entrySize - 2);
  for (const key of 'abcdefg') {
    await cacheService.write('a', key, large);
  }
  await cacheService.write('a', 'g', `${large}x`);
  const kept = await Promise.all(
    [...'abcdefg'].map(async key => ((await cacheService.read('a', key)) ? key : '')),
  );
  expect(kept.join('')).toBe('cdef');
});

test("a wipe takes a write that is under way, and leaves other users' entries", async () => {
  await cacheService.write('ab', 'list', 2);
  void cacheService.write('a', 'list', 1);
  await cacheService.wipe('a');
  expect(await cacheService.read('a', 'list')).toBeUndefined();
  expect(await cacheService.read('ab', 'list')).toEqual({ data: 2 });
});

test("another version's entries are not read, and go at the first write", async () => {
  await cacheStorage.setItem('a/0.1/list', '1');
  expect(await cacheService.read('a', 'list')).toBeUndefined();
  await cacheService.write('a', 'other', 2);
  expect(await cacheStorage.getItem('a/0.1/list')).toBeNull();
});
