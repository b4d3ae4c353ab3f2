import { randomUUID } from 'node:crypto';
import type { Database } from '../db/database';
import { fileNameColumns } from '../modules/files/free-name';
import { countFiles } from '../modules/folders/file-counts';

/** Rows for "Invoice 1.txt" and so on, with no bytes behind them. Returns their ids. */
export async function seedFiles(
  database: Database,
  userId: string,
  folderId: string,
  count: number,
) {
  const rows = Array.from({ length: count }, (_, index) => ({
    id: randomUUID(),
    folderId,
    ...fileNameColumns(`Invoice ${index + 1}.txt`),
    mimeType: 'text/plain',
    sizeBytes: 1 + (index % 3),
    sha256: String(index).padStart(64, '0'),
    storageKey: `files/${randomUUID()}`,
    uploadedBy: userId,
    uploadedAt: '2026-03-01T08:00:00.000Z',
  }));
  await database.write(async trx => {
    for (let start = 0; start < count; start += 1000) {
      await trx
        .insertInto('files')
        .values(rows.slice(start, start + 1000))
        .execute();
    }
    await countFiles(trx, rows, 1);
  });
  return rows.map(row => row.id);
}
