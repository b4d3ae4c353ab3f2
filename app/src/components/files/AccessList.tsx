import { Row } from '@components/common/Layout';
import { Tag } from '@components/common/Tag';
import { Text } from '@components/common/Text';
import type { FolderRight } from '@ecm/core/files';
import { useT } from '@i18n';
import type { Tone } from '@theme';

export interface AccessListProps {
  lines: Array<{ id: string; name: string; right: FolderRight }>;
}

const TONES: Record<FolderRight, Tone> = { none: 'neutral', read: 'brand', write: 'success' };

export function AccessList({ lines }: AccessListProps) {
  const t = useT();
  return lines.map(({ id, name, right }) => (
    <Row key={id} wrap spread>
      <Text variant="strong">{name}</Text>
      <Tag label={t(`access.${right}`)} tone={TONES[right]} />
    </Row>
  ));
}
