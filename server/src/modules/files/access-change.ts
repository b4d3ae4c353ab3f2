import type { Role } from '@ecm/core/accounts';
import {
  fileRight,
  rightBelow,
  type AccessChange,
  type FolderRight,
  type Move,
  type Reader,
} from '@ecm/core/files';
import { among } from '../../db/among';
import type { Db } from '../../db/database';
import { ownBranch } from '../folders/folder-rules';
import type { Actor } from '../sessions/actor';
import { planMove, type MovePlan } from './move';

type Shift = [before: FolderRight, after: FolderRight];

const opens = ([before, after]: Shift): boolean => before === 'none' && after !== 'none';
const closes = ([before, after]: Shift): boolean => before !== 'none' && after === 'none';

/** A role's right to each moved folder, subfolder and file, before and after. */
function shiftsFor(
  role: Role,
  { tree, folders, files }: MovePlan,
  targetId: string | null,
): Shift[] {
  const before = tree.rightsOf(role);
  const inTarget = targetId === null ? undefined : before(targetId);
  const after = new Map<string | null, FolderRight>();
  const branches = folders.flatMap(root => ownBranch(tree, root));
  return [
    ...branches.map((folder): Shift => {
      const right = rightBelow(after.get(folder.parentId) ?? inTarget, folder, role);
      after.set(folder.id, right);
      return [before(folder.id), right];
    }),
    ...files.map((file): Shift => [before(file.folderId), inTarget ?? 'none']),
  ];
}

/** What changes for uploaders beyond their role, as their own files enter or leave the Inbox. */
async function uploaderShifts(
  db: Db,
  { tree, files }: MovePlan,
  targetId: string,
): Promise<Array<[Reader, Shift[]]>> {
  const people = await db
    .selectFrom('users')
    .innerJoin('roles', 'roles.id', 'users.roleId')
    .select(['users.id', 'displayName', 'roles.id as roleId', 'isAdmin'])
    .where(
      among(
        db,
        'users.id',
        files.map(file => file.uploadedBy),
      ),
    )
    .where('status', '=', 'active')
    .execute();
  return people.map(({ id, displayName, roleId, isAdmin }) => {
    const rightIn = tree.rightsOf({ id: roleId, isAdmin: isAdmin === 1 });
    const shifts = files
      .filter(file => rightIn(file.folderId) === 'none' && rightIn(targetId) === 'none')
      .map((file): Shift => [
        fileRight('none', file, id),
        fileRight('none', { ...file, folderId: targetId }, id),
      ]);
    return [{ kind: 'person', id, name: displayName }, shifts];
  });
}

/** Who would gain and who would lose sight of something through a move. It changes nothing. */
export async function previewMove(db: Db, actor: Actor, move: Move): Promise<AccessChange> {
  const { targetId } = move;
  const plan = await planMove(db, actor, move);
  const readers = [
    ...plan.roles.map((role): [Reader, Shift[]] => [
      { kind: 'role', id: role.id, name: role.name },
      shiftsFor(role, plan, targetId),
    ]),
    ...(targetId === null ? [] : await uploaderShifts(db, plan, targetId)),
  ];
  const those = (test: (shift: Shift) => boolean): Reader[] =>
    readers.filter(([, shifts]) => shifts.some(test)).map(([reader]) => reader);
  return { gains: those(opens), losses: those(closes) };
}
