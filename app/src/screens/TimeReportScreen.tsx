import { Band, Banner, Button, ListFrame, SelectField, Text, useToast } from '@components';
import { PeriodStepper } from '@components/schedule/PeriodStepper';
import { ReportDayCard } from '@components/schedule/ReportDayCard';
import { FLAG_AFTER_HOURS, monthOf, type TimeReport } from '@ecm/core/schedule';
import { useFormat } from '@hooks/useFormat';
import { useOffline } from '@hooks/useOffline';
import { usePeopleOptions } from '@hooks/usePeopleOptions';
import { useShownDate } from '@hooks/useShownDate';
import { useViewer } from '@hooks/useViewer';
import { useLanguage, useT } from '@i18n';
import type { ScreenProps } from '@navigation/types';
import { shareText } from '@platform/share';
import { useTimeReportCsvMutation, useTimeReportQuery } from '@store/api/schedule.api';
import { useState } from 'react';

function ReportSummary({ report }: { report: TimeReport }) {
  const t = useT();
  const toast = useToast();
  const format = useFormat();
  const language = useLanguage();
  const offline = useOffline();
  const [fetchCsv, { isLoading }] = useTimeReportCsvMutation();
  const { userId, userName, month, timeZone, days, totalMinutes } = report;
  const flagged = days.flatMap(day => day.entries).filter(entry => entry.flagged);

  async function exportCsv(): Promise<void> {
    const text = await fetchCsv({ userId, month, language }).unwrap();
    await shareText({ name: `${userName} ${month}.csv`, type: 'text/csv', text });
  }

  return (
    <>
      <Banner
        title={userName}
        meta={format.month(month)}
        figures={[
          { label: t('time.monthTotal'), value: format.duration(totalMinutes) },
          {
            label: t('time.flagged', { hours: FLAG_AFTER_HOURS }),
            value: format.number(flagged.length),
          },
        ]}
      />
      <Text variant="meta">{t('time.rule', { zone: timeZone })}</Text>
      <Button
        variant="outline"
        icon="file-delimited-outline"
        label={t('time.exportCsv')}
        busy={isLoading}
        disabled={offline}
        onPress={() => toast.attempt(exportCsv())}
      />
    </>
  );
}

export function TimeReportScreen({ navigation, route }: ScreenProps<'TimeReport'>) {
  const t = useT();
  const offline = useOffline();
  const people = usePeopleOptions(person => person.status !== 'invited');
  const [userId, setUserId] = useState(useViewer().userId);
  const date = useShownDate(route.params?.date);
  const month = monthOf(date);
  const query = useTimeReportQuery({ userId, month }, { refetchOnMountOrArgChange: true });
  const report = query.currentData;
  const edit = (entryId?: string) => navigation.navigate('TimeEntry', { userId, month, entryId });

  return (
    <ListFrame
      title={t('time.report')}
      query={{ ...query, data: report }}
      band={
        <Band>
          <PeriodStepper
            unit="month"
            date={date}
            onChange={day => navigation.setParams({ date: day })}
          />
        </Band>
      }
      header={
        <>
          <SelectField
            label={t('time.user')}
            options={people}
            value={userId}
            onChange={setUserId}
          />
          {report && <ReportSummary report={report} />}
        </>
      }
      items={report?.days}
      keyOf={day => day.date}
      renderItem={day => <ReportDayCard day={day} onPress={entry => edit(entry.id)} />}
      empty={{ icon: 'clock-outline', title: t('time.emptyMonth'), hint: t('time.emptyMonthHint') }}
      add={{ label: t('time.addEntry'), disabled: offline, onPress: () => edit() }}
    />
  );
}
