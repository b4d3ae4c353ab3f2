/** The first answer to an upload with an idempotency key. It lasts as long as the file. */
export interface UploadReceiptRow {
  userId: string;
  key: string;
  fileId: string;
  /** Tells a repeat from another upload under the same key. */
  fingerprint: string;
  /** JSON. */
  reply: string;
}

/** A purged file whose bytes are still to be deleted. */
export interface DiscardedFileRow {
  id: string;
  storageKey: string;
}

/** An object that the sweep gave up on. Should its upload still be running, it gets no row. */
export interface AbandonedObjectRow {
  storageKey: string;
  abandonedAt: string;
}

export interface UploadsTables {
  uploadReceipts: UploadReceiptRow;
  discardedFiles: DiscardedFileRow;
  abandonedObjects: AbandonedObjectRow;
}
