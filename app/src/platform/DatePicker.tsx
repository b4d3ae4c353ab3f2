import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import moment from 'moment';
import { useState, type ReactNode } from 'react';
import { Keyboard, Platform, Pressable, View, type StyleProp, type ViewStyle } from 'react-native';

export interface DatePickerProps {
  mode: 'date' | 'time';
  /** `YYYY-MM-DD`, `HH:mm` or empty. */
  value: string;
  onChange: (value: string) => void;
  label: string;
  language: string;
  disabled?: boolean;
  style: StyleProp<ViewStyle>;
  /** What the closed control shows on a phone. A browser draws its own. */
  children: ReactNode;
}

const PATTERNS = { date: 'YYYY-MM-DD', time: 'HH:mm' };
const IOS_DISPLAYS = { date: 'inline', time: 'spinner' } as const;

/** A time is picked on a day without a clock change, so that each one exists. */
const dateOf = (mode: DatePickerProps['mode'], value: string): Date =>
  value ? moment(mode === 'time' ? `2001-01-15T${value}` : `${value}T12:00`).toDate() : new Date();

/** Android shows a dialog that closes by itself; iOS unfolds its picker below the control. */
export function DatePicker({
  mode,
  value,
  onChange,
  label,
  language,
  disabled,
  style,
  children,
}: DatePickerProps) {
  const [open, setOpen] = useState(false);
  const pick = (_: unknown, date: Date) => onChange(moment(date).format(PATTERNS[mode]));

  const toggle = () => {
    Keyboard.dismiss();
    // As a component, Android's dialog would open again on every render.
    if (Platform.OS === 'android') {
      DateTimePickerAndroid.open({ mode, value: dateOf(mode, value), onValueChange: pick });
      return;
    }
    // The iOS picker reports changes only, so the value that it starts on is taken at once.
    if (!open && !value) {
      pick(null, new Date());
    }
    setOpen(!open);
  };

  return (
    <View>
      <Pressable
        role="button"
        aria-label={label}
        aria-valuetext={value}
        aria-expanded={open}
        disabled={disabled}
        onPress={toggle}
        style={style}
      >
        {children}
      </Pressable>
      {open && (
        <DateTimePicker
          mode={mode}
          value={dateOf(mode, value)}
          locale={language}
          display={IOS_DISPLAYS[mode]}
          onValueChange={pick}
        />
      )}
    </View>
  );
}
