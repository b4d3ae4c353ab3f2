import { markMatches } from '@ecm/core/documents';
import { Text } from '@components';
import { fonts, themedStyles } from '@theme';

export interface MarkedTextProps {
  text: string;
  /** Folded, as `searchWords` gives them. */
  words: string[];
}

export function MarkedText({ text, words }: MarkedTextProps) {
  const styles = useStyles();
  return (
    <Text numberOfLines={4}>
      {markMatches(text, words).map((part, index) =>
        part.matches ? (
          <Text key={index} color="gold" style={styles.match}>
            {part.text}
          </Text>
        ) : (
          part.text
        ),
      )}
    </Text>
  );
}

const useStyles = themedStyles(colors => ({
  match: { fontFamily: fonts.bold, backgroundColor: colors.tones.gold.fill },
}));
