import { radius, shadows, space, themedStyles } from '@theme';
import { View } from 'react-native';
import { Tap } from '@components/buttons/Tap';
import { Card } from './Card';
import { Caption } from './Section';
import { Text } from './Text';

export interface Figure {
  label: string;
  value: string;
  onPress?: () => void;
}

export interface FiguresProps {
  figures: Figure[];
  caption?: string;
}

/** Longer values, such as durations, are set smaller so that three fit side by side. */
const LONGEST_LARGE_VALUE = 7;

export function Figures({ figures, caption }: FiguresProps) {
  const styles = useStyles();
  const variant = figures.every(({ value }) => value.length <= LONGEST_LARGE_VALUE)
    ? 'hero'
    : 'heading';
  return (
    <Card style={styles.card}>
      {caption ? <Caption>{caption}</Caption> : null}
      <View style={styles.row}>
        {figures.map(({ label, value, onPress }, index) => {
          const Cell = onPress ? Tap : View;
          return (
            <Cell
              key={label}
              {...(onPress && { onPress })}
              style={[styles.cell, index > 0 && styles.divided]}
            >
              <Text variant={variant} center>
                {value}
              </Text>
              <Text variant="tag" color="quiet" center>
                {label}
              </Text>
            </Cell>
          );
        })}
      </View>
    </Card>
  );
}

const useStyles = themedStyles(colors => ({
  card: { borderRadius: radius.card + 2, ...shadows.raised },
  row: { flexDirection: 'row' },
  cell: { flex: 1, alignItems: 'center', gap: space.xs, padding: space.xs },
  divided: { borderLeftWidth: 1, borderLeftColor: colors.line },
}));
