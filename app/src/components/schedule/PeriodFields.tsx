import { Column, DayField, Row, TimeField, type FieldProps } from '@components';
import { useT } from '@i18n';
import { u } from '@theme';
import { StyleSheet } from 'react-native';

type Field = Pick<FieldProps<string>, 'value' | 'onChange' | 'error' | 'hint'>;

export interface PeriodFieldsProps {
  start: Field;
  end: Field;
  /** Left out for whole days. */
  startTime?: Field;
  endTime?: Field;
}

/** A start and an end. An end on the start's day, or before it, moves along with the start. */
export function PeriodFields({ start, end, startTime, endTime }: PeriodFieldsProps) {
  const t = useT();
  function moveStart(date: string): void {
    if (end.value === start.value || end.value < date) {
      end.onChange(date);
    }
    start.onChange(date);
  }
  const sides = [
    { side: 'start', day: { ...start, onChange: moveStart }, time: startTime },
    { side: 'end', day: end, time: endTime },
  ] as const;
  return sides.map(({ side, day, time }) => (
    <Row key={side} wrap style={styles.row}>
      <Column style={styles.day}>
        <DayField {...day} label={t(`calendar.${side}Day`)} />
      </Column>
      {time && (
        <Column style={styles.time}>
          <TimeField {...time} label={t(`calendar.${side}Time`)} />
        </Column>
      )}
    </Row>
  ));
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
  day: { flexGrow: 1, flexBasis: u(130) },
  time: { flexGrow: 1, flexBasis: u(114) },
});
