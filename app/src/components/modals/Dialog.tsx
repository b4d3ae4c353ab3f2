import { useT } from '@i18n';
import { radius, space, themedStyles } from '@theme';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '@components/buttons/IconButton';
import type { IconName } from '@components/common/Icon';
import { Column, Row } from '@components/common/Layout';
import { Monogram } from '@components/common/Monogram';
import { NavyPanel } from '@components/common/NavyPanel';
import { Text } from '@components/common/Text';
import { Overlay, type OverlayProps } from './Overlay';

interface BodyProps {
  footer?: ReactNode;
  /** Turn it off where the content is a list that scrolls by itself. */
  scroll?: boolean;
  children?: ReactNode;
}

function Body({ footer, scroll = true, children }: BodyProps) {
  const styles = useStyles();
  return (
    <>
      {scroll ? (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          style={styles.shrinking}
          contentContainerStyle={styles.body}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={[styles.shrinking, styles.body]}>{children}</View>
      )}
      {footer ? (
        <Row wrap style={styles.footer}>
          {footer}
        </Row>
      ) : null}
    </>
  );
}

export type SheetProps = OverlayProps & BodyProps;

export interface DialogProps extends SheetProps {
  icon?: IconName;
  message?: string;
}

export function Dialog({ icon, message, footer, scroll, children, ...overlay }: DialogProps) {
  const styles = useStyles();
  return (
    <Overlay {...overlay} place="centre">
      <View style={styles.dialog}>
        <NavyPanel style={styles.head}>
          {icon && <Monogram icon={icon} />}
          <Text variant="title" color="onBar" level={2} center numberOfLines={4}>
            {overlay.title}
          </Text>
        </NavyPanel>
        <Body footer={footer} scroll={scroll}>
          {message ? (
            <Text color="quiet" center>
              {message}
            </Text>
          ) : null}
          {children}
        </Body>
      </View>
    </Overlay>
  );
}

export function Sheet({ footer, scroll, children, ...overlay }: SheetProps) {
  const t = useT();
  const styles = useStyles();
  return (
    <Overlay {...overlay} place="bottom">
      <View style={[styles.sheet, { paddingBottom: useSafeAreaInsets().bottom }]}>
        <Row style={styles.sheetHead}>
          <Column grow>
            <Text variant="title" level={2} numberOfLines={2}>
              {overlay.title}
            </Text>
          </Column>
          <IconButton icon="close" label={t('common.close')} onPress={overlay.onClose} />
        </Row>
        <Body footer={footer} scroll={scroll}>
          {children}
        </Body>
      </View>
    </Overlay>
  );
}

const useStyles = themedStyles(colors => ({
  dialog: {
    flexShrink: 1,
    overflow: 'hidden',
    borderRadius: radius.dialog,
    backgroundColor: colors.card,
  },
  head: { alignItems: 'center', gap: space.md, padding: space.lg },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radius.dialog,
    borderTopRightRadius: radius.dialog,
    backgroundColor: colors.card,
  },
  sheetHead: {
    paddingVertical: space.sm,
    paddingLeft: space.lg,
    paddingRight: space.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.line,
  },
  shrinking: { flexGrow: 0, flexShrink: 1 },
  body: { gap: space.gap, padding: space.gutter },
  footer: { padding: space.gutter, paddingTop: space.xs },
}));
