import type { ComponentType } from 'react';
import {
  useController,
  type Control,
  type FieldValues,
  type Path,
  type PathValue,
} from 'react-hook-form';
import { DayField, TimeField } from './DayField';
import type { FieldProps } from './FieldShell';
import { MultiSelectField, SelectField } from './SelectField';
import { CheckField, SwitchField } from './SwitchField';
import { TextField, type TextFieldProps } from './TextField';

interface Controlled<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
}

export type Bound<Props, Values extends FieldValues, Output> = Omit<
  Props,
  'value' | 'onChange' | 'error'
> & {
  form: Controlled<Values, Output>;
  name: Path<Values>;
};

export function useField<Values extends FieldValues, Output, Name extends Path<Values>>(
  { control }: Controlled<Values, Output>,
  name: Name,
): Pick<FieldProps<PathValue<Values, Name>>, 'value' | 'onChange' | 'error'> {
  const { field, fieldState } = useController({ control, name });
  return { value: field.value, onChange: field.onChange, error: fieldState.error?.message };
}

function bind<Props extends object>(Input: ComponentType<Props>) {
  return function BoundInput<Values extends FieldValues, Output>({
    form,
    name,
    ...rest
  }: Bound<Props, Values, Output>) {
    const props = { ...rest, ...useField(form, name) } as unknown as Props;
    return <Input {...props} />;
  };
}

/** Also lends the form its input, so that the first faulty field gets the focus. */
export function FormText<Values extends FieldValues, Output>({
  form,
  name,
  ...rest
}: Bound<TextFieldProps, Values, Output>) {
  const { field, fieldState } = useController({ control: form.control, name });
  return (
    <TextField
      {...rest}
      inputRef={field.ref}
      value={field.value ?? ''}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  );
}

export const FormSelect = bind(SelectField);
export const FormMultiSelect = bind(MultiSelectField);
export const FormSwitch = bind(SwitchField);
export const FormCheck = bind(CheckField);
export const FormDay = bind(DayField);
export const FormTime = bind(TimeField);
