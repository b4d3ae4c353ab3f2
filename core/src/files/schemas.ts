import { z } from 'zod';
import { MAX_ROLES } from '../accounts/roles';
import { idSchema, instantSchema, pageQuerySchema } from '../common';
import { MAX_SELECTION } from './limits';
import { fileNameSchema, folderNameSchema } from './names';

export const INBOX_ID = 'inbox';

/** As stored. No other top-level folder can have it, and the app translates it. */
export const INBOX_NAME = 'Inbox';

/** `null` inherits from the parent, and `[]` is administrators only. */
const roleListSchema = z.array(idSchema).max(MAX_ROLES).nullable();

const folderFields = {
  name: folderNameSchema,
  parentId: idSchema.nullable(),
  readRoleIds: roleListSchema,
  writeRoleIds: roleListSchema,
};

export const folderSchema = z.object({
  id: idSchema,
  ...folderFields,
  /** The files directly in it that the caller may read. */
  fileCount: z.int(),
  canWrite: z.boolean(),
});
export type Folder = z.infer<typeof folderSchema>;

export const folderChangeSchema = z.strictObject(folderFields).partial();
export type FolderChange = z.infer<typeof folderChangeSchema>;

export const newFolderSchema = folderChangeSchema.extend({ name: folderNameSchema });
export type NewFolder = z.infer<typeof newFolderSchema>;

export const fileItemSchema = z.object({
  id: idSchema,
  folderId: idSchema,
  name: z.string(),
  mimeType: z.string(),
  sizeBytes: z.int(),
  sha256: z.string(),
  storageKey: z.string(),
  uploadedBy: idSchema,
  uploadedByName: z.string(),
  uploadedAt: instantSchema,
  recordIds: z.array(idSchema),
  canWrite: z.boolean(),
});
export type FileItem = z.infer<typeof fileItemSchema>;

export const fileChangeSchema = z
  .strictObject({ name: fileNameSchema, folderId: idSchema })
  .partial();
export type FileChange = z.infer<typeof fileChangeSchema>;

export const FILE_SORT_KEYS = ['name', 'uploadedAt', 'sizeBytes', 'mimeType'] as const;
export type FileSortKey = (typeof FILE_SORT_KEYS)[number];
export type FileSort = FileSortKey | `-${FileSortKey}`;

const SORT_ALIASES: Record<string, FileSortKey> = {
  date: 'uploadedAt',
  size: 'sizeBytes',
  type: 'mimeType',
};

/** `search` looks at names. `date`, `size` and `type` stand for the fields that they mean. */
export const fileQuerySchema = pageQuerySchema.extend({
  sort: z
    .enum([...FILE_SORT_KEYS, ...Object.keys(SORT_ALIASES)].flatMap(key => [key, `-${key}`]))
    .default('name')
    .transform(sort => sort.replace(/\w+/, key => SORT_ALIASES[key] ?? key) as FileSort),
});
export type FileQuery = z.output<typeof fileQuerySchema>;

const idListSchema = z
  .array(idSchema)
  .overwrite(ids => [...new Set(ids)])
  .default([]);

export const selectionSchema = z
  .strictObject({ folderIds: idListSchema, fileIds: idListSchema })
  .refine(({ folderIds, fileIds }) => folderIds.length + fileIds.length > 0, 'selection_empty')
  .refine(({ folderIds, fileIds }) => folderIds.length + fileIds.length <= MAX_SELECTION, {
    message: 'selection_too_large',
    params: { max: MAX_SELECTION },
  });
export type Selection = z.output<typeof selectionSchema>;

export const moveSchema = selectionSchema.safeExtend({
  /** `null` is the top level. */
  targetId: idSchema.nullable(),
  /** Adds " (2)" to a name that is taken in the target, where the move is otherwise refused. */
  keepBoth: z.boolean().optional(),
});
export type Move = z.output<typeof moveSchema>;

/** What a selection comes to, with everything inside its folders. */
export const selectionSizeSchema = z.object({
  folderCount: z.int(),
  fileCount: z.int(),
  sizeBytes: z.int(),
});
export type SelectionSize = z.infer<typeof selectionSizeSchema>;

/** A role, or a person who reads a file in the Inbox because they uploaded it. */
const readerSchema = z.object({ kind: z.enum(['role', 'person']), id: idSchema, name: z.string() });
export type Reader = z.infer<typeof readerSchema>;

/** Who could read some of a selection only after a move, and who only before it. */
export const accessChangeSchema = z.object({
  gains: z.array(readerSchema),
  losses: z.array(readerSchema),
});
export type AccessChange = z.infer<typeof accessChangeSchema>;

export const trashItemSchema = selectionSizeSchema.extend({
  id: idSchema,
  kind: z.enum(['folder', 'file']),
  name: z.string(),
  mimeType: z.string().nullable(),
  /** The names of the folders that it was in, from the top. */
  path: z.array(z.string()),
  deletedAt: instantSchema,
  deletedBy: idSchema,
  deletedByName: z.string(),
  purgeAt: instantSchema,
  canRestore: z.boolean(),
});
export type TrashItem = z.infer<typeof trashItemSchema>;

export const trashIdsSchema = z.strictObject({ ids: z.array(idSchema).min(1).max(MAX_SELECTION) });

/** `name` differs from the deleted one's where a namesake has taken its place. */
export const restoredSchema = z.object({
  id: idSchema,
  kind: trashItemSchema.shape.kind,
  name: z.string(),
  parentId: idSchema.nullable(),
});
export type Restored = z.infer<typeof restoredSchema>;
