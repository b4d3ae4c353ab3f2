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
  return {
    ...set,
    path,
    add: (values, fileIds?: string[]) => ok(admin.post(`${path}/items`, { values, fileIds })),
    list: (query = {}) => ok(admin.get(`${path}/items?${new URLSearchParams(query)}`)),
  };
}
