import { useFormat, useT } from '@i18n';
import { DatePicker } from '@platform/DatePicker';
import { StyleSheet } from 'react-native';
import { IconButton } from '@components/buttons/IconButton';
import { Icon } from '@components/common/Icon';
import { Column, Row } from '@components/common/Layout';
import { Text } from '@components/common/Text';
import { FieldShell, spokenLabel, useFieldStyles, type FieldProps } from './FieldShell';

export interface DayFieldProps extends FieldProps<string> {
  clearable?: boolean;
}

const MODES = {
  date: { icon: 'calendar-outline', shownAs: 'day' },
  time: { icon: 'clock-outline', shownAs: 'time' },
} as const;

function PickerField({
  mode,
  label,
  error,
  hint,
  clearable,
  ...picker
}: DayFieldProps & { mode: keyof typeof MODES }) {
  const t = useT();

  const format = useFormat();
  const field = useFieldStyles();
  const { value, onChange, disabled } = picker;
  const { icon, shownAs } = MODES[mode];
  return (
    <FieldShell label={label} error={error} hint={hint}>
      <Row gap="none" style={styles.row}>
        <Column grow>
          <DatePicker
            {...picker}
            mode={mode}
            language={format.locale}
            label={spokenLabel(label, error)}
            style={[
              field.box,
              field.padded,
              error ? field.faulty : undefined,
              disabled && field.disabled,
            ]}
          >
            <Text color={value ? 'text' : 'quiet'} style={field.value}>
              {value ? format[shownAs](value) : t('common.choose')}
            </Text>
            <Icon name={icon} color="quiet" />
          </DatePicker>
        </Column>
        {clearable && value && !disabled ? (
          <IconButton
            icon="close"
            color="quiet"
            label={t('common.clear', { name: label })}
            onPress={() => onChange('')}
          />
        ) : null}
      </Row>
    </FieldShell>
  );
}

/** Its value is `YYYY-MM-DD`, or empty. */
export function DayField(props: DayFieldProps) {
  return <PickerField {...props} mode="date" />;
}

/** Its value is `HH:mm`, or empty. */
export function TimeField(props: DayFieldProps) {
  return <PickerField {...props} mode="time" />;
}

const styles = StyleSheet.create({ row: { alignItems: 'flex-start' } });
