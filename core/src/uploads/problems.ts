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
  proxy_limit: [
    0,
    'A proxy in front of the server refused this size. Ask your administrator to raise its limit.',
  ],
  transfer_stalled: [
    0,
    'Nothing moved for {{seconds}} seconds. Check your connection and try again.',
  ],
  file_unreadable: [0, 'This device could not read the file.'],
  camera_refused: [
    0,
    'ECM may not use the camera. You can allow it in the settings of this device.',
  ],
  photos_refused: [
    0,
    'ECM may not read your photos. You can allow it in the settings of this device.',
  ],
  camera_missing: [0, 'This device has no camera that ECM can use.'],
} as const satisfies ProblemTable;
