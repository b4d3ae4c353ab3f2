import { Card, Column, Row, Text, type TextProps } from '@components';
import { markMatches, type SearchHit } from '@ecm/core/documents';
import { INBOX_NAME } from '@ecm/core/files';
import { useFormat } from '@hooks/useFormat';
import { useT } from '@i18n';
import { themedStyles } from '@theme';
import type { ReactNode } from 'react';

function Marked({ text, words, ...look }: TextProps & { text: string; words: string[] }) {
  const styles = useStyles();
  return (
    <Text {...look}>
      {markMatches(text, words).map((part, index) =>
        part.matches ? (
          <Text
            key={index}
            testID="match"
            variant={look.variant}
            color="onAccent"
            style={styles.match}
          >
            {part.text}
          </Text>
        ) : (
          part.text
        ),
      )}
    </Text>
  );
}

export interface HitRowProps {
  hit: SearchHit;
  /** The folded words of the search. */
  words: string[];
  picture: ReactNode;
  onPress: () => void;
}

export function HitRow({ hit, words, picture, onPress }: HitRowProps) {
  const t = useT();
  const format = useFormat();
  const path = hit.path.map((name, depth) =>
    depth === 0 && name === INBOX_NAME ? t('files.inbox') : name,
  );
  return (
    <Card onPress={onPress}>
      <Row gap="gap">
        {picture}
        <Column grow gap="none">
          <Marked variant="strong" numberOfLines={2} text={hit.name} words={words} />
          <Text variant="meta">{`${path.join(' / ')} · ${format.day(hit.uploadedAt)}`}</Text>
        </Column>
      </Row>
      {hit.passage ? <Marked variant="meta" color="text" text={hit.passage} words={words} /> : null}
    </Card>
  );
}

const useStyles = themedStyles(colors => ({ match: { backgroundColor: colors.accent } }));
