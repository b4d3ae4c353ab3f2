import type { ReactNode } from 'react';
import { Column } from './Layout';
import { Text } from './Text';

export interface ValueRowProps {
  label: string;
  value?: string | null;
  children?: ReactNode;
}

export function ValueRow({ label, value, children }: ValueRowProps) {
  return (
    <Column gap="xs">
      <Text variant="label">{label}</Text>
      {children ?? (
        <Text variant="strong" color={value ? 'text' : 'quiet'} selectable>
          {value || '–'}
        </Text>
      )}
    </Column>
  );
}
