import { z } from 'zod';
import { idSchema } from '../common';
import { fileItemSchema } from '../files';
import { MAX_IDEMPOTENCY_KEY_LENGTH } from './limits';

export const uploadKindSchema = z.enum(['document', 'photo', 'scan']);
export type UploadKind = z.infer<typeof uploadKindSchema>;

export const uploadFieldsSchema = z.object({
  name: z.string().optional().describe('Wins over the file name of the part.'),
  size: z.coerce.number().int().min(0).optional().describe('The bytes of all parts together.'),
  kind: uploadKindSchema
    .default('document')
    .describe('A document keeps its bytes. A photo or scan becomes a JPEG, several pages a PDF.'),
});
export type UploadFields = z.infer<typeof uploadFieldsSchema>;

export const uploadHeadersSchema = z.object({
  'idempotency-key': z
    .string()
    .min(1)
    .max(MAX_IDEMPOTENCY_KEY_LENGTH)
    .optional()
    .describe('A repeat with the same key stores nothing and gets the first answer.'),
});

export const uploadNoticeSchema = z.discriminatedUnion('code', [
  z.object({ code: z.literal('name_shortened') }),
  z.object({
    code: z.literal('already_stored'),
    fileId: idSchema,
    name: z.string(),
    folderId: idSchema,
  }),
]);
export type UploadNotice = z.infer<typeof uploadNoticeSchema>;

export const uploadedFileSchema = fileItemSchema.extend({ notices: z.array(uploadNoticeSchema) });
export type UploadedFile = z.infer<typeof uploadedFileSchema>;
