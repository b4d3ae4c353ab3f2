import { IconTile, Text, type IconName } from '@components';
import { radius, space, themedStyles } from '@theme';
import { View, type StyleProp, type ViewStyle } from 'react-native';

export interface DashedTargetProps {
  icon: IconName;
  title: string;
  hint?: string;
  style?: StyleProp<ViewStyle>;
}

export function DashedTarget({ icon, title, hint, style }: DashedTargetProps) {
  const styles = useStyles();
  return (
    <View style={[styles.target, style]}>
      <IconTile icon={icon} tone="gold" size={46} />
      <Text variant="heading" center>
        {title}
      </Text>
      {hint ? (
        <Text variant="meta" center>
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  target: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
    paddingVertical: 2 * space.lg,
    paddingHorizontal: space.lg,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: colors.accent,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
}));
