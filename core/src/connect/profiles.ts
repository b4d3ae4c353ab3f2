import { z } from 'zod';
import { acceptanceSchema, setupSchema } from '../accounts';
import { tidyLine } from '../common';
import { addressSchema } from './address';

export const MAX_PROFILES = 50;
export const MAX_LABEL_LENGTH = 60;

export const profileFormSchema = z.object({
  /** Left empty, it becomes the server's own name. */
  label: z.string().overwrite(tidyLine).max(MAX_LABEL_LENGTH),
  address: addressSchema,
});

export const invitationFormSchema = acceptanceSchema.extend({ address: addressSchema });
export const setupFormSchema = setupSchema
  .required({ storeName: true })
  .extend({ address: addressSchema });

interface KnownServer {
  baseUrl: string;
  serverId?: string;
}

/** The saved profile for the same server: at the same address, or found by its id at another. */
export const findTwin = <P extends KnownServer>(
  profiles: P[],
  server: KnownServer,
): P | undefined =>
  profiles.find(({ baseUrl }) => baseUrl === server.baseUrl) ??
  profiles.find(({ serverId }) => serverId === server.serverId);
