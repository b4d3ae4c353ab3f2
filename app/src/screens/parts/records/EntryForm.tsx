import { FailureView, FormFrame, Frame, Section, Text } from '@components';
import { VALUE_INPUTS } from '@components/records/ValueInput';
import { useValueText } from '@components/records/valueText';
import {
  toTyped,
  type Field,
  type ItemDetail,
  type RecordSet,
  type Typed,
} from '@ecm/core/records';
import { useEntryForm, type EntryFormState } from '@hooks/useEntryForm';
import { useLastLoaded } from '@hooks/useLastLoaded';
import { useMayWriteSet } from '@hooks/useMayWriteSet';
import { useLanguage, useT } from '@i18n';
import { UploadSummary } from '@screens/parts/uploads/UploadSummary';
import { useController } from 'react-hook-form';
import { Attachments, FileLinkInput } from './EntryFiles';
import { useFileSource, type FileSource } from './useFileSource';

function EntryField({
  field,
  entry,
  source,
}: {
  field: Field;
  entry: EntryFormState;
  source: FileSource;
}) {
  const t = useT();
  const textOf = useValueText();
  const blank = toTyped(field, undefined, useLanguage());
  const { key, type } = field;
  const { field: input, fieldState } = useController({ control: entry.form.control, name: key });
  const saved = entry.base?.values[key];
  const props = {
    field,
    saved,
    label: field.required ? `${field.label} *` : field.label,
    value: (input.value ?? blank) as Typed,
    onChange: input.onChange,
    error: fieldState.error?.message,
    hint: entry.changedMeanwhile(key)
      ? t('entry.savedMeanwhile', { value: textOf(field, saved) || '–' })
      : undefined,
  };
  if (type === 'fileLink') {
    return <FileLinkInput {...props} entry={entry} source={source} />;
  }
  const Input = VALUE_INPUTS[type];
  return <Input {...props} inputRef={input.ref} />;
}

export interface EntryFormProps {
  title: string;
  set: RecordSet;
  /** Absent for a new entry. */
  item?: ItemDetail;
  onSaved: (saved: ItemDetail) => void;
}

function OpenForm({ title, set, item, onSaved }: EntryFormProps) {
  const t = useT();
  const entry = useEntryForm(set, item, onSaved);
  const source = useFileSource(entry.remember);
  return (
    <FormFrame
      title={title}
      subtitle={set.name}
      form={entry.form}
      saveDisabled={source.isUploading}
    >
      <Section caption={t('entry.details')}>
        {set.fields.map(field => (
          <EntryField key={field.key} field={field} entry={entry} source={source} />
        ))}
        {set.fields.some(field => field.required) && (
          <Text variant="meta">{t('entry.requiredHint')}</Text>
        )}
      </Section>
      <Attachments entry={entry} source={source} />
      {source.hasUploaded && <UploadSummary />}
      {source.dialogs}
    </FormFrame>
  );
}

/** Closed to a role that may only read. Once open, it stays, so a change of role loses no input. */
export function EntryForm(props: EntryFormProps) {
  const mayWrite = useLastLoaded(useMayWriteSet()(props.set.id) || undefined);
  return mayWrite ? (
    <OpenForm {...props} />
  ) : (
    <Frame title={props.title} subtitle={props.set.name}>
      <FailureView error={{ code: 'forbidden' }} />
    </Frame>
  );
}
