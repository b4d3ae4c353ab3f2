import { Column, Note, Section, Segments, SwitchField, Text } from '@components';
import { AccessList } from '@components/files/AccessList';
import type { Role } from '@ecm/core/accounts';
import {
  listsInEffect,
  rightAlong,
  rightBelow,
  type Folder,
  type FolderRight,
  type RoleLists,
} from '@ecm/core/files';
import { useRoleName } from '@hooks/useRoleName';
import { useT } from '@i18n';

export interface AccessFieldsProps {
  caption: string;
  /** The folders above this one, from the top level down. */
  above: Folder[];
  roles: Role[];
  value: RoleLists;
  /** Absent for a user who may only look. */
  onChange?: (lists: RoleLists) => void;
}

export const INHERITED: RoleLists = { readRoleIds: null, writeRoleIds: null };

const RIGHTS: FolderRight[] = ['none', 'read', 'write'];

/** Who reads and writes a folder: as the result for everyone, and as choices for administrators. */
export function AccessFields({ caption, above, roles, value, onChange }: AccessFieldsProps) {
  const t = useT();
  const roleName = useRoleName();
  const parent = above.at(-1);
  const inherits =
    parent !== undefined && value.readRoleIds === null && value.writeRoleIds === null;
  const choosable = onChange && !inherits ? roles.filter(role => !role.isAdmin) : [];
  const lines = roles
    .filter(role => !choosable.includes(role))
    .map(role => ({
      id: role.id,
      name: roleName(role),
      right: rightAlong([...above, value], role),
    }));

  const barrierFor = (role: Role): Folder | undefined =>
    above.find((_, index) => rightAlong(above.slice(0, index + 1), role) === 'none');
  /** What the lists give a role, also where a folder above keeps it out for now. */
  const granted = (role: Role): FolderRight =>
    rightBelow(parent && !barrierFor(role) ? rightAlong(above, role) : undefined, value, role);

  function grant(changed: Role, right: FolderRight): void {
    const holders = (...rights: FolderRight[]): string[] =>
      choosable
        .filter(role => rights.includes(role === changed ? right : granted(role)))
        .map(role => role.id);
    onChange?.({ readRoleIds: holders('read', 'write'), writeRoleIds: holders('write') });
  }

  return (
    <>
      <Section caption={caption}>
        {onChange && parent && (
          <SwitchField
            label={t('access.inherit', { name: parent.name })}
            hint={t('access.inheritHint')}
            value={inherits}
            onChange={on => onChange(on ? INHERITED : listsInEffect(above, roles))}
          />
        )}
        <AccessList lines={lines} />
        {choosable.map(role => {
          const barrier = granted(role) === 'none' ? undefined : barrierFor(role);
          return (
            <Column key={role.id} gap="xs">
              <Text variant="strong">{roleName(role)}</Text>
              <Segments
                label={roleName(role)}
                options={RIGHTS.map(right => ({ value: right, label: t(`access.${right}`) }))}
                value={granted(role)}
                onChange={right => grant(role, right)}
              />
              {barrier && <Note text={t('access.blocked', { name: barrier.name })} />}
            </Column>
          );
        })}
      </Section>
      <Note tone="brand" text={t(onChange ? 'access.explanation' : 'access.adminOnly')} />
    </>
  );
}
