import { Column, IconButton, Row, Text } from '@components';
import { weekPeriod, mondayOf, stepDate, type CalendarUnit } from '@ecm/core/schedule';
import { useFormat, useT } from '@i18n';

export interface PeriodStepperProps {
  unit: CalendarUnit;
  /** Any date in the period on show. */
  date: string;
  onChange: (date: string) => void;
}

export function PeriodStepper({ unit, date, onChange }: PeriodStepperProps) {
  const t = useT();
  const format = useFormat();
  const week = weekPeriod(mondayOf(date));
  const name = {
    month: format.month(date),
    week: `${format.day(week.start)} – ${format.day(week.end)}`,
    day: format.longDay(date),
  }[unit];
  return (
    <Row gap="none">
      <IconButton
        icon="chevron-left"
        label={t(`calendar.previous.${unit}`)}
        onPress={() => onChange(stepDate(date, unit, -1))}
      />
      <Column grow>
        <Text variant="strong" center aria-live="polite">
          {name}
        </Text>
      </Column>
      <IconButton
        icon="chevron-right"
        label={t(`calendar.next.${unit}`)}
        onPress={() => onChange(stepDate(date, unit, 1))}
      />
    </Row>
  );
}
