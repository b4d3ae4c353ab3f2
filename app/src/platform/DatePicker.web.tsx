import { inputFont, TARGET, useColors } from '@theme';
import { View } from 'react-native';
import type { DatePickerProps } from './DatePicker';

const LAST_DAY = '9999-12-31';

export function DatePicker({
  mode,
  value,
  onChange,
  label,
  language,
  disabled,
  style,
}: DatePickerProps) {
  const colors = useColors();
  return (
    <View style={style}>
      <input
        type={mode}
        aria-label={label}
        lang={language}
        value={value}
        max={mode === 'date' ? LAST_DAY : undefined}
        disabled={disabled}
        onChange={event => onChange(event.target.value)}
        style={{ ...plain, color: colors.text }}
      />
    </View>
  );
}

const plain = {
  ...inputFont,
  flex: 1,
  minWidth: 0,
  height: TARGET - 2,
  padding: 0,
  border: 0,
  background: 'none',
  colorScheme: 'light dark',
};
