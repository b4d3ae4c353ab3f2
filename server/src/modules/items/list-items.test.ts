import { fold } from '@ecm/core/common';
import fc from 'fast-check';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { openTestServer } from '../../testing';
import { addRecordSet, INVOICE_FIELDS } from '../../testing/records';

const NOTES = ['Größe März', 'Café "Nord" 100%', 'a_b\\c', '請求書', 'OR NOT *'];
const REGION = {
  key: 'region',
  label: 'Region',
  type: 'select',
  options: ['North', 'South', ...Array.from({ length: 60 }, (_, index) => `Zone ${index}`)],
};

/** Enough entries for each way of finding a page, with rare, common and empty values. */
const valuesOf = index => ({
  number: `R-${index}`,
  amount: index % 3 ? (((index * 7919) % 400) - 100).toFixed(2) : undefined,
  status: index % 97 === 0 ? 'Disputed' : index % 5 ? 'Paid' : 'Open',
  // These options use up the bits of the sort index, so that South has none.
  region: index < 60 && index > 0 ? `Zone ${index}` : index % 7 || index === 0 ? 'North' : 'South',
  note: index % 11 ? `common ${NOTES[index % 5]}` : undefined,
});

let server;
let set;
const entries = [];

beforeAll(async () => {
  server = await openTestServer();
  const fields = [...INVOICE_FIELDS, REGION];
  const before = await addRecordSet(server.admin, { fields });
  set = await addRecordSet(server.admin, { fields });
  const after = await addRecordSet(server.admin, { fields });
  await Promise.all([before.add(valuesOf(1)), after.add(valuesOf(1))]);
  for (let index = 0; index < 700; index++) {
    entries.push((await set.add(valuesOf(index))).values);
  }
}, 120_000);
afterAll(() => server.close());

const textOf = values => fold([values.number, values.status, values.region, values.note].join(' '));

function expected({ search, status, region, sort }) {
  const found = entries.filter(
    values =>
      search.split(' ').every(word => textOf(values).includes(fold(word))) &&
      (!status || values.status === status) &&
      (!region || values.region === region),
  );
  const key = sort.replace('-', '');
  const sign = sort === key && key ? 1 : -1;
  const byAge = sign > 0 ? found : found.toReversed();
  const rank = values => Number(key === 'number' ? values.number.slice(2) : values[key]);
  const filled = byAge.filter(values => values[key]).sort((a, b) => sign * (rank(a) - rank(b)));
  return [...filled, ...byAge.filter(values => !values[key])];
}

describe('the result list', () => {
  it('pages any mix of search, filters and order as a plain sort of all entries would', async () => {
    const queries = fc.record({
      search: fc.constantFrom('', '', 'COMMON', 'grosse', 'rz', 'common é', 'r-69', 'nothing'),
      status: fc.constantFrom('', '', 'Paid', 'Open', 'Disputed'),
      region: fc.constantFrom('', '', 'North', 'North', 'South', 'Zone 49'),
      sort: fc.constantFrom('', 'amount', '-amount', 'number', '-number', 'date', '-document'),
      place: fc.integer({ min: 0, max: 10 }),
    });
    const property = fc.asyncProperty(queries, async query => {
      const { search, sort, status, region, place } = query;
      const all = expected(query);
      const page = 1 + Math.floor((place / 10) * (all.length / 50 + 0.5));
      const list = await set.list({
        search,
        sort,
        page,
        'filter[status]': status,
        'filter[region]': region,
      });
      expect(list).toMatchObject({ total: all.length, page, pageSize: 50 });
      expect(list.items.map(item => item.values)).toEqual(all.slice(page * 50 - 50, page * 50));
    });
    await fc.assert(property, { seed: 8, numRuns: 300 });
  }, 60_000);

  it.each(['amount', '-amount'])(
    'shows each entry once across the pages, sorted by %s',
    async sort => {
      const pages = await Promise.all(
        Array.from({ length: 15 }, (_, index) => set.list({ sort, page: index + 1 })),
      );
      expect(pages.flatMap(page => page.items.map(item => item.values))).toEqual(
        expected({ search: '', sort }),
      );
    },
  );

  it.each([
    '"nord"',
    '"',
    '100%',
    '%',
    'a_b',
    '_',
    'b\\c',
    '請求書',
    '請',
    'OR NOT',
    '*',
    ' MÄRZ ',
  ])('searches for %s as text', async search => {
    const { length } = expected({ search, sort: '' });
    expect(length).toBeGreaterThan(0);
    expect((await set.list({ search })).total).toBe(length);
  });

  it.each(['sort=constructor', 'sort=-', 'filter[__proto__x]=1', 'filter[note]=x', 'page=0'])(
    'refuses %s',
    async query => {
      expect((await server.admin.get(`${set.path}/items?${query}`)).status).toBe(422);
    },
  );
});
