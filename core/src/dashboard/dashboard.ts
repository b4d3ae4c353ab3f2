import { z } from 'zod';
import { dataStoreSchema, ITEM_WARNING_SHARE, type DataStore } from '../accounts';
import { collectionSchema } from '../common';
import { itemSummarySchema } from '../records';
import { calendarEventSchema, clockStateSchema } from '../schedule';

export const dashboardSchema = z.object({
  clock: clockStateSchema,
  events: z.array(calendarEventSchema).describe("The caller's next five"),
  recentItems: z.array(itemSummarySchema),
  counts: z
    .object({ recordSets: z.int(), items: z.int(), files: z.int() })
    .describe('Of what the caller may read'),
  administration: z
    .object({
      store: dataStoreSchema,
      pendingVacations: collectionSchema(calendarEventSchema),
      inboxCount: z.int(),
    })
    .nullable()
    .describe('For administrators only'),
});
export type Dashboard = z.infer<typeof dashboardSchema>;

export function itemUsage({
  itemCount,
  licenceLimits,
}: Pick<DataStore, 'itemCount' | 'licenceLimits'>): 'ample' | 'nearlyFull' | 'full' {
  if (itemCount >= licenceLimits.items) {
    return 'full';
  }
  return itemCount >= licenceLimits.items * ITEM_WARNING_SHARE ? 'nearlyFull' : 'ample';
}
