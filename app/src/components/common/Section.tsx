import { space } from '@theme';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button, type LabelledAction } from '@components/buttons/Button';
import { Card } from './Card';
import { Column, Row } from './Layout';
import { Text } from './Text';

export function Caption({ children }: { children: ReactNode }) {
  return (
    <Text variant="caption" level={2}>
      {children}
    </Text>
  );
}

export interface SectionProps {
  caption: string;
  action?: LabelledAction;
  flush?: boolean;
  /** Shows the children without a card around them. */
  bare?: boolean;
  children?: ReactNode;
}

export function Section({ caption, action, flush, bare, children }: SectionProps) {
  return (
    <Column gap={action ? 'none' : 'sm'}>
      <Row spread style={action ? styles.headWithAction : styles.head}>
        <Caption>{caption}</Caption>
        {action && <Button variant="plain" {...action} />}
      </Row>
      {bare ? <Column gap="md">{children}</Column> : <Card flush={flush}>{children}</Card>}
    </Column>
  );
}

const styles = StyleSheet.create({
  head: { paddingTop: space.xs, paddingHorizontal: space.xs },
  headWithAction: { marginTop: -space.md, paddingLeft: space.xs },
});
