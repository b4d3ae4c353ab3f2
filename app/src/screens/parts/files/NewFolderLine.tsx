import { Button, Column, FormText, IconButton, Note, Row } from '@components';
import { newFolderSchema, type Folder } from '@ecm/core/files';
import { useSchemaForm } from '@hooks/useSchemaForm';
import { useT } from '@i18n';
import { useCreateFolderMutation } from '@store/api/files.api';
import { useState, type ReactNode } from 'react';

export interface NewFolderLineProps {
  /** Absent while the chosen place takes no subfolder. */
  parent?: Folder;
  onCreated: (folder: Folder) => void;
  /** Stands beside the button, and gives way to the name field. */
  children: ReactNode;
}

function NameForm({ parent, onDone }: { parent: Folder; onDone: (folder?: Folder) => void }) {
  const t = useT();
  const [create] = useCreateFolderMutation();
  const form = useSchemaForm(newFolderSchema, { name: '' }, async ({ name }) =>
    onDone(await create({ name, parentId: parent.id }).unwrap()),
  );
  return (
    <Column gap="md">
      <FormText
        autoFocus
        form={form}
        name="name"
        label={t('files.newFolderIn', { name: parent.name })}
        onSubmit={form.submit}
      />
      {form.failure && !form.formState.errors.name ? (
        <Note tone="danger" text={form.failure} />
      ) : null}
      <Row>
        <Button grow variant="outline" label={t('common.cancel')} onPress={() => onDone()} />
        <Button grow label={t('common.create')} busy={form.busy} onPress={form.submit} />
      </Row>
    </Column>
  );
}

/** Makes a missing target on the spot. It stays in its sheet, since iOS stacks no dialog on one. */
export function NewFolderLine({ parent, onCreated, children }: NewFolderLineProps) {
  const t = useT();
  const [isNaming, setNaming] = useState(false);
  if (isNaming && parent) {
    const finish = (folder?: Folder): void => {
      setNaming(false);
      if (folder) {
        onCreated(folder);
      }
    };
    return <NameForm parent={parent} onDone={finish} />;
  }
  return (
    <Row>
      <IconButton
        icon="folder-plus-outline"
        label={t('files.newFolder')}
        disabled={!parent}
        onPress={() => setNaming(true)}
      />
      {children}
    </Row>
  );
}
