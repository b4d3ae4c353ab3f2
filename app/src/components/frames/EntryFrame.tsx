import { radius, shadows, space, themedStyles, u } from '@theme';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Card } from '@components/common/Card';
import { Icon, type IconName } from '@components/common/Icon';
import { Column, Row } from '@components/common/Layout';
import { NavyPanel } from '@components/common/NavyPanel';
import { Tag } from '@components/common/Tag';
import { Text } from '@components/common/Text';
import { LeadingButton } from './LeadingButton';

const PRODUCT_NAME = 'ECM';

export interface EntryFrameProps {
  tag: string;
  heading: string;
  /** The heading's last word, which is set in gold. */
  highlight?: string;
  intro?: string;
  note?: { icon: IconName; title: string; text?: string; onPress?: () => void };
  below?: ReactNode;
  children?: ReactNode;
}

export function EntryFrame({
  tag,
  heading,
  highlight,
  intro,
  note,
  below,
  children,
}: EntryFrameProps) {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <NavyPanel style={[styles.fill, { paddingTop: top }]}>
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={0} style={styles.fill}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.column, { paddingBottom: bottom + space.lg }]}
        >
          <Column gap="md" style={styles.head}>
            <Row gap="sm" style={styles.plate}>
              <Icon name="folder-lock" size={26} color="onAccent" />
              <Text variant="hero" color="onAccent">
                {PRODUCT_NAME}
              </Text>
            </Row>
            <Tag label={tag} onNavy />
            <Text variant="hero" color="onBar" level={1} center>
              {highlight ? `${heading} ` : heading}
              <Text variant="hero" color="accent">
                {highlight}
              </Text>
            </Text>
            {intro ? (
              <Text color="onBarQuiet" center>
                {intro}
              </Text>
            ) : null}
          </Column>
          <Card style={styles.card}>{children}</Card>
          {below}
          {note && (
            <Card onPress={note.onPress} style={styles.note}>
              <View style={styles.noteTile}>
                <Icon name={note.icon} color="onAccent" />
              </View>
              <Column grow gap="none">
                <Text variant="strong" color="gold">
                  {note.title}
                </Text>
                {note.text ? (
                  <Text variant="meta" color="gold">
                    {note.text}
                  </Text>
                ) : null}
              </Column>
              {note.onPress && <Icon name="chevron-right" color="gold" />}
            </Card>
          )}
        </ScrollView>
      </KeyboardAvoidingView>
      <View style={[styles.leading, { top: top + space.xs }]}>
        <LeadingButton />
      </View>
    </NavyPanel>
  );
}

const useStyles = themedStyles(colors => ({
  fill: { flex: 1 },
  column: {
    flexGrow: 1,
    justifyContent: 'center',
    alignSelf: 'center',
    width: '100%',
    maxWidth: u(370),
    gap: space.lg,
    padding: space.lg,
  },
  head: { alignItems: 'center' },
  plate: {
    marginBottom: space.xs,
    paddingVertical: space.md,
    paddingHorizontal: space.lg,
    borderRadius: radius.card + 2,
    borderWidth: u(2),
    borderColor: colors.accent,
    backgroundColor: colors.onBar,
    ...shadows.raised,
  },
  card: { padding: space.lg, gap: space.gutter, borderRadius: radius.panel, ...shadows.raised },
  note: { flexDirection: 'row', alignItems: 'center', backgroundColor: colors.tones.gold.fill },
  noteTile: { padding: space.sm, borderRadius: radius.tile, backgroundColor: colors.accent },
  leading: { position: 'absolute', left: space.xs },
}));
