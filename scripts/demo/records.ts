import { setTemplate, type TemplateId } from '@ecm/core/records';
import { addDays } from '@ecm/core/schedule';
import { ok, type Api } from '../../e2e/support/api';
import { CUSTOMERS, emailOf, invoicesUntil, SUPPLIERS } from './firm';

interface Papers {
  invoiceFileIds: string[];
  leaseFileId: string;
}

export async function fillRecords(
  admin: Api,
  today: string,
  { invoiceFileIds, leaseFileId }: Papers,
) {
  async function addSet(template: TemplateId, entries: object[]) {
    const { administratorsOnly, ...design } = setTemplate(template, 'en');
    const closedTo = administratorsOnly ? ['member', 'editor'] : [];
    const access = closedTo.map(roleId => ({ roleId, canRead: false, canWrite: false }));
    const { id } = await ok(admin.post('/record-sets', { ...design, access }));
    let lastItemId = '';
    for (const values of entries) {
      lastItemId = (await ok(admin.post(`/record-sets/${id}/items`, { values }))).id;
    }
    return { id: id as string, lastItemId };
  }

  await addSet('employees', [
    { name: 'Sam Sample', position: 'Master baker', start: addDays(today, -1500) },
    { name: 'Pat Placeholder', position: 'Shop assistant', start: addDays(today, -400) },
  ]);
  await addSet(
    'suppliers',
    SUPPLIERS.map(({ name, goods }) => ({ name, email: emailOf(name), notes: goods })),
  );
  await addSet(
    'customers',
    CUSTOMERS.map((name, index) => ({ name, number: `C-${101 + index}`, email: emailOf(name) })),
  );
  await addSet('contracts', [
    {
      title: 'Shop lease',
      party: 'Sample Estates',
      start: addDays(today, -1800),
      renews: true,
      cost: '21600.00',
      status: 'Active',
      document: leaseFileId,
    },
  ]);
  const invoices = await addSet(
    'invoices',
    invoicesUntil(today)
      .map(({ goods, ...invoice }, age) => ({
        ...invoice,
        notes: goods,
        document: invoiceFileIds[age],
      }))
      .reverse(),
  );
  return { invoiceSetId: invoices.id, invoiceItemId: invoices.lastItemId };
}
