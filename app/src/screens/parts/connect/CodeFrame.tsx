import {
  Button,
  EntryFrame,
  Note,
  TextField,
  useField,
  type EntryFrameProps,
  type FormHandle,
} from '@components';
import { OpenInApp } from '@components/connect/OpenInApp';
import { readLink } from '@ecm/core/connect';
import type { CodeServer } from '@hooks/useCodeForm';
import { useT } from '@i18n';
import { useState } from 'react';
import { AddressVerdict } from './AddressVerdict';

export interface CodeFrameProps extends Omit<EntryFrameProps, 'note' | 'below'> {
  kind: 'invite' | 'setup';
  form: FormHandle;
  server: CodeServer;
  submitLabel: string;
}

/** What an invitation and the first set-up share. Address and code stay hidden while a link's are good. */
export function CodeFrame({ kind, form, server, submitLabel, children, ...entry }: CodeFrameProps) {
  const t = useT();
  const { test } = server;
  const address = useField(server, 'address');
  const code = useField(server, 'code');
  const hasFailed = Boolean(test.verdict?.reason);
  const [isOpen, setOpen] = useState(!server.isLinked);
  if (!isOpen && (hasFailed || address.error || code.error)) {
    setOpen(true);
  }

  const takingLinks = (onChange: (text: string) => void) => (text: string) => {
    const link = readLink(text);
    if (link?.code) {
      address.onChange(link.baseUrl);
      code.onChange(link.code);
    } else {
      onChange(text);
    }
  };

  return (
    <EntryFrame
      {...entry}
      note={
        test.baseUrl ? { icon: 'server', title: t('signIn.server'), text: test.baseUrl } : undefined
      }
    >
      {isOpen && (
        <>
          <TextField
            {...code}
            onChange={takingLinks(code.onChange)}
            kind="code"
            label={t('signIn.code')}
            hint={t('signIn.codeHint')}
          />
          <TextField
            {...address}
            onChange={takingLinks(address.onChange)}
            kind="url"
            label={t('servers.address')}
          />
        </>
      )}
      {children}
      {hasFailed ? (
        <AddressVerdict test={test} onAddress={address.onChange} />
      ) : (
        form.failure && <Note tone="danger" text={form.failure} />
      )}
      <Button variant="gold" label={submitLabel} busy={form.busy} onPress={form.submit} />
      {!isOpen && test.baseUrl && (
        <OpenInApp link={{ kind, baseUrl: test.baseUrl, code: code.value }} />
      )}
    </EntryFrame>
  );
}
