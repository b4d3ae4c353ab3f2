import type { TextState } from '@ecm/core/documents';

export interface FileTextRow {
  fileId: string;
  /** The file's folded name, which a trigger keeps current, so one index answers for both. */
  name: string;
  /** The two halves of an `AlignedText`. */
  folded: string;
  shown: string;
}

export interface DocumentRow {
  fileId: string;
  textState: TextState;
  pageCount: number | null;
}

export interface DocumentJobRow {
  fileId: string;
  stage: 'open' | 'recognise';
  /** JSON: the pages that still wait for recognition. */
  pages: string;
  /** The state that the file gets after the last of them. */
  outcome: TextState;
  /** Counts up when the job is taken, so one that ends the server is not taken for ever. */
  tries: number;
  /** When the job may be taken. While it is held, this is the end of the lease. */
  dueAt: string;
  leaseId: string | null;
}

export interface ArchiveLinkRow {
  codeHash: string;
  /** The session that asked. The link works only while that one does, and with its rights. */
  tokenHash: string;
  /** JSON: a `Selection`. */
  selection: string;
  expiresAt: string;
}

export interface DocumentsTables {
  archiveLinks: ArchiveLinkRow;
  fileTexts: FileTextRow;
  documents: DocumentRow;
  documentJobs: DocumentJobRow;
}
