import { FieldShell, Section, Segments, Text, useField } from '@components';
import type { Role } from '@ecm/core/accounts';
import type { DesignForm, SetRight } from '@hooks/useDesignForm';
import { useRoleName } from '@hooks/useRoleName';
import { useT } from '@i18n';

const RIGHTS: SetRight[] = ['none', 'read', 'write'];

function RoleRight({ form, index, name }: { form: DesignForm; index: number; name: string }) {
  const t = useT();
  const { value, onChange } = useField(form, `access.${index}.right`);
  const options = RIGHTS.map(right => ({ value: right, label: t(`setRight.${right}`) }));
  return (
    <FieldShell label={name}>
      <Segments label={name} options={options} value={value} onChange={onChange} />
    </FieldShell>
  );
}

export interface DesignAccessProps {
  form: DesignForm;
  roles: Role[];
}

export function DesignAccess({ form, roles }: DesignAccessProps) {
  const t = useT();
  const nameOf = useRoleName();
  return (
    <Section caption={t('designer.access')}>
      {form.getValues('access').map(({ roleId }, index) => {
        const role = roles.find(({ id }) => id === roleId);
        return role && <RoleRight key={roleId} form={form} index={index} name={nameOf(role)} />;
      })}
      <Text variant="meta">{t('designer.accessHint')}</Text>
    </Section>
  );
}
