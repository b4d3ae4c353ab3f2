import { Button, Column, IconButton, ItemRow, Row, Tag, Text } from '@components';
import { useFormat } from '@hooks/useFormat';
import { useT } from '@i18n';
import type { ServerProfile } from '@services/profiles.service';
import type { ReactNode } from 'react';
import { VERDICT_LOOK } from './verdict-look';

export interface ServerCardProps {
  profile: ServerProfile;
  isSignedIn: boolean;
  testing: boolean;
  onChoose: () => void;
  onTest: () => void;
  onCancelTest: () => void;
  onMore: () => void;
  /** The last result in full. Without it, a tag names the result. */
  children?: ReactNode;
}

export function ServerCard({ profile, isSignedIn, testing, children, ...on }: ServerCardProps) {
  const t = useT();
  const format = useFormat();
  const { label, isActive, me, lastVerdict } = profile;
  return (
    <ItemRow
      icon="server"
      tone={isActive ? 'gold' : 'brand'}
      edge={isActive ? 'gold' : undefined}
      title={label}
      meta={profile.baseUrl}
      tag={isActive ? { label: t('servers.active'), tone: 'gold' } : undefined}
      onPress={on.onChoose}
      trailing={
        <IconButton icon="dots-vertical" label={t('servers.more', { label })} onPress={on.onMore} />
      }
    >
      {children}
      <Row>
        <Column grow gap="xs">
          {!children && (
            <Row>
              <Tag
                {...VERDICT_LOOK[lastVerdict.result]}
                label={t(`verdict.${lastVerdict.result}`)}
              />
            </Row>
          )}
          <Text variant="meta">
            {testing
              ? t('servers.testing')
              : t('servers.tested', { when: format.ago(profile.lastCheckedAt) })}
          </Text>
          <Text variant="meta">
            {isSignedIn && me
              ? t('servers.signedInAs', { name: me.displayName })
              : t('servers.notSignedIn')}
          </Text>
        </Column>
        <Button
          variant="outline"
          icon={testing ? 'stop-circle-outline' : 'pulse'}
          label={t(testing ? 'servers.stopTest' : 'servers.test')}
          onPress={testing ? on.onCancelTest : on.onTest}
        />
      </Row>
    </ItemRow>
  );
}
