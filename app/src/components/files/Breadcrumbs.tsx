import { Tap } from '@components/buttons/Tap';
import { Icon } from '@components/common/Icon';
import { Text } from '@components/common/Text';
import type { Folder } from '@ecm/core/files';
import { useT } from '@i18n';
import { space, TARGET, u } from '@theme';
import { Fragment, useRef, type ComponentRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

export interface BreadcrumbsProps {
  path: readonly Pick<Folder, 'id' | 'name'>[];
  onOpen: (folderId: string | null) => void;
}

export function Breadcrumbs({ path, onOpen }: BreadcrumbsProps) {
  const t = useT();
  const scroller = useRef<ComponentRef<typeof ScrollView>>(null);
  return (
    <View role="navigation" aria-label={t('files.path')} style={styles.path}>
      <ScrollView
        ref={scroller}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        onContentSizeChange={() => scroller.current?.scrollToEnd({ animated: false })}
        contentContainerStyle={styles.trail}
      >
        <Tap
          aria-label={t('files.top')}
          current={path.length === 0}
          onPress={() => onOpen(null)}
          style={styles.crumb}
        >
          {path.length > 0 ? (
            <Icon name="home-outline" color="quiet" />
          ) : (
            <Text variant="strong">{t('files.top')}</Text>
          )}
        </Tap>
        {path.map(({ id, name }, index) => {
          const current = index === path.length - 1;
          return (
            <Fragment key={id}>
              <Icon name="chevron-right" size={13} color="quiet" />
              <Tap current={current} onPress={() => onOpen(id)} style={styles.crumb}>
                <Text
                  variant={current ? 'strong' : 'body'}
                  color={current ? 'text' : 'quiet'}
                  numberOfLines={1}
                >
                  {name}
                </Text>
              </Tap>
            </Fragment>
          );
        })}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  path: { flex: 1, minWidth: 0 },
  trail: { alignItems: 'center' },
  crumb: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: TARGET,
    maxWidth: u(180),
    minHeight: TARGET,
    paddingHorizontal: space.sm,
    outlineOffset: -2,
  },
});
