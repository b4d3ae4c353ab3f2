import { expect, it } from 'vitest';
import { startServer } from '../testing/vitest';

const addCode = (trx, codeHash) =>
  trx.insertInto('setupCodes').values({ codeHash, expiresAt: '2099' }).execute();
const codes = async db =>
  (await db.selectFrom('setupCodes').select('codeHash').orderBy('codeHash').execute()).map(
    row => row.codeHash,
  );

it('undoes a failed write alone when several share a commit', async () => {
  const { database } = (await startServer()).context;
  const outcomes = await Promise.allSettled([
    database.write(trx => addCode(trx, 'a')),
    database.write(trx => addCode(trx, 'b').then(() => Promise.reject(new Error('refused')))),
    database.write(trx => addCode(trx, 'c').then(() => addCode(trx, 'a'))),
    database.write(trx => addCode(trx, 'd')),
  ]);
  expect(outcomes.map(outcome => outcome.status[0]).join('')).toBe('frrf');
  expect(await codes(database.read)).toEqual(['a', 'd']);
});

it('shows readers nothing before the commit', async () => {
  const { database } = (await startServer()).context;
  const seen = await database.write(trx => addCode(trx, 'a').then(() => codes(database.read)));
  expect([seen, await codes(database.read)]).toEqual([[], ['a']]);
});
