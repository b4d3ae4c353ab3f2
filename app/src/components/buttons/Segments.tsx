import { radius, space, TARGET, themedStyles } from '@theme';
import { View } from 'react-native';
import { Text } from '@components/common/Text';
import { Tap } from './Tap';

export interface SegmentsProps<Value extends string> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function Segments<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentsProps<Value>) {
  const styles = useStyles();
  return (
    <View role="tablist" aria-label={label} style={styles.strip}>
      {options.map(option => {
        const selected = option.value === value;
        return (
          <Tap
            key={option.value}
            role="tab"
            aria-selected={selected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, selected && styles.selected]}>
              <Text variant="strong" color={selected ? 'onBar' : 'quiet'} center>
                {option.label}
              </Text>
            </View>
          </Tap>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  strip: {
    flexDirection: 'row',
    borderRadius: radius.control,
    backgroundColor: colors.tones.neutral.fill,
  },
  target: { flexGrow: 1, flexShrink: 1, minHeight: TARGET, padding: space.xs },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    borderRadius: radius.tile,
  },
  selected: { backgroundColor: colors.solid },
}));
