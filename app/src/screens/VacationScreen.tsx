import { ListFrame, Pager, Text } from '@components';
import { EventRow } from '@components/schedule/EventRow';
import type { CalendarEvent } from '@ecm/core/schedule';
import { useOffline } from '@hooks/useOffline';
import { useViewer } from '@hooks/useViewer';
import { useT } from '@i18n';
import type { ScreenProps } from '@navigation/types';
import { DecisionButtons } from '@screens/parts/schedule/DecisionButtons';
import { useVacationsQuery } from '@store/api/schedule.api';
import { useState } from 'react';

export function VacationScreen({ navigation }: ScreenProps<'Vacation'>) {
  const t = useT();
  const offline = useOffline();
  const { isAdmin } = useViewer();
  const [page, setPage] = useState(1);
  const query = useVacationsQuery(page, { refetchOnMountOrArgChange: true });
  const data = query.currentData;

  const renderRequest = (request: CalendarEvent) => (
    <EventRow
      event={request}
      onPress={() => navigation.navigate('EventDetail', { eventId: request.id })}
    >
      {isAdmin && request.status === 'pending' && (
        <>
          {request.note ? <Text numberOfLines={3}>{request.note}</Text> : null}
          <DecisionButtons request={request} />
        </>
      )}
    </EventRow>
  );

  return (
    <ListFrame
      title={t('vacation.title')}
      query={{ ...query, data }}
      items={data?.items}
      keyOf={request => request.id}
      renderItem={renderRequest}
      footer={<Pager page={page} total={data?.total ?? 0} onChange={setPage} />}
      empty={{ icon: 'beach', title: t('vacation.empty'), hint: t('vacation.emptyHint') }}
      add={{
        label: t('vacation.request'),
        disabled: offline,
        onPress: () => navigation.navigate('VacationRequest'),
      }}
    />
  );
}
