import { Divider, SelectField } from '@components';
import { ANY_RECORD_SET, type Permission } from '@ecm/core/accounts';
import { useT } from '@i18n';

export interface SetRightsProps {
  sets: readonly { id: string; name: string }[];
  value: Permission[];
  onChange: (permissions: Permission[]) => void;
}

const LEVELS = ['inherit', 'none', 'read', 'write'] as const;

function levelOf(line?: Permission): (typeof LEVELS)[number] {
  if (!line) {
    return 'inherit';
  }
  return line.canWrite ? 'write' : line.canRead ? 'read' : 'none';
}

/** One line for every record set, and one for each that differs from it. */
export function SetRights({ sets, value, onChange }: SetRightsProps) {
  const t = useT();
  const options = LEVELS.map(level => ({ value: level, label: t(`roles.level.${level}`) }));

  const lineFor = (recordSetId: string) => ({
    value: levelOf(value.find(line => line.recordSetId === recordSetId)),
    onChange(level: string) {
      const others = value.filter(line => line.recordSetId !== recordSetId);
      onChange(
        level === 'inherit'
          ? others
          : [...others, { recordSetId, canRead: level !== 'none', canWrite: level === 'write' }],
      );
    },
  });
  const every = lineFor(ANY_RECORD_SET);

  return (
    <>
      <SelectField
        {...every}
        value={every.value === 'inherit' ? 'none' : every.value}
        label={t('roles.anySet')}
        hint={t('roles.anySetHint')}
        options={options.slice(1)}
      />
      {sets.length > 0 && <Divider />}
      {sets.map(({ id, name }) => (
        <SelectField key={id} {...lineFor(id)} label={name} options={options} />
      ))}
    </>
  );
}
