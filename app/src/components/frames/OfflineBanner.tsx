import { useT } from '@i18n';
import { space, themedStyles } from '@theme';
import { useContext } from 'react';
import { Icon } from '@components/common/Icon';
import { Row } from '@components/common/Layout';
import { Text } from '@components/common/Text';
import { FrameContext } from './FrameContext';

export function OfflineBanner() {
  const t = useT();
  const styles = useStyles();
  if (!useContext(FrameContext).offline) {
    return null;
  }
  return (
    <Row wrap gap="sm" role="status" aria-live="polite" style={styles.banner}>
      <Icon name="cloud-off-outline" size={14} color="gold" />
      <Text variant="tag" color="gold">
        {t('common.offline')}
      </Text>
      <Text variant="meta" color="gold">
        {t('common.offlineHint')}
      </Text>
    </Row>
  );
}

const useStyles = themedStyles(colors => ({
  banner: {
    paddingVertical: space.sm,
    paddingHorizontal: space.gutter,
    backgroundColor: colors.tones.gold.fill,
  },
}));
