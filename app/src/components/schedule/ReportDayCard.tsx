import { Card, Divider, Row, Text } from '@components';
import type { ReportDay, TimeEntry } from '@ecm/core/schedule';
import { useFormat } from '@i18n';
import { space } from '@theme';
import { StyleSheet } from 'react-native';
import { TimeEntryRow } from './TimeEntryRow';

export interface ReportDayCardProps {
  day: ReportDay;
  onPress: (entry: TimeEntry) => void;
}

export function ReportDayCard({ day, onPress }: ReportDayCardProps) {
  const format = useFormat();
  return (
    <Card flush edge={day.flagged ? 'danger' : undefined}>
      <Row wrap spread gap="xs" style={styles.head}>
        <Text variant="strong" level={2}>
          {format.day(day.date)}
        </Text>
        <Text variant="heading">{format.duration(day.minutes)}</Text>
      </Row>
      <Divider />
      {day.entries.map(entry => (
        <TimeEntryRow key={entry.id} flat entry={entry} onPress={() => onPress(entry)} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  head: { paddingVertical: space.md, paddingHorizontal: space.gutter },
});
