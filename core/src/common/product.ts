import { z } from 'zod';
import { instantSchema } from './schemas';

export const PRODUCT_VERSION = '0.1.0';

/** The API version that this release's app speaks and its server serves. */
export const API_VERSION = 1;
export const API_PATH = `/api/v${API_VERSION}`;
export const HEALTH_PATH = '/api/health';

export const MAX_UPLOAD_BYTES = 52_428_800;

export const LANGUAGES = ['en', 'de', 'fr', 'es'] as const;
export const languageSchema = z.enum(LANGUAGES);
export type Language = z.infer<typeof languageSchema>;

/** The health reply keeps this shape in every release. */
export const healthSchema = z.object({
  product: z.literal('ecm'),
  serverId: z.string().min(1),
  name: z.string(),
  version: z.string(),
  api: z.object({ min: z.int(), max: z.int() }),
  maxUploadBytes: z.int(),
  time: instantSchema,
});
export type Health = z.infer<typeof healthSchema>;
