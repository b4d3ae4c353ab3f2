import { SECOND_MS } from '../common';

export const MAX_SCAN_PAGES = 200;
export const MAX_IDEMPOTENCY_KEY_LENGTH = 200;

/** For each text field of an upload. A name this long is shortened; a longer one is refused. */
export const MAX_UPLOAD_FIELD_BYTES = 65_536;

/** A transfer fails after this long without progress. */
export const STALL_MS = 20 * SECOND_MS;
