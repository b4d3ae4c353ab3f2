import { Card, Column, Row, Text } from '@components';
import {
  eventTypeSchema,
  monthOf,
  mondayOf,
  weekFrom,
  type CalendarEvent,
} from '@ecm/core/schedule';
import { useT } from '@i18n';
import { space } from '@theme';
import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { Calendar, type CalendarProps, type DateData } from 'react-native-calendars';
import { DayCell, TypeDot } from './DayCell';
import { useWeekdayNames } from './useWeekdayNames';

export interface DayPickerProps {
  shows: 'month' | 'week';
  date: string;
  today: string;
  byDay: Map<string, CalendarEvent[]>;
  onPick: (date: string) => void;
}

/** The library draws a day again only when its own props change, so days read from here. */
const PickerContext = createContext<DayPickerProps | undefined>(undefined);

function PickerDay({ day }: { day: string }) {
  const picker = useContext(PickerContext);
  return (
    picker && (
      <DayCell
        date={day}
        events={picker.byDay.get(day)}
        isToday={day === picker.today}
        selected={day === picker.date}
        outside={picker.shows === 'month' && monthOf(day) !== monthOf(picker.date)}
        onPress={picker.onPick}
      />
    )
  );
}

const MonthDay = ({ date }: { date?: DateData }) => date && <PickerDay day={date.dateString} />;

function WeekdayNames() {
  return (
    <Row gap="none" aria-hidden style={styles.names}>
      {useWeekdayNames('short').map(name => (
        <Column key={name} grow>
          <Text variant="label" center maxFontSizeMultiplier={1.2}>
            {name}
          </Text>
        </Column>
      ))}
    </Row>
  );
}

const SEE_THROUGH: CalendarProps['theme'] = {
  calendarBackground: 'transparent',
  weekVerticalMargin: 0,
};

/** A month or a week of days, each with a dot for every kind of event on it. */
export function DayPicker(props: DayPickerProps) {
  const t = useT();
  const { shows, date } = props;
  return (
    <PickerContext value={props}>
      <Card flush style={styles.card}>
        {shows === 'month' ? (
          <Calendar
            key={monthOf(date)}
            current={date}
            firstDay={1}
            customHeader={WeekdayNames}
            dayComponent={MonthDay}
            theme={SEE_THROUGH}
            style={styles.month}
          />
        ) : (
          <>
            <WeekdayNames />
            <Row gap="none">
              {weekFrom(mondayOf(date)).map(day => (
                <Column key={day} grow>
                  <PickerDay day={day} />
                </Column>
              ))}
            </Row>
          </>
        )}
        <Row wrap gap="gap" style={styles.legend}>
          {eventTypeSchema.options.map(type => (
            <Row key={type} gap="xs">
              <TypeDot type={type} />
              <Text variant="meta">{t(`calendar.types.${type}`)}</Text>
            </Row>
          ))}
        </Row>
      </Card>
    </PickerContext>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: space.gap },
  names: { paddingBottom: space.sm },
  month: { paddingLeft: 0, paddingRight: 0 },
  legend: { justifyContent: 'center', paddingTop: space.sm, paddingHorizontal: space.md },
});
