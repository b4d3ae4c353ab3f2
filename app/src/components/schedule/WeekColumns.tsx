import { Card, Column } from '@components';
import type { CalendarEvent } from '@ecm/core/schedule';
import { space } from '@theme';
import type { EventsByDay } from '@utils/agenda';
import { StyleSheet } from 'react-native';
import { EventBlock } from './EventBlock';

export interface WeekColumnsProps {
  days: string[];
  byDay: EventsByDay;
  onPress: (event: CalendarEvent) => void;
}

/** Each day's events in a column, below that day in the week strip. */
export function WeekColumns({ days, byDay, onPress }: WeekColumnsProps) {
  return (
    <Card flush style={styles.week}>
      {days.map(day => (
        <Column key={day} grow gap="xs">
          {byDay.get(day)?.map(event => (
            <EventBlock key={event.id} event={event} onPress={onPress} />
          ))}
        </Column>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  week: { flexDirection: 'row', gap: space.xs, padding: space.sm },
});
