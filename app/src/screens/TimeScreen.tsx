import { Card, MenuRow, PageFrame, Section, StateView } from '@components';
import { TimeEntryRow } from '@components/schedule/TimeEntryRow';
import { MINUTE_MS } from '@ecm/core/common';
import { useFormat } from '@hooks/useFormat';
import { useViewer } from '@hooks/useViewer';
import { useT } from '@i18n';
import type { ScreenProps } from '@navigation/types';
import { ClockCard } from '@screens/parts/schedule/ClockCard';
import { useClockQuery } from '@store/api/schedule.api';

/** Picks up a new day, and a tap on another device, while the screen stays open. */
const REFRESH = { refetchOnMountOrArgChange: true, pollingInterval: MINUTE_MS };

export function TimeScreen({ navigation }: ScreenProps<'Time'>) {
  const t = useT();
  const format = useFormat();
  const { isAdmin } = useViewer();
  const query = useClockQuery(undefined, REFRESH);
  const clock = query.data;
  return (
    <PageFrame title={t('time.title')} subtitle={clock && format.longDay(clock.date)} query={query}>
      {clock && <ClockCard state={clock} />}
      <Section caption={t('time.entries')} flush>
        {clock?.entries.map(entry => (
          <TimeEntryRow key={entry.id} flat entry={entry} />
        ))}
        {clock?.entries.length === 0 && (
          <StateView
            icon="clock-outline"
            title={t('time.noEntries')}
            hint={t('time.noEntriesHint')}
          />
        )}
      </Section>
      <Card flush>
        <MenuRow
          icon="beach"
          tone="success"
          label={t('vacation.title')}
          onPress={() => navigation.navigate('Vacation')}
        />
      </Card>
      {isAdmin && (
        <Card flush>
          <MenuRow
            icon="chart-box-outline"
            label={t('time.report')}
            hint={t('time.reportHint')}
            onPress={() => navigation.navigate('TimeReport', { date: clock?.date })}
          />
        </Card>
      )}
    </PageFrame>
  );
}
