import { randomUUID } from 'node:crypto';
import type { Person, User } from '@ecm/core/accounts';
import { fold } from '@ecm/core/common';
import type { Db } from '../../db/database';
import { prepared } from '../../db/prepared';
import type { UserRow } from '../../db/tables/accounts';

export type PersonRow = UserRow & { email: string; roleId: string };

export const toUser = (row: UserRow): User => ({
  id: row.id,
  email: row.email ?? '',
  displayName: row.displayName,
  roleId: row.roleId ?? '',
  status: row.status,
  language: row.language,
  createdAt: row.createdAt,
  inviteExpiresAt: row.inviteExpiresAt,
});

export const toPerson = ({ id, displayName, status }: UserRow): Person => ({
  id,
  displayName,
  status,
});

export const findPerson = (
  db: Db,
  column: 'id' | 'email' | 'inviteHash',
  value: string,
): Promise<PersonRow | undefined> =>
  db
    .selectFrom('users')
    .selectAll()
    .where('kind', '=', 'person')
    .where(column, '=', value)
    .$castTo<PersonRow>()
    .executeTakeFirst();

/** Users of one kind, by name. */
export async function listUsers(db: Db, kind: UserRow['kind'] = 'person'): Promise<UserRow[]> {
  const rows = await db.selectFrom('users').selectAll().where('kind', '=', kind).execute();
  return rows.sort((a, b) => (fold(a.displayName) + a.id < fold(b.displayName) + b.id ? -1 : 1));
}

const selectNames = prepared(db => db.selectFrom('users').select(['id', 'displayName']));

/** The name of every user and API token, former ones too, by id. */
export const displayNames = async (db: Db): Promise<Map<string, string>> =>
  new Map((await selectNames(db, {})).map(row => [row.id, row.displayName]));

export function countPeople(db: Db): Promise<{ seats: number; administrators: number }> {
  return db
    .selectFrom('users')
    .innerJoin('roles', 'roles.id', 'users.roleId')
    .select(({ fn }) => [
      fn.countAll<number>().as('seats'),
      fn
        .countAll<number>()
        .filterWhere('status', '=', 'active')
        .filterWhere('isAdmin', '=', 1)
        .as('administrators'),
    ])
    .where('kind', '=', 'person')
    .where('status', '!=', 'deactivated')
    .executeTakeFirstOrThrow();
}

export async function insertUser(
  trx: Db,
  user: Pick<UserRow, 'displayName' | 'roleId' | 'status'> & Partial<UserRow>,
  now: Date,
): Promise<string> {
  const id = randomUUID();
  const { kind = 'person', language = 'en' } = user;
  await trx
    .insertInto('users')
    .values({ ...user, id, kind, language, createdAt: now.toISOString() })
    .execute();
  return id;
}

export const updateUser = (trx: Db, id: string, change: Partial<UserRow>): Promise<UserRow> =>
  trx
    .updateTable('users')
    .set({ ...change, id })
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();

export const readUser = (db: Db, id: string): Promise<UserRow> =>
  db.selectFrom('users').selectAll().where('id', '=', id).executeTakeFirstOrThrow();
