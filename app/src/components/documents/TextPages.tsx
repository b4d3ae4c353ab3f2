import { keyboardScrolling, Note, Text } from '@components';
import type { Excerpt } from '@ecm/core/documents';
import { useT } from '@i18n';
import { centredColumn, space, themedStyles } from '@theme';
import { useMemo } from 'react';
import { FlatList } from 'react-native';

/** Ends at a line's end where there is one. A phone cannot draw a long text as one view. */
const BLOCK = /[\s\S]{1,3000}$|[\s\S]{1,3000}\n|[\s\S]{3000}/gu;

export function TextPages({ text, truncated }: Excerpt) {
  const t = useT();
  const styles = useStyles();
  const blocks = useMemo(() => text.replace(/\r\n?/g, '\n').match(BLOCK) ?? [], [text]);
  return (
    <FlatList
      {...keyboardScrolling}
      data={blocks}
      renderItem={({ item }) => (
        <Text variant="code" selectable>
          {item.replace(/\n$/, '')}
        </Text>
      )}
      ListHeaderComponent={
        truncated ? <Note tone="neutral" text={t('viewer.truncated')} /> : undefined
      }
      ListHeaderComponentStyle={truncated && styles.note}
      initialNumToRender={3}
      style={styles.sheet}
      contentContainerStyle={styles.column}
    />
  );
}

const useStyles = themedStyles(colors => ({
  sheet: { backgroundColor: colors.card },
  column: { ...centredColumn, padding: space.gutter },
  note: { paddingBottom: space.gap },
}));
