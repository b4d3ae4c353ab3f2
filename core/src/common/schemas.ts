import { z } from 'zod';

export const PAGE_SIZE = 50;
export const MAX_PAGE = 1_000_000;
export const MAX_SEARCH_LENGTH = 200;
export const MAX_JSON_BYTES = 1_048_576;
/** Each wrong value costs a fault's memory. The largest record set has about 51,000 values. */
export const MAX_JSON_VALUES = 60_000;

export const idSchema = z.string().min(1).max(64);
export const idParamsSchema = z.object({ id: idSchema });

/** An instant in a reply: ISO 8601 in UTC. */
export const instantSchema = z.iso.datetime();

export const pageQuerySchema = z.object({
  page: z.coerce.number().int().min(1).max(MAX_PAGE).default(1),
  search: z.string().max(MAX_SEARCH_LENGTH).optional(),
});

export interface Collection<T> {
  items: T[];
  total: number;
}
export interface Page<T> extends Collection<T> {
  page: number;
  pageSize: number;
}

export const collectionSchema = <S extends z.ZodType>(
  item: S,
): z.ZodObject<{ items: z.ZodArray<S>; total: z.ZodInt }> =>
  z.object({ items: z.array(item), total: z.int() });

export const pageSchema = <S extends z.ZodType>(
  item: S,
): z.ZodObject<{ items: z.ZodArray<S>; total: z.ZodInt; page: z.ZodInt; pageSize: z.ZodInt }> =>
  collectionSchema(item).extend({ page: z.int(), pageSize: z.int() });

export const collectionOf = <T>(items: T[]): Collection<T> => ({ items, total: items.length });

export const pageOf = <T>(items: T[], total: number, page: number): Page<T> => ({
  items,
  total,
  page,
  pageSize: PAGE_SIZE,
});

export const pageOffset = (page: number): number => (page - 1) * PAGE_SIZE;
