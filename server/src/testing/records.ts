import { ok, type Client } from './client';

export const INVOICE_FIELDS = [
  { key: 'number', label: 'Invoice number', type: 'text', required: true, showInList: true },
  { key: 'amount', label: 'Amount', type: 'money', showInList: true },
  {
    key: 'status',
    label: 'Status',
    type: 'select',
    options: ['Open', 'Disputed', 'Paid'],
    showInList: true,
  },
  { key: 'date', label: 'Date', type: 'date' },
  { key: 'note', label: 'Note', type: 'text' },
  { key: 'document', label: 'Document', type: 'fileLink' },
];

/** Creates a record set, by default of invoices, with short ways to its calls. */
export async function addRecordSet(admin: Client, design = {}) {
  const set = await ok(
    admin.post('/record-sets', { name: 'Invoices', fields: INVOICE_FIELDS, ...design }),
  );
  const path = `/record-sets/${set.id}`;
  const add = (values, fileIds?: string[]) => ok(admin.post(`${path}/items`, { values, fileIds }));
  return {
    ...set,
    path,
    add,
    /** Adds the entries R-1 to R-`count`, many at a time. */
    async fill(count: number, valuesOf = (index: number): object => ({ number: `R-${index}` })) {
      for (let first = 1; first <= count; first += 50) {
        const length = Math.min(50, count - first + 1);
        await Promise.all(Array.from({ length }, (_, step) => add(valuesOf(first + step))));
      }
    },
    list: (query = {}) => ok(admin.get(`${path}/items?${new URLSearchParams(query)}`)),
  };
}
