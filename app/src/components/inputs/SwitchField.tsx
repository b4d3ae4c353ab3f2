import { radius, space, TARGET, themedStyles, u } from '@theme';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Tap } from '@components/buttons/Tap';
import { Icon } from '@components/common/Icon';
import { Column } from '@components/common/Layout';
import { Text } from '@components/common/Text';
import { FieldRemark, spokenLabel, type FieldProps } from './FieldShell';

export interface ToggleProps extends FieldProps<boolean> {
  /** Tells a screen reader more than the label, where several fields share one. */
  spoken?: string;
}

type ToggleRowProps = ToggleProps & {
  role: 'switch' | 'checkbox';
  before?: ReactNode;
  after?: ReactNode;
};

function ToggleRow({
  role,
  label,
  spoken = label,
  value,
  onChange,
  error,
  hint,
  disabled,
  before,
  after,
}: ToggleRowProps) {
  const styles = useStyles();
  return (
    <Tap
      role={role}
      aria-label={spokenLabel(spoken, error)}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      {before}
      <Column gap="none" style={styles.words}>
        <Text variant="strong">{label}</Text>
        <FieldRemark error={error} hint={hint} />
      </Column>
      {after}
    </Tap>
  );
}

export function SwitchField(props: ToggleProps) {
  const styles = useStyles();
  const track = (
    <View style={[styles.track, props.value && styles.trackOn]}>
      <View style={[styles.knob, props.value && styles.knobOn]} />
    </View>
  );
  return <ToggleRow {...props} role="switch" after={track} />;
}

export function CheckField(props: ToggleProps) {
  const box = (
    <Icon
      name={props.value ? 'checkbox-marked' : 'checkbox-blank-outline'}
      size={20}
      color={props.value ? 'text' : 'quiet'}
    />
  );
  return <ToggleRow {...props} role="checkbox" before={box} />;
}

const useStyles = themedStyles(colors => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, minHeight: TARGET },
  words: { flexGrow: 1, flexShrink: 1 },
  track: {
    width: u(38),
    padding: u(3),
    borderRadius: radius.round,
    backgroundColor: colors.outline,
  },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.accent },
  knob: { width: u(16), height: u(16), borderRadius: radius.round, backgroundColor: colors.onBar },
  knobOn: { backgroundColor: colors.onAccent },
}));
