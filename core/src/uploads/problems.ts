import type { ProblemTable } from '../problems/table';

export const uploadsProblems = {
  upload_incomplete: [400, 'The upload broke off before its end. Nothing was stored.'],
  upload_key_reused: [409, 'This idempotency key was already used for a different upload.'],
  file_too_large: [413, 'The file is larger than {{max}} MB.'],
  range_outside_file: [416, 'The range lies outside the file, which has {{size}} bytes.'],
  file_empty: [422, 'The file is empty.'],
  size_mismatch: [422, '{{received}} of {{declared}} bytes arrived. Nothing was stored.'],
  one_file_only: [422, 'Only a scan may have several files.'],
  too_many_pages: [422, 'A scan has at most {{max}} pages.'],
  content_missing: [500, 'The content of this file is missing from the server’s storage.'],
} as const satisfies ProblemTable;
