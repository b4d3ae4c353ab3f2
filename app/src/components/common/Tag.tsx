import { radius, space, useColors, type Tone } from '@theme';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export interface TagProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  /** Draws the gold capsule that sits on navy. */
  onNavy?: boolean;
}

export function Tag({ label, tone = 'neutral', icon, onNavy }: TagProps) {
  const colors = useColors();
  const ink = onNavy ? 'accent' : tone;
  return (
    <View style={styles.holder}>
      <View
        style={[
          styles.capsule,
          { backgroundColor: onNavy ? colors.barDeep : colors.tones[tone].fill },
        ]}
      >
        {icon && <Icon name={icon} size={11} color={ink} />}
        <Text variant={onNavy ? 'caption' : 'tag'} color={ink}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  holder: { flexDirection: 'row', flexShrink: 1, maxWidth: '100%' },
  capsule: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: space.xs,
    paddingVertical: space.xs,
    paddingHorizontal: space.md,
    borderRadius: radius.round,
  },
});
