import { useT } from '@i18n';
import { useMemo } from 'react';
import { Chip } from '@components/buttons/Chip';
import { Tap } from '@components/buttons/Tap';
import { Icon } from '@components/common/Icon';
import { Text } from '@components/common/Text';
import { FieldShell, spokenLabel, useFieldStyles, type FieldProps } from './FieldShell';
import { OptionMenu, type Option, type OptionMenuProps } from './OptionMenu';

interface Choices {
  options: readonly Option[];
  placeholder?: string;
}

const labelsOf = (options: readonly Option[], chosen: readonly string[]): string =>
  options
    .filter(option => option.value && chosen.includes(option.value))
    .map(option => option.label)
    .join(', ');

function useWithBlank(
  options: readonly Option[],
  blank: string | false | undefined,
): readonly Option[] {
  return useMemo(
    () => (blank ? [{ value: '', label: blank }, ...options] : options),
    [options, blank],
  );
}

type SelectBoxProps = Choices &
  Omit<FieldProps<never>, 'value' | 'onChange'> &
  Pick<OptionMenuProps, 'chosen' | 'onPick' | 'many'>;

function SelectBox({ label, error, hint, disabled, placeholder, ...menu }: SelectBoxProps) {
  const t = useT();
  const styles = useFieldStyles();
  const shown = labelsOf(menu.options, menu.chosen);
  const text = shown || (placeholder ?? t('common.choose'));
  return (
    <FieldShell label={label} error={error} hint={hint}>
      <OptionMenu label={label} {...menu}>
        {control => (
          <Tap
            {...control}
            aria-label={spokenLabel(`${label}: ${text}`, error)}
            disabled={disabled}
            style={[styles.box, styles.padded, error ? styles.faulty : undefined]}
          >
            <Text color={shown ? 'text' : 'quiet'} style={styles.value}>
              {text}
            </Text>
            <Icon name="chevron-down" color="quiet" />
          </Tap>
        )}
      </OptionMenu>
    </FieldShell>
  );
}

export interface SelectFieldProps extends FieldProps<string>, Choices {
  clearable?: boolean;
}

export function SelectField({ value, onChange, options, clearable, ...field }: SelectFieldProps) {
  const t = useT();
  const all = useWithBlank(options, clearable && t('common.none'));
  return <SelectBox {...field} options={all} chosen={[value]} onPick={onChange} />;
}

export type MultiSelectFieldProps = FieldProps<string[]> & Choices;

export function MultiSelectField({ value, onChange, ...field }: MultiSelectFieldProps) {
  const toggle = (picked: string) =>
    onChange(value.includes(picked) ? value.filter(other => other !== picked) : [...value, picked]);
  return <SelectBox {...field} many chosen={value} onPick={toggle} />;
}

export type FilterSelectProps = Pick<
  SelectFieldProps,
  'label' | 'options' | 'value' | 'onChange' | 'clearable'
>;

export function FilterSelect({
  label,
  options,
  value,
  onChange,
  clearable = true,
}: FilterSelectProps) {
  const t = useT();
  const all = useWithBlank(options, clearable && t('common.all'));
  const shown = labelsOf(options, [value]);
  return (
    <OptionMenu centred label={label} options={all} chosen={[value]} onPick={onChange}>
      {control => (
        <Chip
          {...control}
          aria-label={`${label}: ${shown || t('common.all')}`}
          label={shown ? `${label}: ${shown}` : label}
          selected={clearable && Boolean(shown)}
          mark="chevron-down"
        />
      )}
    </OptionMenu>
  );
}
