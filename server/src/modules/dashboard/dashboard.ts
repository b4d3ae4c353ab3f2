import type { Dashboard } from '@ecm/core/dashboard';
import type { Db } from '../../db/database';
import { pendingVacations, upcomingEvents } from '../events/event-views';
import { inboxCount } from '../files/inbox-count';
import { listFolders } from '../folders/list-folders';
import { recentItems } from '../items/recent-items';
import { readableSets } from '../record-sets/set-access';
import type { Actor } from '../sessions/actor';
import { describeStore } from '../store/store.repository';
import { clockState } from '../time/clock';

export async function readDashboard(db: Db, actor: Actor, now: Date): Promise<Dashboard> {
  const inbox = await inboxCount(db, actor);
  const sets = await readableSets(db, actor);
  const folders = await listFolders(db, actor, inbox);
  return {
    clock: await clockState(db, actor, now),
    events: await upcomingEvents(db, actor, now),
    recentItems: await recentItems(db, actor),
    counts: {
      recordSets: sets.length,
      items: sets.reduce((sum, set) => sum + set.itemCount, 0),
      files: folders.reduce((sum, folder) => sum + folder.fileCount, 0),
    },
    administration: actor.role.isAdmin
      ? {
          store: await describeStore(db),
          pendingVacations: await pendingVacations(db, actor),
          inboxCount: inbox,
        }
      : null,
  };
}
