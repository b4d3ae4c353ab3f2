import { inputFont, radius, space, TARGET, themedStyles } from '@theme';
import type { ReactNode } from 'react';
import { Column } from '@components/common/Layout';
import { Text } from '@components/common/Text';

export interface FieldShellProps {
  label: string;
  error?: string;
  hint?: string;
  children?: ReactNode;
}

export interface FieldProps<Value> extends Omit<FieldShellProps, 'children'> {
  value: Value;
  onChange: (value: Value) => void;
  disabled?: boolean;
}

/** A field's error is part of what a screen reader says for it. */
export const spokenLabel = (label: string, error?: string): string =>
  error ? `${label}, ${error}` : label;

export function FieldRemark({ error, hint }: Pick<FieldShellProps, 'error' | 'hint'>) {
  if (error) {
    return (
      <Text variant="meta" color="danger" role="alert" aria-live="polite">
        {error}
      </Text>
    );
  }
  return hint ? <Text variant="meta">{hint}</Text> : null;
}

export function FieldShell({ label, error, hint, children }: FieldShellProps) {
  return (
    <Column gap="xs">
      <Text variant="label">{label}</Text>
      {children}
      <FieldRemark error={error} hint={hint} />
    </Column>
  );
}

export const useFieldStyles = themedStyles(colors => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: TARGET,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.page,
  },
  padded: { gap: space.sm, paddingHorizontal: space.gap },
  focused: { borderColor: colors.text, boxShadow: `0 0 0 2px ${colors.accent}` },
  faulty: { borderColor: colors.tones.danger.ink },
  disabled: { opacity: 0.6 },
  input: {
    ...inputFont,
    flex: 1,
    minWidth: 0,
    minHeight: TARGET - 2,
    paddingVertical: space.md,
    paddingHorizontal: space.gap,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  value: { ...inputFont, flex: 1, lineHeight: 22, paddingVertical: space.sm },
  multiline: { minHeight: TARGET * 2, textAlignVertical: 'top' },
  suffix: { paddingRight: space.gap, flexShrink: 0 },
}));
