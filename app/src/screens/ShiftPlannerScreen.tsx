import {
  Band,
  Button,
  Figures,
  Frame,
  ItemList,
  Row,
  useToast,
  type StateViewProps,
} from '@components';
import { AgendaLine } from '@components/schedule/AgendaLine';
import { PeriodStepper } from '@components/schedule/PeriodStepper';
import { mondayOf } from '@ecm/core/schedule';
import { useFormat } from '@hooks/useFormat';
import { useOffline } from '@hooks/useOffline';
import { useReassign } from '@hooks/useReassign';
import { useShownDate } from '@hooks/useShownDate';
import { useWeekPlan } from '@hooks/useWeekPlan';
import { useT } from '@i18n';
import type { ScreenProps } from '@navigation/types';
import { useShiftTemplatesQuery } from '@store/api/schedule.api';

export function ShiftPlannerScreen({ navigation, route }: ScreenProps<'ShiftPlanner'>) {
  const t = useT();
  const toast = useToast();
  const format = useFormat();
  const offline = useOffline();
  const reassign = useReassign();
  const weekStart = mondayOf(useShownDate(route.params?.date));
  const { query, agenda, counts, generate, generating, publish } = useWeekPlan(weekStart);
  const lacksTemplates = useShiftTemplatesQuery().data?.length === 0;

  const icon = 'account-clock-outline';
  const empty: StateViewProps = lacksTemplates
    ? {
        icon,
        title: t('shifts.noTemplates'),
        hint: t('shifts.noTemplatesHint'),
        action: {
          label: t('shifts.addTemplate'),
          disabled: offline,
          onPress: () => navigation.navigate('ShiftTemplate'),
        },
      }
    : { icon, title: t('shifts.empty'), hint: t('shifts.emptyHint') };
  const figures = [
    { label: t('shifts.count'), value: format.number(counts.shifts) },
    { label: t('shifts.drafts'), value: format.number(counts.drafts) },
    { label: t('calendar.tags.open'), value: format.number(counts.open) },
  ];
  const footer = (
    <Row wrap>
      <Button
        grow
        variant={counts.drafts > 0 ? 'outline' : 'gold'}
        label={t('shifts.generate')}
        busy={generating}
        disabled={offline || !query.data || (lacksTemplates && counts.drafts === 0)}
        onPress={generate}
      />
      {counts.drafts > 0 && (
        <Button
          grow
          variant="gold"
          label={t('shifts.publish')}
          disabled={offline}
          onPress={publish}
        />
      )}
    </Row>
  );

  return (
    <Frame
      title={t('shifts.title')}
      actions={[
        {
          icon: 'clipboard-list-outline',
          label: t('shifts.templates'),
          onPress: () => navigation.navigate('ShiftTemplates'),
        },
      ]}
      footer={footer}
    >
      <Band>
        <PeriodStepper
          unit="week"
          date={weekStart}
          onChange={date => navigation.setParams({ date })}
        />
      </Band>
      <ItemList
        query={query}
        header={counts.shifts > 0 && <Figures figures={figures} />}
        items={agenda}
        keyOf={entry => entry.key}
        renderItem={entry => (
          <AgendaLine
            entry={entry}
            onPress={offline ? () => toast.show(t('common.needsConnection')) : reassign}
          />
        )}
        empty={empty}
      />
    </Frame>
  );
}
