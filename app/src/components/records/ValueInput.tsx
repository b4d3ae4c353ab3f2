import { Icon, SelectField, SwitchField, TextField, type TextFieldProps } from '@components';
import {
  findOption,
  parseTyped,
  toTyped,
  type Field,
  type FieldType,
  type FieldValue,
  type Typed,
} from '@ecm/core/records';
import { useFormat, useLanguage, useT } from '@i18n';
import { CalendarButton } from '@platform/CalendarButton';
import type { ComponentType } from 'react';
import { useValueText } from './valueText';

export interface ValueInputProps extends Pick<
  TextFieldProps,
  'label' | 'error' | 'hint' | 'inputRef'
> {
  field: Field;
  value: Typed;
  /** What the entry holds now. */
  saved?: FieldValue;
  onChange: (value: Typed) => void;
}

type TypedInputProps = ValueInputProps &
  Pick<TextFieldProps, 'kind' | 'suffix' | 'placeholder' | 'trailing'>;

/** On leaving the input, the text is spelled as it was understood. */
function TypedInput({ field, value, saved: _saved, ...input }: TypedInputProps) {
  const language = useLanguage();
  function respell() {
    const understood = parseTyped(field, value, language).value;
    if (understood !== undefined && understood !== null) {
      input.onChange(toTyped(field, understood, language));
    }
  }
  return <TextField {...input} value={String(value)} onBlur={respell} />;
}

function TextInput(props: ValueInputProps) {
  const isLong = !props.field.showInList || String(props.saved).includes('\n');
  return <TypedInput {...props} kind={isLong ? 'multiline' : 'text'} />;
}

function MoneyInput(props: ValueInputProps) {
  return <TypedInput {...props} kind="number" suffix={useFormat().currency} />;
}

function DateInput(props: ValueInputProps) {
  const t = useT();
  const language = useLanguage();
  const { locale } = useFormat();
  const { field, value, onChange } = props;
  const calendar = (
    <CalendarButton
      label={t('entry.pickDate', { name: field.label })}
      language={locale}
      value={String(parseTyped(field, value, language).value ?? '')}
      onChange={day => onChange(toTyped(field, day || undefined, language))}
    >
      <Icon name="calendar-outline" color="quiet" />
    </CalendarButton>
  );
  return <TypedInput {...props} placeholder={t('entry.datePattern')} trailing={calendar} />;
}

function OptionInput({ field, value, saved, label, error, hint, onChange }: ValueInputProps) {
  const textOf = useValueText();
  const kept = typeof saved === 'string' ? [saved] : [];
  const current = findOption(field.options, kept[0] ?? '');
  // The entry's own option stays on offer, in its own spelling, even if the designer removed it.
  const options = current
    ? field.options.map(option => (option === current ? String(saved) : option))
    : [...field.options, ...kept];
  return (
    <SelectField
      {...{ label, error, hint, onChange }}
      value={String(value)}
      clearable={!field.required}
      options={options.map(option => ({ value: option, label: textOf(field, option) }))}
    />
  );
}

function YesNoInput({ value, label, error, hint, onChange }: ValueInputProps) {
  return <SwitchField {...{ label, error, hint, onChange }} value={value === true} />;
}

/** The input of each field type but the file link, which needs the file manager. */
export const VALUE_INPUTS: Record<
  Exclude<FieldType, 'fileLink'>,
  ComponentType<ValueInputProps>
> = {
  text: TextInput,
  email: props => <TypedInput {...props} kind="email" />,
  number: props => <TypedInput {...props} kind="number" />,
  money: MoneyInput,
  date: DateInput,
  select: OptionInput,
  boolean: YesNoInput,
};
