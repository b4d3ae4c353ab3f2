import { Column, FormFrame, FormText, FormTime, PageFrame, Row, Section } from '@components';
import { useWeekdayNames } from '@components/schedule/useWeekdayNames';
import { endsNextDay, type ShiftTemplate } from '@ecm/core/schedule';
import { useEdited } from '@hooks/useEdited';
import { useSchemaForm } from '@hooks/useSchemaForm';
import { useT } from '@i18n';
import type { ScreenProps } from '@navigation/types';
import { useNavigation } from '@react-navigation/native';
import { DeleteButton } from '@screens/parts/schedule/DeleteButton';
import {
  useDeleteShiftTemplateMutation,
  useSaveShiftTemplateMutation,
  useShiftTemplatesQuery,
} from '@store/api/schedule.api';
import { u } from '@theme';
import { templateFormSchema } from '@utils/schedule-forms';
import { StyleSheet } from 'react-native';

const BLANK = {
  name: '',
  startTime: '08:00',
  endTime: '16:00',
  staffPerWeekday: [1, 1, 1, 1, 1, 0, 0],
};

function TemplateForm({ template }: { template?: ShiftTemplate }) {
  const t = useT();
  const navigation = useNavigation();
  const weekdays = useWeekdayNames('long');
  const [save] = useSaveShiftTemplateMutation();
  const [deleteTemplate] = useDeleteShiftTemplateMutation();
  const shown = template ?? BLANK;
  const initial = { ...shown, staffPerWeekday: shown.staffPerWeekday.map(String) };
  const form = useSchemaForm(templateFormSchema, initial, async typed => {
    await save({ ...typed, id: template?.id }).unwrap();
    navigation.goBack();
  });

  return (
    <FormFrame title={t(template ? 'shifts.template' : 'shifts.addTemplate')} form={form}>
      <Section caption={t('calendar.types.shift')}>
        <FormText form={form} name="name" label={t('common.name')} />
        <FormTime form={form} name="startTime" label={t('calendar.startTime')} />
        <FormTime
          form={form}
          name="endTime"
          label={t('calendar.endTime')}
          hint={endsNextDay(form.watch()) ? t('shifts.nextDay') : undefined}
        />
      </Section>
      <Section caption={t('shifts.staff')}>
        <Row wrap style={styles.days}>
          {weekdays.map((weekday, index) => (
            <Column key={weekday} style={styles.day}>
              <FormText
                form={form}
                name={`staffPerWeekday.${index}`}
                kind="number"
                label={weekday}
              />
            </Column>
          ))}
        </Row>
      </Section>
      {template && (
        <Row>
          <DeleteButton
            question={t('calendar.deleteTitle', { title: template.name })}
            message={t('shifts.templateStays')}
            remove={() =>
              deleteTemplate(template.id)
                .unwrap()
                .then(() => form.reset())
                .then(navigation.goBack)
            }
          />
        </Row>
      )}
    </FormFrame>
  );
}

export function ShiftTemplateScreen({ route }: ScreenProps<'ShiftTemplate'>) {
  const t = useT();
  const query = useShiftTemplatesQuery();
  const { item, waiting } = useEdited(route.params?.templateId, query, query.data);
  return waiting ? (
    <PageFrame title={t('shifts.template')} query={waiting} />
  ) : (
    <TemplateForm template={item} />
  );
}

const styles = StyleSheet.create({
  days: { alignItems: 'flex-start' },
  day: { flexBasis: u(80) },
});
