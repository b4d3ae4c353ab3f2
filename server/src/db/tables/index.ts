import type { AccountsTables } from './accounts';
import type { FilesTables } from './files';
import type { UploadsTables } from './uploads';
import type { DocumentsTables } from './documents';
import type { RecordsTables } from './records';
import type { ScheduleTables } from './schedule';

export type Tables = { migrations: { name: string } } & AccountsTables &
  FilesTables &
  UploadsTables &
  DocumentsTables &
  RecordsTables &
  ScheduleTables;
