import { Button, ItemRow, Section } from '@components';
import { EventRow } from '@components/schedule/EventRow';
import type { Dashboard } from '@ecm/core/dashboard';
import { daysOf } from '@ecm/core/schedule';
import { zoneOf } from '@ecm/core/zone';
import { useFormat, useT } from '@i18n';
import { useNavigation } from '@react-navigation/native';

export interface AgendaProps {
  dashboard: Dashboard;
}

export function NextEvents({ dashboard: { events, clock } }: AgendaProps) {
  const t = useT();
  const navigation = useNavigation();
  const openCalendar = (date?: string) => navigation.navigate('Calendar', { date });
  return (
    <Section
      bare
      caption={t('dashboard.nextEvents')}
      action={{ label: t('dashboard.seeAll'), onPress: () => openCalendar() }}
    >
      {events.map(event => (
        <EventRow
          key={event.id}
          event={event}
          onPress={() => openCalendar(daysOf(event, zoneOf(clock.timeZone)).start)}
        />
      ))}
      {events.length === 0 && (
        <ItemRow
          icon="calendar-blank-outline"
          tone="neutral"
          title={t('dashboard.nothingPlanned')}
          meta={t('dashboard.nothingPlannedHint')}
          onPress={() => openCalendar()}
        />
      )}
    </Section>
  );
}

export function RecentEntries({ dashboard: { recentItems, counts, administration } }: AgendaProps) {
  const t = useT();
  const format = useFormat();
  const navigation = useNavigation();
  return (
    <Section bare caption={t('dashboard.recent')}>
      {recentItems.map(({ id, title, recordSetName, updatedAt }) => (
        <ItemRow
          key={id}
          icon="text-box-outline"
          title={title || t('dashboard.untitled')}
          meta={`${recordSetName} · ${format.ago(updatedAt)}`}
          onPress={() => navigation.navigate('RecordDetail', { itemId: id })}
        />
      ))}
      {counts.recordSets === 0 && (
        <ItemRow
          icon="table-plus"
          tone="neutral"
          title={t('menu.noRecordSets')}
          meta={t(administration ? 'dashboard.createSetHint' : 'dashboard.askForSetHint')}
        >
          {administration && (
            <Button
              variant="outline"
              icon="plus"
              label={t('common.create')}
              onPress={() => navigation.navigate('RecordSetEdit')}
            />
          )}
        </ItemRow>
      )}
      {counts.recordSets > 0 && recentItems.length === 0 && (
        <ItemRow
          icon="text-box-outline"
          tone="neutral"
          title={t('dashboard.noEntries')}
          meta={t('dashboard.noEntriesHint')}
        />
      )}
    </Section>
  );
}
