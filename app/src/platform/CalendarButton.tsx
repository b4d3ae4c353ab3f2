import { TARGET } from '@theme';
import { StyleSheet } from 'react-native';
import { DatePicker, type DatePickerProps } from './DatePicker';

export type CalendarButtonProps = Omit<DatePickerProps, 'mode' | 'style' | 'disabled'>;

/** Opens the system's calendar from beside a typed date. */
export function CalendarButton(props: CalendarButtonProps) {
  return <DatePicker {...props} mode="date" style={styles.button} />;
}

const styles = StyleSheet.create({
  button: { width: TARGET, minHeight: TARGET, alignItems: 'center', justifyContent: 'center' },
});
