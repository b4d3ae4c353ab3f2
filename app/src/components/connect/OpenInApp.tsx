import { Button } from '@components';
import { appLink, type ServerLink } from '@ecm/core/connect';
import { useT } from '@i18n';
import { Linking, Platform } from 'react-native';

/** A camera opens a web link in the browser. This hands it on to the phone app. */
export function OpenInApp({ link }: { link: ServerLink }) {
  const t = useT();
  return Platform.OS === 'web' ? (
    <Button
      variant="plain"
      icon="cellphone"
      label={t('servers.openInApp')}
      onPress={() => void Linking.openURL(appLink(link))}
    />
  ) : null;
}
