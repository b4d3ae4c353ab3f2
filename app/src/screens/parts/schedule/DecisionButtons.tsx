import { Button, Row } from '@components';
import type { CalendarEvent } from '@ecm/core/schedule';
import { useOffline } from '@hooks/useOffline';
import { useVacationDecision } from '@hooks/useVacationDecision';
import { useT } from '@i18n';

export interface DecisionButtonsProps {
  request: CalendarEvent;
}

export function DecisionButtons({ request }: DecisionButtonsProps) {
  const t = useT();
  const { busy, approve, reject } = useVacationDecision(request);
  const disabled = useOffline() || busy;
  return (
    <Row wrap>
      {request.status !== 'rejected' && (
        <Button
          grow
          variant="dangerOutline"
          label={t('vacation.reject')}
          disabled={disabled}
          onPress={reject}
        />
      )}
      {request.status !== 'approved' && (
        <Button grow label={t('vacation.approve')} disabled={disabled} onPress={approve} />
      )}
    </Row>
  );
}
