import { keyboardScrolling } from '@components';
import { space, themedStyles, u, useWide } from '@theme';
import type { ComponentProps, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

export interface SidePanesProps {
  preview?: ReactNode;
  /** The cards that scroll beside the preview, or on a phone below it. */
  children?: ReactNode;
  /** Stays in place below the cards. */
  footer?: ReactNode;
  refreshControl?: ComponentProps<typeof ScrollView>['refreshControl'];
}

export function SidePanes({ preview, children, footer, refreshControl }: SidePanesProps) {
  const styles = useStyles();
  const isWide = useWide();
  const { bottom } = useSafeAreaInsets();
  return (
    <View style={[styles.panes, isWide && styles.sideBySide, !footer && { paddingBottom: bottom }]}>
      {preview ? <View style={styles.preview}>{preview}</View> : null}
      {children ? (
        <View style={isWide ? styles.beside : styles.below}>
          <ScrollView
            {...keyboardScrolling}
            keyboardShouldPersistTaps="handled"
            refreshControl={refreshControl}
            contentContainerStyle={styles.cards}
          >
            {children}
          </ScrollView>
          {footer ? (
            <View style={[styles.footer, { paddingBottom: bottom + space.gap }]}>{footer}</View>
          ) : null}
        </View>
      ) : null}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  panes: { flex: 1 },
  sideBySide: { flexDirection: 'row' },
  preview: { flex: 2, minWidth: 0 },
  // The cards keep room for a field when the keyboard opens, and the preview gives way.
  below: { flex: 3, minHeight: u(200) },
  beside: { width: '40%', maxWidth: u(300), borderLeftWidth: 1, borderColor: colors.line },
  cards: { gap: space.gap, padding: space.gutter },
  footer: {
    gap: space.md,
    paddingTop: space.gap,
    paddingHorizontal: space.gutter,
    borderTopWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
}));
