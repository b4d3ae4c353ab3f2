import { Button, IconButton, Row, useDialogs } from '@components';
import { useT } from '@i18n';
import { radius, space, themedStyles } from '@theme';
import { z } from 'zod';
import { MAX_ZOOM } from './useZoom';

const ZOOM_STEP = 1.5;

export interface PageToolsProps {
  page: number;
  count: number;
  zoom: number;
  onPage: (page: number) => void;
  onZoomBy: (factor: number) => void;
}

/** Floats over the pages. */
export function PageTools({ page, count, zoom, onPage, onZoomBy }: PageToolsProps) {
  const t = useT();
  const styles = useStyles();
  const dialogs = useDialogs();

  async function askForPage(): Promise<void> {
    const typed = await dialogs.prompt({
      icon: 'book-open-page-variant-outline',
      title: t('viewer.goToPage'),
      label: t('viewer.pageNumber', { total: count }),
      confirmLabel: t('viewer.go'),
      kind: 'number',
      schema: z.string().trim().regex(/^\d+$/),
    });
    if (typed !== undefined) {
      onPage(Math.min(Math.max(Number(typed), 1), count));
    }
  }

  return (
    <Row gap="none" style={[styles.tools, count > 1 && styles.counted]}>
      {count > 1 && (
        <Button
          variant="plain"
          label={t('viewer.pageOf', { page, total: count })}
          onPress={askForPage}
        />
      )}
      <IconButton
        icon="magnify-minus-outline"
        label={t('viewer.zoomOut')}
        disabled={zoom <= 1}
        onPress={() => onZoomBy(1 / ZOOM_STEP)}
      />
      <IconButton
        icon="magnify-plus-outline"
        label={t('viewer.zoomIn')}
        disabled={zoom >= MAX_ZOOM}
        onPress={() => onZoomBy(ZOOM_STEP)}
      />
    </Row>
  );
}

const useStyles = themedStyles(colors => ({
  tools: {
    position: 'absolute',
    right: space.md,
    bottom: space.md,
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  counted: { paddingLeft: space.md },
}));
