import { z } from 'zod';
import { fold, lineSchema } from '../common';

export const MAX_FIELDS = 100;
export const MAX_OPTIONS = 500;
export const MAX_OPTION_LENGTH = 80;
export const MAX_KEY_LENGTH = 60;

export const FIELD_TYPES = [
  'text',
  'number',
  'date',
  'money',
  'select',
  'boolean',
  'email',
  'fileLink',
] as const;
export const fieldTypeSchema = z.enum(FIELD_TYPES);
export type FieldType = z.infer<typeof fieldTypeSchema>;

/** A value as the API carries it. Money is a decimal string, a file link the file's id. */
export const fieldValueSchema = z.union([z.string(), z.number(), z.boolean()]);
export type FieldValue = z.infer<typeof fieldValueSchema>;

export const fieldSchema = z.object({
  key: z.string(),
  label: z.string(),
  type: fieldTypeSchema,
  required: z.boolean(),
  options: z.array(z.string()),
  retiredOptions: z.array(z.string()).describe('Removed options that old entries may hold'),
  showInList: z.boolean(),
  order: z.int(),
});
export type Field = z.infer<typeof fieldSchema>;

/** Keys index plain objects, so a name that every object already has is no key. */
export const isReservedKey = (key: string): boolean =>
  key in Object.prototype || key === 'prototype';

const keySchema = z
  .string()
  .max(MAX_KEY_LENGTH)
  .regex(/^[A-Za-z][\w-]*$/, 'field_key_invalid')
  .refine(key => !isReservedKey(key), 'field_key_taken');

/** The position of the first text that repeats an earlier one, or -1. */
function firstRepeat(texts: Array<string | undefined>): number {
  const seen = new Set<string>();
  return texts.findIndex(text => text !== undefined && seen.size === seen.add(text).size);
}

const fieldDraftSchema = z
  .object({
    key: keySchema.optional().describe('Names an existing field, or is the key of a new one'),
    label: lineSchema(60),
    type: fieldTypeSchema,
    required: z.boolean().default(false),
    options: z.array(lineSchema(MAX_OPTION_LENGTH)).max(MAX_OPTIONS).default([]),
    showInList: z.boolean().default(false),
  })
  .overwrite(field => (field.type === 'select' ? field : { ...field, options: [] }))
  .superRefine(({ type, options }, context) => {
    const path = ['options'];
    const option = options[firstRepeat(options.map(fold))];
    if (type === 'select' && options.length === 0) {
      context.addIssue({ code: 'custom', message: 'options_missing', path });
    } else if (option !== undefined) {
      context.addIssue({ code: 'custom', message: 'option_repeated', path, params: { option } });
    }
  });
export type FieldDraft = z.output<typeof fieldDraftSchema>;

export const fieldDraftsSchema = z
  .array(fieldDraftSchema)
  .max(MAX_FIELDS)
  .superRefine((fields, context) => {
    const key = firstRepeat(fields.map(field => field.key));
    const label = firstRepeat(fields.map(field => fold(field.label) || undefined));
    if (key >= 0) {
      context.addIssue({ code: 'custom', message: 'field_key_taken', path: [key, 'key'] });
    }
    if (label >= 0) {
      context.addIssue({ code: 'custom', message: 'field_label_taken', path: [label, 'label'] });
    }
  });

/** The columns of a result list. A set that marks none shows its first field. */
export function listFields(fields: Field[]): Field[] {
  const marked = fields.filter(field => field.showInList);
  return marked.length > 0 ? marked : fields.slice(0, 1);
}
