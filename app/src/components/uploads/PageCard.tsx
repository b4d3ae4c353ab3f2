import { Card, Column, IconButton, Row, Tag, Text } from '@components';
import { useFormat } from '@hooks/useFormat';
import { useT } from '@i18n';
import { radius, themedStyles, u } from '@theme';
import { Image, View } from 'react-native';

export interface PageCardProps {
  number: number;
  isLast: boolean;
  uri?: string;
  size: number;
  turns: number;
  disabled: boolean;
  onTurn: () => void;
  onRetake: () => void;
  onMove: (step: -1 | 1) => void;
  onDrop: () => void;
}

export function PageCard(props: PageCardProps) {
  const { number, isLast, uri, size, turns, disabled, onTurn, onRetake, onMove, onDrop } = props;
  const t = useT();
  const format = useFormat();
  const styles = useStyles();
  const title = t('scan.page', { number });
  return (
    <Card>
      <Row gap="gap">
        <View style={styles.frame}>
          {uri && (
            <Image
              accessible
              aria-label={title}
              source={{ uri }}
              resizeMode="contain"
              resizeMethod="resize"
              style={[styles.picture, { transform: [{ rotate: `${turns * 90}deg` }] }]}
            />
          )}
        </View>
        <Column grow gap="none">
          <Row wrap gap="sm" style={styles.head}>
            <Text variant="strong">{title}</Text>
            <Tag label={format.bytes(size)} />
          </Row>
          <Row wrap gap="none">
            <IconButton
              icon="rotate-right"
              label={t('scan.rotate', { number })}
              disabled={disabled}
              onPress={onTurn}
            />
            <IconButton
              icon="camera-retake-outline"
              label={t('scan.retake', { number })}
              disabled={disabled}
              onPress={onRetake}
            />
            <IconButton
              icon="delete-outline"
              color="danger"
              label={t('scan.drop', { number })}
              disabled={disabled}
              onPress={onDrop}
            />
          </Row>
          <Row gap="none">
            <IconButton
              icon="arrow-up"
              label={t('scan.earlier', { number })}
              disabled={disabled || number === 1}
              onPress={() => onMove(-1)}
            />
            <IconButton
              icon="arrow-down"
              label={t('scan.later', { number })}
              disabled={disabled || isLast}
              onPress={() => onMove(1)}
            />
          </Row>
        </Column>
      </Row>
    </Card>
  );
}

/** A square, so that a page fits however it is turned. */
const SIDE = u(112);

const useStyles = themedStyles(colors => ({
  frame: {
    width: SIDE,
    height: SIDE,
    overflow: 'hidden',
    borderRadius: radius.control,
    backgroundColor: colors.tray,
  },
  picture: { width: SIDE, height: SIDE },
  head: { paddingLeft: u(10) },
}));
