import { Card } from '@components';
import type { CalendarEvent } from '@ecm/core/schedule';
import { space, themedStyles, u } from '@theme';
import type { EventsByDay } from '@utils/agenda';
import { View } from 'react-native';
import { EventBlock } from './EventBlock';

export interface WeekColumnsProps {
  days: string[];
  byDay: EventsByDay;
  onPress: (event: CalendarEvent) => void;
}

/** Each day's events in a column, below that day in the week strip. */
export function WeekColumns({ days, byDay, onPress }: WeekColumnsProps) {
  const styles = useStyles();
  return (
    <Card flush style={styles.week}>
      {days.map((day, index) => (
        <View key={day} style={[styles.day, index > 0 && styles.ruled]}>
          {byDay.get(day)?.map(event => (
            <EventBlock key={event.id} event={event} onPress={onPress} />
          ))}
        </View>
      ))}
    </Card>
  );
}

const useStyles = themedStyles(colors => ({
  week: { flexDirection: 'row', minHeight: u(280) },
  day: { flex: 1, gap: space.xs, paddingVertical: space.sm, paddingHorizontal: u(2) },
  ruled: { borderLeftWidth: 1, borderLeftColor: colors.line },
}));
