import { INBOX_ID } from '@ecm/core/files';
import { ok, type Api } from '../../e2e/support/api';
import { invoicesUntil } from './firm';
import { invoicePaper, letter } from './papers';

const FILED_INVOICES = 8;

export async function fillFiles(admin: Api, today: string) {
  const addFolder = async (folder: object): Promise<string> =>
    (await ok(admin.post('/folders', folder))).id;
  const upload = async (folderId: string, name: string, content: Buffer): Promise<string> =>
    (await ok(admin.upload(folderId, `${name}.pdf`, content, { kind: 'document' }))).id;

  const accounting = await addFolder({ name: 'Accounting' });
  const invoiceFolderId = await addFolder({ name: 'Invoices', parentId: accounting });
  await addFolder({ name: 'Bank statements', parentId: accounting });
  const contracts = await addFolder({ name: 'Contracts' });
  await addFolder({ name: 'Personnel', readRoleIds: [], writeRoleIds: [] });

  const invoiceFileIds = [];
  for (const invoice of invoicesUntil(today).slice(0, FILED_INVOICES)) {
    invoiceFileIds.push(
      await upload(
        invoiceFolderId,
        `${invoice.number} ${invoice.party}`,
        await invoicePaper(invoice),
      ),
    );
  }
  const lease = await letter('Sample Estates', 'Shop lease', [
    'The shop and bakehouse at 1 Sample Street.',
    'Notice: three months.',
  ]);
  const leaseFileId = await upload(contracts, 'Shop lease', lease);

  for (const [sender, subject, text] of [
    ['Sample Mills', 'Delivery note', 'Twelve sacks of rye flour.'],
    ['Demo Energy', 'Meter reading', 'Please send us your reading this month.'],
    ['Exampleton Council', 'Market stall permit', 'Your stall is approved for the spring market.'],
  ] as const) {
    await upload(INBOX_ID, subject, await letter(sender, subject, [text]));
  }
  return { invoiceFolderId, invoiceFileIds, leaseFileId };
}
