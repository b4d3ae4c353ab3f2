import { radius, space, themedStyles, type Space } from '@theme';
import { View, type ViewProps } from 'react-native';

export interface ColumnProps extends ViewProps {
  gap?: Space;
  grow?: boolean;
}

export function Column({ gap = 'gap', grow, style, ...rest }: ColumnProps) {
  const styles = useStyles();
  return <View {...rest} style={[{ gap: space[gap] }, grow && styles.grow, style]} />;
}

export interface RowProps extends ColumnProps {
  wrap?: boolean;
  spread?: boolean;
}

export function Row({ gap = 'md', wrap, spread, style, ...rest }: RowProps) {
  const styles = useStyles();
  return (
    <Column
      {...rest}
      gap={gap}
      style={[styles.row, wrap && styles.wrap, spread && styles.spread, style]}
    />
  );
}

export function Divider() {
  return <View style={useStyles().divider} />;
}

/** A grey well that holds white rows. */
export function Tray({ style, ...rest }: ViewProps) {
  return <View {...rest} style={[useStyles().tray, style]} />;
}

const useStyles = themedStyles(colors => ({
  grow: { flex: 1, minWidth: 0 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
  divider: { height: 1, backgroundColor: colors.line },
  tray: {
    gap: space.sm,
    padding: space.sm,
    borderRadius: radius.control,
    backgroundColor: colors.tray,
  },
}));
