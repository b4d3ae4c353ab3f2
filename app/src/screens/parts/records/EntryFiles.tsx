import { Button, FieldShell, IconButton, Section, Text, Tray, useField } from '@components';
import { FileRow } from '@components/files/FileRow';
import type { ValueInputProps } from '@components/records/ValueInput';
import { useOffline } from '@hooks/useOffline';
import { ATTACHMENTS, type EntryFormState } from '@hooks/useEntryForm';
import { useT } from '@i18n';
import type { FileSource } from './useFileSource';

interface FilesProps {
  entry: EntryFormState;
  source: FileSource;
}

function ChosenFiles({
  entry,
  ids,
  onRemove,
}: {
  entry: EntryFormState;
  ids: string[];
  onRemove: (id: string) => void;
}) {
  const t = useT();
  const files = ids.flatMap(id => entry.files.find(file => file.id === id) ?? []);
  return (
    <Tray>
      {files.map(file => (
        <FileRow
          key={file.id}
          file={file}
          trailing={
            <IconButton
              icon="close"
              label={t('entry.remove', { name: file.name })}
              onPress={() => onRemove(file.id)}
            />
          }
        />
      ))}
    </Tray>
  );
}

export function FileLinkInput({
  entry,
  source,
  field,
  value,
  onChange,
  ...shell
}: ValueInputProps & FilesProps) {
  const t = useT();
  const offline = useOffline();
  return (
    <FieldShell label={shell.label} error={shell.error} hint={shell.hint}>
      {value ? (
        <ChosenFiles entry={entry} ids={[String(value)]} onRemove={() => onChange('')} />
      ) : (
        <>
          {entry.base?.closedFields.includes(field.key) && (
            <Text color="quiet">{t('entry.closedFile')}</Text>
          )}
          <Button
            variant="outline"
            icon="paperclip"
            label={t('entry.chooseFile')}
            disabled={offline}
            onPress={() => source.ask({ multiple: false, onFile: onChange })}
          />
        </>
      )}
    </FieldShell>
  );
}

export function Attachments({ entry, source }: FilesProps) {
  const t = useT();
  const offline = useOffline();
  const { value, onChange } = useField(entry.form, ATTACHMENTS);
  const ids = value as string[];
  // An upload arrives later, so it joins the files that the form holds by then.
  const onFile = (id: string) =>
    onChange([...new Set([...(entry.form.getValues(ATTACHMENTS) as string[]), id])]);
  return (
    <Section caption={t('entry.attachments')}>
      {ids.length > 0 && (
        <ChosenFiles
          entry={entry}
          ids={ids}
          onRemove={id => onChange(ids.filter(other => other !== id))}
        />
      )}
      <Button
        variant="outline"
        icon="paperclip"
        label={t('entry.attach')}
        disabled={offline}
        onPress={() => source.ask({ multiple: true, onFile })}
      />
    </Section>
  );
}
