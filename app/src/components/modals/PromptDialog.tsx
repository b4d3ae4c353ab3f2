import { lineSchema } from '@ecm/core/common';
import { checked } from '@ecm/core/problems';
import { useT } from '@i18n';
import { useState } from 'react';
import type { z } from 'zod';
import { Button } from '@components/buttons/Button';
import type { IconName } from '@components/common/Icon';
import { TextField, type TextFieldProps } from '@components/inputs/TextField';
import { Dialog } from './Dialog';
import type { Asking } from './types';
import { useAttempt } from './useAttempt';

export interface Prompt {
  title: string;
  label: string;
  initial?: string;
  kind?: TextFieldProps['kind'];
  schema?: z.ZodType<string>;
  confirmLabel?: string;
  icon?: IconName;
  /** Runs with the checked text. If it fails, the dialog stays open and says why. */
  action?: (text: string) => unknown;
}

const anyLine = lineSchema(255);

export function PromptDialog({
  label,
  initial = '',
  kind,
  schema = anyLine,
  confirmLabel,
  icon = 'pencil-outline',
  action,
  answer,
  ...dialog
}: Prompt & Asking<string>) {
  const t = useT();
  const [text, setText] = useState(initial);
  const { busy, failure, attempt } = useAttempt();

  const submit = () =>
    attempt(async () => {
      const value = checked(schema, text);
      await action?.(value);
      answer(value);
    });
  const cancel = () => !busy && answer();

  const footer = (
    <>
      <Button grow variant="outline" label={t('common.cancel')} disabled={busy} onPress={cancel} />
      <Button
        grow
        variant="gold"
        label={confirmLabel ?? t('common.save')}
        busy={busy}
        onPress={submit}
      />
    </>
  );
  return (
    <Dialog {...dialog} icon={icon} onClose={cancel} footer={footer}>
      <TextField
        autoFocus
        kind={kind}
        label={label}
        value={text}
        onChange={setText}
        error={failure}
        onSubmit={submit}
      />
    </Dialog>
  );
}
