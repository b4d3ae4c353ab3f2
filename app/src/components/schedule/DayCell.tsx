import { Tap, Text } from '@components';
import { eventTypeSchema, type CalendarEvent, type EventType } from '@ecm/core/schedule';
import { useFormat, useT } from '@i18n';
import { radius, TARGET, themedStyles, u, useColors } from '@theme';
import { View } from 'react-native';
import { EVENT_KINDS } from './useEventLook';

export function TypeDot({ type }: { type: EventType }) {
  const colors = useColors();
  const { tone } = EVENT_KINDS[type];
  const backgroundColor = tone === 'gold' ? colors.accent : colors.tones[tone].ink;
  return <View style={[useStyles().dot, { backgroundColor }]} />;
}

export interface DayCellProps {
  date: string;
  events?: CalendarEvent[];
  isToday: boolean;
  selected: boolean;
  /** Belongs to the month before or after. */
  outside?: boolean;
  onPress: (date: string) => void;
}

export function DayCell({ date, events = [], isToday, selected, outside, onPress }: DayCellProps) {
  const t = useT();
  const format = useFormat();
  const styles = useStyles();
  const types = eventTypeSchema.options.filter(type => events.some(event => event.type === type));
  const label = [
    isToday && t('common.today'),
    format.longDay(date),
    events.length > 0 && t('calendar.events', { count: events.length }),
  ];
  return (
    <Tap
      aria-label={label.filter(Boolean).join(', ')}
      current={selected}
      onPress={() => onPress(date)}
      style={styles.cell}
    >
      <View style={[styles.disc, isToday && styles.today, selected && styles.selected]}>
        <Text
          variant={outside ? 'body' : 'strong'}
          color={selected ? 'onBar' : outside ? 'quiet' : 'text'}
          maxFontSizeMultiplier={1.5}
        >
          {Number(date.slice(-2))}
        </Text>
      </View>
      <View style={styles.dots}>
        {types.map(type => (
          <TypeDot key={type} type={type} />
        ))}
      </View>
    </Tap>
  );
}

const DOT = u(6);

const useStyles = themedStyles(colors => ({
  cell: { alignSelf: 'stretch', alignItems: 'center', gap: u(2), minHeight: TARGET },
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: u(28),
    minHeight: u(28),
    borderRadius: radius.round,
  },
  today: { borderWidth: 2, borderColor: colors.accent },
  selected: { backgroundColor: colors.solid },
  dots: { flexDirection: 'row', gap: u(2), height: DOT },
  dot: { width: DOT, height: DOT, borderRadius: radius.round },
}));
