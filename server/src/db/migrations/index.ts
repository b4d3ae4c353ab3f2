import type { Migration } from '../database';
import { createAccounts } from './0001-accounts';
import { createFiles } from './0002-files';
import { createUploads } from './0003-uploads';
import { createDocuments } from './0004-documents';
import { createRecords } from './0005-records';
import { createSchedule } from './0006-schedule';

/** In the order they run. A released migration is never changed. */
export const migrations: Record<string, Migration> = {
  '0001-accounts': createAccounts,
  '0002-files': createFiles,
  '0003-uploads': createUploads,
  '0004-documents': createDocuments,
  '0005-records': createRecords,
  '0006-schedule': createSchedule,
};
