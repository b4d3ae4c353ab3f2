import { ItemRow, ListFrame } from '@components';
import { useWeekdayNames } from '@components/schedule/useWeekdayNames';
import type { ShiftTemplate } from '@ecm/core/schedule';
import { useFormat } from '@hooks/useFormat';
import { useOffline } from '@hooks/useOffline';
import { useT } from '@i18n';
import type { ScreenProps } from '@navigation/types';
import { useShiftTemplatesQuery } from '@store/api/schedule.api';

export function ShiftTemplatesScreen({ navigation }: ScreenProps<'ShiftTemplates'>) {
  const t = useT();
  const format = useFormat();
  const offline = useOffline();
  const weekdays = useWeekdayNames('short');
  const query = useShiftTemplatesQuery();

  function summaryOf({ startTime, endTime, staffPerWeekday }: ShiftTemplate): string {
    const staff = staffPerWeekday.flatMap((count, day) =>
      count > 0 ? `${weekdays[day]}\u00a0${count}` : [],
    );
    return `${format.time(startTime)} – ${format.time(endTime)}\n${staff.join(' · ')}`;
  }

  return (
    <ListFrame
      title={t('shifts.templates')}
      query={query}
      items={query.data}
      keyOf={template => template.id}
      renderItem={template => (
        <ItemRow
          icon="account-clock-outline"
          tone="gold"
          title={template.name}
          meta={summaryOf(template)}
          onPress={() => navigation.navigate('ShiftTemplate', { templateId: template.id })}
        />
      )}
      empty={{
        icon: 'clipboard-list-outline',
        title: t('shifts.noTemplates'),
        hint: t('shifts.noTemplatesHint'),
      }}
      add={{
        label: t('shifts.addTemplate'),
        disabled: offline,
        onPress: () => navigation.navigate('ShiftTemplate'),
      }}
    />
  );
}
