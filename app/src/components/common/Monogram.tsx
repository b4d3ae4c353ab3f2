import { radius, themedStyles, u } from '@theme';
import { View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export interface MonogramProps {
  name?: string;
  icon?: IconName;
  size?: number;
}

const initialsOf = (name: string): string =>
  (name.match(/[\p{L}\p{N}][^\s]*/gu) ?? [])
    .slice(0, 2)
    .map(word => [...word][0])
    .join('')
    .toUpperCase();

/** A white disc in a gold ring, with initials or an icon. */
export function Monogram({ name = '', icon, size = 40 }: MonogramProps) {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.disc, { width: u(size), height: u(size) }]}>
      {icon ? (
        <Icon name={icon} size={size / 2} color="onAccent" />
      ) : (
        <Text variant="heading" color="onAccent" allowFontScaling={false}>
          {initialsOf(name)}
        </Text>
      )}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    borderWidth: u(2),
    borderColor: colors.accent,
    backgroundColor: colors.onBar,
  },
}));
