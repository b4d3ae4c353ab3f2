import { TARGET } from '@theme';
import { useRef } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import type { CalendarButtonProps } from './CalendarButton';

export function CalendarButton({
  label,
  language,
  value,
  onChange,
  children,
}: CalendarButtonProps) {
  const input = useRef<HTMLInputElement>(null);
  return (
    <View>
      <Pressable
        role="button"
        aria-label={label}
        onPress={() => input.current?.showPicker()}
        style={styles.button}
      >
        {children}
      </Pressable>
      <input
        ref={input}
        type="date"
        lang={language}
        value={value}
        onChange={event => onChange(event.target.value)}
        style={anchor}
      />
    </View>
  );
}

/** The browser opens its calendar beside this input, which stays unseen. */
const anchor = {
  position: 'absolute',
  right: 0,
  bottom: 0,
  visibility: 'hidden',
  colorScheme: 'light dark',
} as const;

const styles = StyleSheet.create({
  button: { width: TARGET, minHeight: TARGET - 2, alignItems: 'center', justifyContent: 'center' },
});
