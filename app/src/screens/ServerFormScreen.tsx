import { Button, FormFrame, FormText, Note, Section, Text, TextField, useField } from '@components';
import { OpenInApp } from '@components/connect/OpenInApp';
import { readLink } from '@ecm/core/connect';
import { useServerForm } from '@hooks/useServerForm';
import { errorText, useT } from '@i18n';
import type { ScreenProps } from '@navigation/types';
import { AddressVerdict } from './parts/connect/AddressVerdict';

const CODE_SCREENS = { invite: 'Invitation', setup: 'Setup' } as const;

export function ServerFormScreen(props: ScreenProps<'ServerForm'>) {
  const t = useT();
  const { form, test, profile, baseUrl, twin, isOtherServer, needsNewSignIn, runTest } =
    useServerForm(props);
  const address = useField(form, 'address');
  const fromLink = !profile && Boolean(props.route.params?.address);

  function onAddress(text: string): void {
    const link = readLink(text);
    if (link?.code && link.kind !== 'connect') {
      props.navigation.navigate(CODE_SCREENS[link.kind], {
        address: link.baseUrl,
        code: link.code,
      });
    } else if (link?.label) {
      form.setValue('label', link.label);
    }
    address.onChange(link && (link.code || link.label) ? link.baseUrl : text);
  }

  // A failed test explains itself in its card.
  const failure = test.verdict?.reason && form.error ? t('servers.mustPass') : form.failure;
  return (
    <FormFrame
      title={t(profile ? 'servers.edit' : 'servers.add')}
      form={{ ...form, failure }}
      worksOffline
    >
      {fromLink && <Note icon="link-variant" text={t('servers.fromLink')} />}
      <Section caption={t('signIn.server')}>
        <TextField
          {...address}
          onChange={onAddress}
          onSubmit={runTest}
          kind="url"
          label={t('servers.address')}
          placeholder={t('servers.addressExample')}
          hint={
            baseUrl && baseUrl !== address.value
              ? t('servers.connectsTo', { address: baseUrl })
              : t('servers.addressHint')
          }
        />
        <FormText
          form={form}
          name="label"
          label={t('servers.label')}
          hint={profile ? undefined : t('servers.labelHint')}
          onSubmit={form.submit}
        />
        {twin && <Note text={t('servers.twin', { label: twin.label })} />}
        {needsNewSignIn && <Note tone="brand" text={t('servers.newSignIn')} />}
      </Section>
      <Section caption={t('servers.connection')}>
        <AddressVerdict test={test} onAddress={address.onChange} />
        {!test.verdict && (
          <Text color="quiet">{t(test.running ? 'servers.testing' : 'servers.untested')}</Text>
        )}
        {isOtherServer && (
          <Note
            tone="danger"
            title={errorText({ code: 'other_server' })}
            text={t('servers.replaceHint')}
          />
        )}
        <Button
          variant={test.running ? 'outline' : 'navy'}
          icon={test.running ? 'stop-circle-outline' : 'pulse'}
          label={t(test.running ? 'servers.stopTest' : 'servers.test')}
          onPress={test.running ? test.cancel : runTest}
        />
      </Section>
      {!profile && baseUrl && <OpenInApp link={{ kind: 'connect', baseUrl }} />}
    </FormFrame>
  );
}
