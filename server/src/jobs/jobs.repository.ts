import { randomUUID } from 'node:crypto';
import { instantAfter, MINUTE_MS } from '@ecm/core/common';
import type { Context } from '../context';
import type { Db } from '../db/database';
import { prepared } from '../db/prepared';
import type { DocumentJobRow } from '../db/tables/documents';

/** How long a job stays with a process that has stopped renewing it. */
export const LEASE_MS = MINUTE_MS;

export type Stage = DocumentJobRow['stage'];
export type Job = DocumentJobRow & { leaseId: string; storageKey: string; mimeType: string };

const selectDue = prepared((db, { stage, now }: { stage: Stage; now: string }) =>
  db
    .selectFrom('documentJobs')
    .innerJoin('files', 'files.id', 'documentJobs.fileId')
    .selectAll('documentJobs')
    .select(['storageKey', 'mimeType'])
    .where('stage', '=', stage)
    .where('dueAt', '<=', now)
    .orderBy('dueAt')
    .limit(1),
);

/** Leases the job that has waited longest. With none due, it takes no write lock. */
export async function takeJob(context: Context, stage: Stage): Promise<Job | undefined> {
  const next = async (db: Db) =>
    (await selectDue(db, { stage, now: context.now().toISOString() }))[0];
  if (!(await next(context.database.read))) {
    return undefined;
  }
  return context.database.write(async trx => {
    const job = await next(trx);
    if (!job) {
      return undefined;
    }
    const dueAt = instantAfter(context.now(), LEASE_MS);
    const lease = { leaseId: randomUUID(), tries: job.tries + 1, dueAt };
    await trx.updateTable('documentJobs').set(lease).where('fileId', '=', job.fileId).execute();
    return { ...job, ...lease };
  });
}

/** Changes the job, or ends it with `null`. False if the lease has passed on or the file is gone. */
export async function changeJob(
  trx: Db,
  { fileId, leaseId }: Job,
  change: Partial<DocumentJobRow> | null,
): Promise<boolean> {
  const held = await trx
    .selectFrom('documentJobs')
    .select('fileId')
    .where('fileId', '=', fileId)
    .where('leaseId', '=', leaseId)
    .executeTakeFirst();
  if (held && change) {
    await trx.updateTable('documentJobs').set(change).where('fileId', '=', fileId).execute();
  } else if (held) {
    await trx.deleteFrom('documentJobs').where('fileId', '=', fileId).execute();
  }
  return held !== undefined;
}
