import { Card, Tap, Text } from '@components';
import type { CalendarEvent } from '@ecm/core/schedule';
import { useFormat } from '@i18n';
import { radius, space, themedStyles, u, useColors } from '@theme';
import { hoursOnShow, placeEvents, type PlacedEvent } from '@utils/day-layout';
import { useWindowDimensions, View } from 'react-native';
import { useEventLook } from './useEventLook';
import { useWeekdayNames } from './useWeekdayNames';
import { useZone } from './useZone';

export interface HourGridProps {
  /** One day, or a week from Monday. */
  days: string[];
  byDay: Map<string, CalendarEvent[]>;
  onPress: (event: CalendarEvent) => void;
}

/** An hour is as high as a thumb needs, and no block is lower. */
const HOUR_HEIGHT = 48;

interface BlockProps extends Pick<HourGridProps, 'onPress'> {
  placed: PlacedEvent;
  firstHour: number;
  hourHeight: number;
}

function Block({ placed, firstHour, hourHeight, onPress }: BlockProps) {
  const styles = useStyles();
  const { event, left, width, from, to } = placed;
  const { tone, title, when, hours, who, tag } = useEventLook()(event);
  const { ink, fill } = useColors().tones[tone];
  const lines = Math.floor((to - from) * 2.5) - 1;
  return (
    <Tap
      aria-label={[title, when, who, tag?.label].filter(Boolean).join(', ')}
      onPress={() => onPress(event)}
      style={[
        styles.block,
        { left: `${left}%`, width: `${width}%`, backgroundColor: fill, borderLeftColor: ink },
        { top: (from - firstHour) * hourHeight, height: (to - from) * hourHeight - 1 },
      ]}
    >
      <Text variant="tag" color={tone} numberOfLines={1}>
        {title}
      </Text>
      <Text variant="meta" color={tone} numberOfLines={lines}>
        {[who, tag?.label, hours].filter(Boolean).join(' · ')}
      </Text>
    </Tap>
  );
}

/** Events with a time, side by side where they overlap. It follows its container's width. */
export function HourGrid({ days, byDay, onPress }: HourGridProps) {
  const styles = useStyles();
  const format = useFormat();
  const { zone } = useZone();
  const names = useWeekdayNames('short');
  const hourHeight = HOUR_HEIGHT * Math.max(useWindowDimensions().fontScale, 1);
  const columns = days.map(day => placeEvents(byDay.get(day) ?? [], day, zone));
  const hours = hoursOnShow(columns.flat());
  return (
    <Card flush>
      {days.length > 1 && (
        <View aria-hidden style={styles.head}>
          {days.map((day, weekday) => (
            <Text key={day} variant="label" center style={styles.name}>
              {`${names[weekday]} ${Number(day.slice(-2))}`}
            </Text>
          ))}
        </View>
      )}
      <View>
        {hours.map(hour => (
          <View key={hour} aria-hidden style={[styles.hour, { height: hourHeight }]}>
            <Text variant="meta" maxFontSizeMultiplier={1}>
              {format.time(`${hour}:00`.padStart(5, '0'))}
            </Text>
          </View>
        ))}
        <View style={styles.columns}>
          {columns.map((column, index) => (
            <View key={days[index]} style={styles.column}>
              {column.map(placed => (
                <Block
                  key={placed.event.id}
                  placed={placed}
                  firstHour={hours[0] ?? 0}
                  hourHeight={hourHeight}
                  onPress={onPress}
                />
              ))}
            </View>
          ))}
        </View>
      </View>
    </Card>
  );
}

const HOURS_WIDTH = u(58);

const useStyles = themedStyles(colors => ({
  head: { flexDirection: 'row', paddingLeft: HOURS_WIDTH, paddingVertical: space.sm },
  name: { flex: 1 },
  hour: { padding: space.xs, borderTopWidth: 1, borderTopColor: colors.line },
  columns: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    left: HOURS_WIDTH,
    flexDirection: 'row',
  },
  column: { flex: 1, borderLeftWidth: 1, borderLeftColor: colors.line },
  block: {
    position: 'absolute',
    overflow: 'hidden',
    padding: space.xs,
    borderLeftWidth: u(3),
    borderRadius: radius.tile / 2,
  },
}));
