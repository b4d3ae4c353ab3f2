import { readdirSync } from 'node:fs';
import { cp, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { PRODUCT_VERSION } from '@ecm/core/common';
import { sql } from 'kysely';
import { describe, expect, it } from 'vitest';
import { verifyStore } from '../backup/verify';
import { readSampleStore, SAMPLE_STORE } from '../testing/sample-store';
import { administratorOf, openPlaces, quietly, restored, testFolder } from '../testing/stores';
import { openDatabase } from './open';

const FIXTURES = join(__dirname, '../../fixtures');
const releases = readdirSync(FIXTURES);

async function unpacked(release: string, name: string): Promise<string> {
  const file = join(await testFolder(), name);
  await writeFile(file, gunzipSync(await readFile(join(FIXTURES, release, `${name}.gz`))));
  return file;
}

async function schemaOf(file: string) {
  const database = await openDatabase(file, new Date());
  const query = sql`select name, sql from sqlite_schema where name not like 'sqlite_stat%' order by name`;
  return (await query.execute(database.read).finally(database.close)).rows;
}

it('has a store of this release, written by `npm run fixture`', () => {
  expect(releases).toContain(PRODUCT_VERSION);
});

describe.each(releases)('the store of release %s', release => {
  it('opens with all its data', async () => {
    const places = { database: await unpacked(release, 'ecm.db'), storage: await testFolder() };
    await cp(join(FIXTURES, release, 'objects'), places.storage, { recursive: true });

    expect(await readSampleStore(await administratorOf(places))).toEqual(SAMPLE_STORE);
    const { engine, storage } = await openPlaces(places);
    expect(await verifyStore(engine, storage, quietly)).toEqual({ fileCount: 3, faults: [] });
  });

  it('upgrades to the tables of a new store, so no released migration has changed', async () => {
    expect(await schemaOf(await unpacked(release, 'ecm.db'))).toEqual(await schemaOf(':memory:'));
  });

  it('restores from its backup', async () => {
    const { places } = await restored(await unpacked(release, 'backup.tar'));

    expect(await readSampleStore(await administratorOf(places))).toEqual(SAMPLE_STORE);
  });
});
