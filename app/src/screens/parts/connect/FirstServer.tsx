import { Button, EntryFrame, Text } from '@components';
import { useOwnServer } from '@hooks/useOwnServer';
import { useT } from '@i18n';
import { useNavigation } from '@react-navigation/native';

export function FirstServer() {
  const t = useT();
  const navigation = useNavigation();
  const own = useOwnServer();
  return (
    <EntryFrame
      tag={t('servers.firstTag')}
      heading={t('servers.firstHeading')}
      highlight={t('servers.firstHighlight')}
      intro={t('servers.firstIntro')}
      note={{
        icon: 'shield-lock-outline',
        title: t('servers.privateTitle'),
        text: t('servers.privateHint'),
      }}
    >
      <Text variant="strong" center>
        {own ? own.address : t('servers.empty')}
      </Text>
      {own && (
        <Button variant="gold" label={t('servers.useOwn')} busy={own.busy} onPress={own.accept} />
      )}
      <Button
        variant={own ? 'outline' : 'gold'}
        icon="plus"
        label={t('servers.add')}
        onPress={() => navigation.navigate('ServerForm')}
      />
      <Button
        variant="plain"
        label={t('signIn.haveInvitation')}
        onPress={() => navigation.navigate('Invitation')}
      />
    </EntryFrame>
  );
}
