import { radius, space, TARGET, themedStyles } from '@theme';
import { View } from 'react-native';
import { Icon, type IconName } from '@components/common/Icon';
import { Text } from '@components/common/Text';
import { Tap, type TapProps } from './Tap';

export interface ChipProps extends Omit<TapProps, 'children' | 'style'> {
  label: string;
  selected?: boolean;
  icon?: IconName;
  mark?: IconName;
}

export function Chip({ label, selected, icon, mark, ...rest }: ChipProps) {
  const styles = useStyles();
  const ink = selected ? 'onAccent' : 'text';
  return (
    <Tap aria-label={label} current={selected} {...rest} style={styles.target}>
      <View style={[styles.capsule, selected && styles.selected]}>
        {icon && <Icon name={icon} size={13} color={ink} />}
        <Text variant="tag" color={ink} numberOfLines={1}>
          {label}
        </Text>
        {mark && <Icon name={mark} size={13} color={ink} />}
      </View>
    </Tap>
  );
}

const useStyles = themedStyles(colors => ({
  target: { justifyContent: 'center', minHeight: TARGET, minWidth: TARGET, maxWidth: '100%' },
  capsule: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingVertical: space.sm,
    paddingHorizontal: space.gap,
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
