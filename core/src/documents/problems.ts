import type { ProblemTable } from '../problems/table';

export const documentsProblems = {
  image_unreadable: [422, 'This picture is damaged or in a format that cannot be read.'],
  image_too_large: [422, 'This picture has more than {{max}} megapixels.'],
  document_locked: [422, 'This file is password-protected.'],
  document_damaged: [422, 'This file is damaged and cannot be shown.'],
  document_too_complex: [422, 'This file takes too much time or memory to read.'],
  no_preview: [404, 'There is no preview for this kind of file.'],
  archive_expired: [404, 'This download link has expired. Start the download again.'],
  archive_too_large: [422, 'A ZIP holds at most {{max}} files and folders. Choose fewer.'],
} as const satisfies ProblemTable;
