import { PAGE_SIZE } from '@ecm/core/common';
import { useT } from '@i18n';
import { IconButton } from '@components/buttons/IconButton';
import { Row } from './Layout';
import { Text } from './Text';

export interface PagerProps {
  page: number;
  total: number;
  pageSize?: number;
  onChange: (page: number) => void;
}

export function Pager({ page, total, pageSize = PAGE_SIZE, onChange }: PagerProps) {
  const t = useT();
  const pages = Math.max(Math.ceil(total / pageSize), 1);
  if (pages === 1 && page === 1) {
    return null;
  }
  return (
    <Row spread>
      <IconButton
        icon="chevron-left"
        label={t('common.previousPage')}
        disabled={page <= 1}
        onPress={() => onChange(Math.min(page - 1, pages))}
      />
      <Text variant="strong" aria-live="polite">
        {t('common.pageOf', { page, total: pages })}
      </Text>
      <IconButton
        icon="chevron-right"
        label={t('common.nextPage')}
        disabled={page >= pages}
        onPress={() => onChange(page + 1)}
      />
    </Row>
  );
}
