import { BUILT_IN_ROLE_NAMES, type Role } from '@ecm/core/accounts';
import { useT } from '@i18n';
import { useCallback } from 'react';

type NamedRole = Pick<Role, 'id' | 'name'>;

const isUnchanged = (
  role: NamedRole,
): role is NamedRole & { id: keyof typeof BUILT_IN_ROLE_NAMES } =>
  Object.entries(BUILT_IN_ROLE_NAMES).some(([id, name]) => id === role.id && name === role.name);

/** A built-in role's name is translated until someone renames it. */
export function useRoleName(): (role: NamedRole) => string {
  const t = useT();
  return useCallback(role => (isUnchanged(role) ? t(`builtInRoles.${role.id}`) : role.name), [t]);
}
