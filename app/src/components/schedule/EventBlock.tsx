import { Tap, Text } from '@components';
import type { CalendarEvent } from '@ecm/core/schedule';
import { radius, space, TARGET, u, useColors } from '@theme';
import { StyleSheet, type ViewStyle } from 'react-native';
import { useEventLook } from './useEventLook';

export interface EventBlockProps {
  event: CalendarEvent;
  onPress: (event: CalendarEvent) => void;
  /** How many lines of text fit. */
  lines?: number;
  style?: ViewStyle;
}

/** An event in a narrow column. */
export function EventBlock({ event, onPress, lines = 8, style }: EventBlockProps) {
  const { tone, title, when, hours, who, tag } = useEventLook()(event);
  const { ink, fill } = useColors().tones[tone];
  const titleLines = Math.floor(lines / 2);
  const details = [!event.allDay && hours, who, tag?.label].filter(Boolean);
  return (
    <Tap
      aria-label={[title, ...details, when].join(', ')}
      onPress={() => onPress(event)}
      style={[styles.block, { backgroundColor: fill, borderLeftColor: ink }, style]}
    >
      <Text variant="tag" color={tone} numberOfLines={titleLines}>
        {title}
      </Text>
      <Text variant="meta" color={tone} numberOfLines={lines - titleLines}>
        {details.join('\n')}
      </Text>
    </Tap>
  );
}

const styles = StyleSheet.create({
  block: {
    minHeight: TARGET,
    overflow: 'hidden',
    padding: space.xs,
    borderLeftWidth: u(3),
    borderRadius: radius.tile / 2,
  },
});
