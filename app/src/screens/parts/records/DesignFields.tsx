import {
  Button,
  Caption,
  Card,
  FormSelect,
  FormSwitch,
  FormText,
  IconButton,
  Row,
  useDialogs,
} from '@components';
import { FIELD_TYPES, MAX_FIELDS } from '@ecm/core/records';
import { BLANK_FIELD, type DesignForm } from '@hooks/useDesignForm';
import { useT } from '@i18n';
import { useFieldArray, useWatch } from 'react-hook-form';

interface FieldCardProps {
  form: DesignForm;
  index: number;
  isLast: boolean;
  /** Whether entries may hold values in this field. */
  isInUse: boolean;
  onMove: (to: number) => void;
  onRemove: () => void;
}

function FieldCard({ form, index, isLast, isInUse, onMove, onRemove }: FieldCardProps) {
  const t = useT();
  const dialogs = useDialogs();
  const path = `fields.${index}` as const;
  const [label, type] = useWatch({
    control: form.control,
    name: [`${path}.label`, `${path}.type`],
  });
  const caption = t('designer.field', { number: index + 1 });
  const name = label || caption;

  async function remove() {
    const question = {
      title: t('designer.removeTitle', { name }),
      consequences: [t('designer.removeHides')],
      confirmLabel: t('common.remove'),
      danger: true,
    };
    if (!isInUse || (await dialogs.confirm(question))) {
      onRemove();
    }
  }

  return (
    <Card>
      <Row spread>
        <Caption>{caption}</Caption>
        <Row gap="none">
          <IconButton
            icon="arrow-up"
            label={t('designer.moveUp', { name })}
            disabled={index === 0}
            onPress={() => onMove(index - 1)}
          />
          <IconButton
            icon="arrow-down"
            label={t('designer.moveDown', { name })}
            disabled={isLast}
            onPress={() => onMove(index + 1)}
          />
          <IconButton
            icon="delete-outline"
            color="danger"
            label={t('entry.remove', { name })}
            onPress={remove}
          />
        </Row>
      </Row>
      <FormText form={form} name={`${path}.label`} label={t('designer.fieldName')} />
      <FormSelect
        form={form}
        name={`${path}.type`}
        label={t('designer.type')}
        options={FIELD_TYPES.map(value => ({ value, label: t(`fieldType.${value}`) }))}
      />
      {type === 'select' && (
        <FormText
          form={form}
          name={`${path}.options`}
          kind="multiline"
          label={t('designer.options')}
          hint={t(isInUse ? 'designer.optionsInUseHint' : 'designer.optionsHint')}
        />
      )}
      <FormSwitch form={form} name={`${path}.required`} label={t('designer.required')} />
      <FormSwitch form={form} name={`${path}.showInList`} label={t('designer.showInList')} />
    </Card>
  );
}

export interface DesignFieldsProps {
  form: DesignForm;
  hasEntries: boolean;
}

export function DesignFields({ form, hasEntries }: DesignFieldsProps) {
  const t = useT();
  const { fields, append, move, remove } = useFieldArray({ control: form.control, name: 'fields' });
  return (
    <>
      {fields.map((field, index) => (
        <FieldCard
          key={field.id}
          form={form}
          index={index}
          isLast={index === fields.length - 1}
          isInUse={hasEntries && field.key !== undefined}
          onMove={to => move(index, to)}
          onRemove={() => remove(index)}
        />
      ))}
      <Button
        variant="outline"
        icon="plus"
        label={t('designer.addField')}
        disabled={fields.length >= MAX_FIELDS}
        onPress={() => append(BLANK_FIELD)}
      />
    </>
  );
}
