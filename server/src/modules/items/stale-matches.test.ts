import { expect, it } from 'vitest';
import { addRecordSet, INVOICE_FIELDS } from '../../testing/records';
import { startServer } from '../../testing/vitest';
import { changeSet } from '../record-sets/record-sets';
import { findSet } from '../record-sets/record-sets.repository';
import { refreshStaleSearches } from './refresh-search';

it('searches rightly before, and without waiting for, the rewrite after a field is removed', async () => {
  const { admin, context } = await startServer();
  const set = await addRecordSet(admin);
  await set.fill(600, index => ({
    number: index % 10 === 0 ? `Secret ${index}` : `R-${index}`,
    status: index % 20 === 0 ? 'Paid' : 'Open',
    note: 'Secret',
  }));
  const fields = INVOICE_FIELDS.filter(({ key }) => key !== 'note').map(field => ({
    options: [],
    ...field,
  }));
  await context.database.write(trx => changeSet(trx, set.id, { fields }));

  const queries = [
    { search: 'secret' },
    { search: 'ec', page: 2 },
    { search: 'secret', sort: '-number' },
    { search: 'secret', sort: 'amount' },
    { search: 'secret', 'filter[status]': 'Open' },
    { search: 'secret', 'filter[status]': 'Paid', sort: 'number' },
  ];
  const answers = () => Promise.all(queries.map(set.list));
  const early = await answers();
  expect(early.map(page => page.total)).toEqual([60, 60, 60, 60, 30, 30]);
  expect((await findSet(context.database.read, set.id)).searchStaleAfter).not.toBeNull();

  await refreshStaleSearches(context);
  expect(await answers()).toEqual(early);
});
