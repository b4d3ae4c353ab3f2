import { ItemRow, type ItemRowProps, type TagProps } from '@components';
import { FLAG_AFTER_HOURS, type TimeEntry } from '@ecm/core/schedule';
import { useFormat, useT } from '@i18n';
import { useZone } from './useZone';

export interface TimeEntryRowProps extends Pick<ItemRowProps, 'onPress' | 'flat'> {
  entry: TimeEntry;
}

export function TimeEntryRow({ entry, ...row }: TimeEntryRowProps) {
  const t = useT();
  const format = useFormat();
  const { zone } = useZone();
  const { clockIn, clockOut, durationMinutes, flagged, source } = entry;
  const sameDay = clockOut !== null && zone.dateOf(clockOut) === zone.dateOf(clockIn);
  const end = clockOut === null ? '…' : format[sameDay ? 'time' : 'dateTime'](clockOut);
  const meta = [
    durationMinutes === null ? t('time.running') : format.duration(durationMinutes),
    source === 'admin' && t('time.byAdmin'),
  ];
  const flag: TagProps = { label: t('time.flagged', { hours: FLAG_AFTER_HOURS }), tone: 'danger' };
  return (
    <ItemRow
      {...row}
      icon="clock-outline"
      tone={clockOut === null ? 'success' : 'brand'}
      title={`${format.time(clockIn)} – ${end}`}
      meta={meta.filter(Boolean).join(' · ')}
      tag={flagged ? flag : undefined}
    />
  );
}
