import type { Option } from '@components';
import { useRolesQuery } from '@store/api/accounts.api';
import { useMemo } from 'react';
import { useRoleName } from './useRoleName';

/** Every role as a select's option, under its name in the user's language. */
export function useRoleOptions(): Option[] {
  const { data: roles } = useRolesQuery();
  const roleName = useRoleName();
  return useMemo(
    () => roles?.map(role => ({ value: role.id, label: roleName(role) })) ?? [],
    [roles, roleName],
  );
}
