import { fold } from '@ecm/core/common';
import { fileSortKey, nameKey, numberedFileName } from '@ecm/core/files';
import { Problem } from '@ecm/core/problems';
import type { Db } from '../../db/database';
import { prepared } from '../../db/prepared';
import type { FileRow } from '../../db/tables/files';

/** A file's name with the keys that are made from it. */
export const fileNameColumns = (
  name: string,
): Pick<FileRow, 'name' | 'nameKey' | 'sortKey' | 'foldedName'> => ({
  name,
  nameKey: nameKey(name),
  sortKey: fileSortKey(name),
  foldedName: fold(name),
});

/**
 * `name`, or a numbered one that is free. Doubling and halving finds the end of a run of
 * thousands of namesakes in a few steps.
 */
export async function freeName(
  name: string,
  numbered: (name: string, number: number) => string,
  isTaken: (name: string) => Promise<boolean>,
): Promise<string> {
  if (!(await isTaken(name))) {
    return name;
  }
  let taken = 1;
  let free = 2;
  while (await isTaken(numbered(name, free))) {
    [taken, free] = [free, free * 2];
  }
  while (free - taken > 1) {
    const middle = (taken + free) >> 1;
    [taken, free] = (await isTaken(numbered(name, middle))) ? [middle, free] : [taken, middle];
  }
  return numbered(name, free);
}

const selectNamesake = prepared((db, { folderId, key }: { folderId: string; key: string }) =>
  db
    .selectFrom('files')
    .select('id')
    .where('folderId', '=', folderId)
    .where('nameKey', '=', key)
    .where('trashId', 'is', null),
);

/** A name that no other live file in the folder has. */
export const freeFileName = (
  db: Db,
  { id, folderId, name }: Pick<FileRow, 'id' | 'folderId' | 'name'>,
): Promise<string> =>
  freeName(name, numberedFileName, async candidate =>
    (await selectNamesake(db, { folderId, key: nameKey(candidate) })).some(row => row.id !== id),
  );

/** Takes the free name that was found for `wanted`, and refuses a numbered one unless it is allowed. */
export function settleName(wanted: string, free: string, keepBoth = false): string {
  if (free !== wanted && !keepBoth) {
    throw Problem.at('name', 'name_taken', { name: wanted });
  }
  return free;
}
