import { z } from 'zod';
import { idSchema, lineSchema } from '../common';

export const MAX_ROLES = 100;
export const MAX_PERMISSION_LINES = 1001;

/** Stands for every record set that has no line of its own. */
export const ANY_RECORD_SET = '*';

/** The ids and names of the roles in a new store. The app translates a name that is unchanged. */
export const BUILT_IN_ROLE_NAMES = {
  member: 'Member',
  editor: 'Editor',
  administrator: 'Administrator',
} as const;

export const permissionSchema = z.object({
  recordSetId: idSchema,
  canRead: z.boolean(),
  canWrite: z.boolean(),
});
export type Permission = z.infer<typeof permissionSchema>;

const roleFields = {
  name: lineSchema(60),
  isAdmin: z.boolean(),
  managesFiles: z.boolean(),
  permissions: z.array(permissionSchema).max(MAX_PERMISSION_LINES),
};

export const roleSchema = z.object({ id: idSchema, ...roleFields });
export type Role = z.infer<typeof roleSchema>;

export const newRoleSchema = z.object({
  name: roleFields.name,
  isAdmin: roleFields.isAdmin.default(false),
  managesFiles: roleFields.managesFiles.default(false),
  permissions: roleFields.permissions.default([]),
});
export type NewRole = z.output<typeof newRoleSchema>;

export const roleChangeSchema = z.strictObject(roleFields).partial();
export type RoleChange = z.infer<typeof roleChangeSchema>;

type SetRights = Pick<Role, 'isAdmin' | 'permissions'>;

/** A set's own line overrides "*". */
const lineFor = (role: SetRights, recordSetId: string): Permission | undefined =>
  role.permissions.find(line => line.recordSetId === recordSetId) ??
  role.permissions.find(line => line.recordSetId === ANY_RECORD_SET);

export const canWriteSet = (role: SetRights, recordSetId: string): boolean =>
  role.isAdmin || lineFor(role, recordSetId)?.canWrite === true;

export const canReadSet = (role: SetRights, recordSetId: string): boolean =>
  role.isAdmin || lineFor(role, recordSetId)?.canRead === true;

/** The `current` lines with those that an editor added, changed or dropped since `opened`. */
export function withEditedLines(
  opened: Permission[],
  edited: Permission[],
  current: Permission[],
): Permission[] {
  const rightsIn = (lines: Permission[], id: string): string => {
    const line = lines.find(({ recordSetId }) => recordSetId === id);
    return `${line?.canRead} ${line?.canWrite}`;
  };
  const isEdited = ({ recordSetId }: Permission): boolean =>
    rightsIn(opened, recordSetId) !== rightsIn(edited, recordSetId);
  return [...current.filter(line => !isEdited(line)), ...edited.filter(isEdited)];
}

/** One line for each set, the last one given, where writing implies reading. */
export const tidyPermissions = (lines: Permission[]): Permission[] =>
  [...new Map(lines.map(line => [line.recordSetId, line])).values()].map(line => ({
    ...line,
    canRead: line.canRead || line.canWrite,
  }));
