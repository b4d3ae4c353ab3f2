import {
  Button,
  Column,
  Icon,
  IconButton,
  NavyPanel,
  Note,
  Row,
  Text,
  useToast,
} from '@components';
import { useZone } from '@components/schedule/useZone';
import { FLAG_AFTER_HOURS, isFlagged, minutesToday, type ClockState } from '@ecm/core/schedule';
import { useFormat } from '@hooks/useFormat';
import { useOffline } from '@hooks/useOffline';
import { useServerNow } from '@hooks/useServerNow';
import { useT } from '@i18n';
import { usePunchMutation } from '@store/api/schedule.api';
import { radius, space } from '@theme';
import { StyleSheet } from 'react-native';

export interface ClockCardProps {
  state: ClockState;
  /** Leads to the Time screen. */
  onPress?: () => void;
}

export function ClockCard({ state, onPress }: ClockCardProps) {
  const t = useT();
  const toast = useToast();
  const format = useFormat();
  const offline = useOffline();
  const { zone } = useZone();
  const [punch, { isLoading }] = usePunchMutation();
  const open = state.openEntry;
  const now = useServerNow(state.now);
  const beganToday = open !== null && zone.dateOf(open.clockIn) === zone.dateOf(now);

  return (
    <NavyPanel style={styles.panel}>
      <Row>
        <Icon name={open ? 'clock-check-outline' : 'clock-outline'} size={26} color="accent" />
        <Column grow gap="none">
          <Text variant="label" color="onBarQuiet">
            {t('time.total')}
          </Text>
          <Text variant="hero" color="onBar">
            {format.duration(minutesToday(state.entries, now, zone))}
          </Text>
          <Text variant="meta" color="onBarQuiet" aria-live="polite">
            {open
              ? t('time.since', { time: format[beganToday ? 'time' : 'dateTime'](open.clockIn) })
              : t('time.away')}
          </Text>
        </Column>
        {onPress && (
          <IconButton
            icon="chevron-right"
            color="onBar"
            label={t('time.entries')}
            onPress={onPress}
          />
        )}
      </Row>
      {open && isFlagged(open, now) && (
        <Note text={t('time.forgotten', { hours: FLAG_AFTER_HOURS })} />
      )}
      <Button
        variant="gold"
        icon={open ? 'logout' : 'login'}
        label={t(open ? 'time.clockOut' : 'time.clockIn')}
        busy={isLoading}
        disabled={offline}
        onPress={() => toast.attempt(punch(open ? 'out' : 'in').unwrap())}
      />
      {offline && (
        <Text variant="meta" color="onBarQuiet" center>
          {t('common.needsConnection')}
        </Text>
      )}
    </NavyPanel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: space.gap, padding: space.gutter, borderRadius: radius.card },
});
