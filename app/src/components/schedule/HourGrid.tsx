import { Card, Text } from '@components';
import type { CalendarEvent } from '@ecm/core/schedule';
import { useFormat } from '@i18n';
import { space, TARGET, themedStyles, u } from '@theme';
import { hoursOnShow, placeEvents } from '@utils/day-layout';
import { useWindowDimensions, View } from 'react-native';
import { EventBlock } from './EventBlock';
import { useZone } from './useZone';

export interface HourGridProps {
  day: string;
  events: CalendarEvent[];
  onPress: (event: CalendarEvent) => void;
}

const LINES_PER_HOUR = 2.5;
const HOURS_WIDTH = u(58);

/** A day's events that have a time, side by side where they overlap. */
export function HourGrid({ day, events, onPress }: HourGridProps) {
  const styles = useStyles();
  const format = useFormat();
  const hourHeight = (TARGET + 1) * Math.max(useWindowDimensions().fontScale, 1);
  const placed = placeEvents(events, day, useZone().zone);
  const hours = hoursOnShow(placed);
  return (
    <Card flush>
      {hours.map(hour => (
        <View key={hour} aria-hidden style={[styles.hour, { height: hourHeight }]}>
          <Text variant="meta" maxFontSizeMultiplier={1}>
            {format.time(`${hour}:00`.padStart(5, '0'))}
          </Text>
        </View>
      ))}
      <View style={styles.blocks}>
        {placed.map(({ event, from, to, left, width }) => (
          <EventBlock
            key={event.id}
            event={event}
            onPress={onPress}
            lines={Math.floor((to - from) * LINES_PER_HOUR)}
            style={{
              ...styles.block,
              top: (from - (hours[0] ?? 0)) * hourHeight,
              height: (to - from) * hourHeight - 1,
              left: `${left}%`,
              width: `${width}%`,
            }}
          />
        ))}
      </View>
    </Card>
  );
}

const useStyles = themedStyles(colors => ({
  hour: { padding: space.sm, borderTopWidth: 1, borderTopColor: colors.line },
  blocks: { position: 'absolute', top: 0, right: 0, bottom: 0, left: HOURS_WIDTH },
  block: { position: 'absolute' },
}));
