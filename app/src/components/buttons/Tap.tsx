import {
  Platform,
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

export interface TapProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress?: () => void;
  /** Marks the one button of several that stands for what is on show. */
  current?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Browsers allow no selected state on a button, and press nothing else with the space bar. */
function platformProps({ role, current, onPress, disabled }: TapProps): object {
  if (Platform.OS !== 'web') {
    return current === undefined ? {} : { 'aria-selected': current };
  }
  const onKeyDown = (event: { key: string; preventDefault: () => void }) => {
    if (event.key === ' ' && role !== 'button' && !disabled) {
      event.preventDefault();
      onPress?.();
    }
  };
  return { 'aria-current': current || undefined, onKeyDown };
}

export function Tap({ role = 'button', current, style, onPress, ...rest }: TapProps) {
  return (
    <Pressable
      role={role}
      onPress={() => onPress?.()}
      {...platformProps({ role, current, onPress, disabled: rest.disabled })}
      {...rest}
      style={({ pressed }) => [style, pressed && styles.pressed, rest.disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.45 },
});
