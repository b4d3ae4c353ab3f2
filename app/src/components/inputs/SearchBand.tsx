import { MAX_SEARCH_LENGTH } from '@ecm/core/common';
import { useT } from '@i18n';
import { centredColumn, space, themedStyles, useColors } from '@theme';
import { useState, type ReactNode } from 'react';
import { TextInput, View } from 'react-native';
import { IconButton } from '@components/buttons/IconButton';
import { Icon } from '@components/common/Icon';
import { useFieldStyles } from './FieldShell';

export interface SearchBoxProps {
  label: string;
  value: string;
  onChange: (value: string) => void;
  autoFocus?: boolean;
}

export function SearchBox({ label, value, onChange, autoFocus }: SearchBoxProps) {
  const t = useT();
  const colors = useColors();
  const field = useFieldStyles();
  const styles = useStyles();
  const [focused, setFocused] = useState(false);
  return (
    <View style={[field.box, styles.box, focused && field.focused]}>
      <Icon name="magnify" color="quiet" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.quiet}
        value={value}
        onChangeText={onChange}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={MAX_SEARCH_LENGTH}
        style={field.input}
      />
      {value ? (
        <IconButton
          icon="close-circle"
          color="quiet"
          label={t('common.clearSearch')}
          onPress={() => onChange('')}
        />
      ) : null}
    </View>
  );
}

export interface BandProps {
  /** Spans the whole width, above a table or two panes. */
  full?: boolean;
  children?: ReactNode;
}

export function Band({ full, children }: BandProps) {
  const styles = useStyles();
  return (
    <View style={styles.band}>
      <View style={[styles.content, !full && centredColumn]}>{children}</View>
    </View>
  );
}

export type SearchBandProps = SearchBoxProps & BandProps;

export function SearchBand({ full, children, ...box }: SearchBandProps) {
  return (
    <Band full={full}>
      <SearchBox {...box} />
      {children}
    </Band>
  );
}

const useStyles = themedStyles(colors => ({
  band: { borderBottomWidth: 1, borderBottomColor: colors.line, backgroundColor: colors.card },
  content: { gap: space.sm, paddingVertical: space.md, paddingHorizontal: space.gutter },
  box: { paddingLeft: space.gap },
}));
