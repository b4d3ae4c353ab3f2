import { z } from 'zod';
import { idParamsSchema, instantSchema, MAX_PAGE } from '../common';
import { fileItemSchema } from '../files';
import { TEXT_STATES } from './text-state';

/** The names of a file's folders, from the top level down. */
const pathSchema = z.array(z.string());

export const documentSchema = z.object({
  textState: z.enum(TEXT_STATES),
  /** Null for a file that has no pages to show. */
  pageCount: z.int().nullable(),
  path: pathSchema,
});
export type DocumentFacts = z.infer<typeof documentSchema>;

export const pageParamsSchema = idParamsSchema.extend({
  n: z.coerce.number().int().min(1).max(MAX_PAGE),
});

export const excerptSchema = z.object({ text: z.string(), truncated: z.boolean() });
export type Excerpt = z.infer<typeof excerptSchema>;

export const searchHitSchema = fileItemSchema.extend({
  path: pathSchema,
  /** Null when only the name matches. */
  passage: z.string().nullable(),
});
export type SearchHit = z.infer<typeof searchHitSchema>;

export const archiveLinkSchema = z.object({
  /** `GET /archives/:code` gives the ZIP with no other sign-in. */
  code: z.string(),
  expiresAt: instantSchema,
  name: z.string(),
  fileCount: z.int(),
  sizeBytes: z.int(),
});
export type ArchiveLink = z.infer<typeof archiveLinkSchema>;

export const archiveParamsSchema = z.object({ code: z.string().max(100) });
