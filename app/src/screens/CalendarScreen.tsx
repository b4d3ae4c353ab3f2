import { Band, Column, ListFrame, Segments, type IconButtonProps } from '@components';
import { AgendaLine } from '@components/schedule/AgendaLine';
import { DayPicker } from '@components/schedule/DayPicker';
import { HourGrid } from '@components/schedule/HourGrid';
import { PeriodStepper } from '@components/schedule/PeriodStepper';
import { useZone } from '@components/schedule/useZone';
import { WeekColumns } from '@components/schedule/WeekColumns';
import { mondayOf, weekFrom, type CalendarEvent, type CalendarUnit } from '@ecm/core/schedule';
import { useCalendarMonth } from '@hooks/useCalendarMonth';
import { useOffline } from '@hooks/useOffline';
import { useShownDate } from '@hooks/useShownDate';
import { useViewer } from '@hooks/useViewer';
import { useT } from '@i18n';
import type { ScreenProps } from '@navigation/types';
import { useWide } from '@theme';
import { agendaOf } from '@utils/agenda';
import { useState } from 'react';

const VIEWS: CalendarUnit[] = ['month', 'week', 'day'];
const GRID = { key: 'grid' } as const;

export function CalendarScreen({ navigation, route }: ScreenProps<'Calendar'>) {
  const t = useT();
  const wide = useWide();
  const offline = useOffline();
  const { isAdmin } = useViewer();
  const { zone, today } = useZone();
  const date = useShownDate(route.params?.date);
  const [view, setView] = useState<CalendarUnit>('month');
  const { query, byDay } = useCalendarMonth(date);

  const show = (day: string) => navigation.setParams({ date: day });
  const open = ({ id }: CalendarEvent) => navigation.navigate('EventDetail', { eventId: id });
  function pick(day: string): void {
    show(day);
    setView(view === 'week' ? 'day' : view);
  }

  // Seven columns need a wide window; on a phone the week is a list.
  const days = view === 'week' ? weekFrom(mondayOf(date)) : [date];
  const inGrid = (event: CalendarEvent) => ({ month: false, week: wide, day: !event.allDay })[view];
  const listed = agendaOf(days, day => byDay.get(day)?.filter(event => !inGrid(event)));
  const hasGrid = days.some(day => byDay.get(day)?.some(inGrid));
  const grid =
    view === 'week' ? (
      <WeekColumns days={days} byDay={byDay} onPress={open} />
    ) : (
      <HourGrid day={date} events={byDay.get(date) ?? []} onPress={open} />
    );

  const actions: IconButtonProps[] = [
    { icon: 'calendar-today', label: t('common.today'), onPress: () => show(today) },
    { icon: 'beach', label: t('vacation.title'), onPress: () => navigation.navigate('Vacation') },
  ];
  if (isAdmin) {
    const onPress = () => navigation.navigate('ShiftPlanner', { date });
    actions.push({ icon: 'account-clock-outline', label: t('shifts.title'), onPress });
  }

  return (
    <ListFrame
      title={t('calendar.title')}
      subtitle={zone.name}
      actions={actions}
      query={query}
      band={
        <Band>
          <Segments
            label={t('calendar.view')}
            options={VIEWS.map(value => ({ value, label: t(`calendar.views.${value}`) }))}
            value={view}
            onChange={setView}
          />
        </Band>
      }
      header={
        <Column gap="none">
          <PeriodStepper unit={view} date={date} onChange={show} />
          <DayPicker
            shows={view === 'month' ? 'month' : 'week'}
            date={date}
            today={today}
            byDay={byDay}
            onPick={pick}
          />
        </Column>
      }
      items={hasGrid ? [...listed, GRID] : listed}
      keyOf={item => item.key}
      renderItem={item => ('day' in item ? <AgendaLine entry={item} onPress={open} /> : grid)}
      empty={{
        icon: 'calendar-blank-outline',
        title: t('calendar.empty'),
        hint: t('calendar.emptyHint'),
      }}
      add={{
        label: t('calendar.add'),
        disabled: offline,
        onPress: () => navigation.navigate('Appointment', { date }),
      }}
    />
  );
}
