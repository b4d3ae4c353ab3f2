import { SelectField, type FieldProps } from '@components';
import { useRoleOptions } from '@hooks/useRoleOptions';
import { useT } from '@i18n';

export function RoleSelect(field: Omit<FieldProps<string>, 'label'>) {
  const t = useT();
  return <SelectField {...field} label={t('users.role')} options={useRoleOptions()} />;
}
