import { errorText, useT } from '@i18n';
import { space, u, useColors, type Tone } from '@theme';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Button, type LabelledAction } from '@components/buttons/Button';
import { IconTile, type IconName } from './Icon';
import { Text } from './Text';

export interface StateViewProps {
  icon: IconName;
  title: string;
  hint?: string;
  tone?: Tone;
  action?: LabelledAction;
}

export function StateView({ icon, title, hint, tone, action }: StateViewProps) {
  return (
    <View style={styles.centre}>
      <IconTile icon={icon} tone={tone} size={52} />
      <Text variant="heading" center>
        {title}
      </Text>
      {hint ? (
        <Text color="quiet" center style={styles.hint}>
          {hint}
        </Text>
      ) : null}
      {action && <Button variant="outline" {...action} />}
    </View>
  );
}

export function LoadingView() {
  const t = useT();
  return (
    <View style={styles.centre}>
      <ActivityIndicator aria-label={t('common.loading')} size="large" color={useColors().accent} />
    </View>
  );
}

export interface FailureViewProps {
  error: unknown;
  onRetry?: () => void;
}

export function FailureView({ error, onRetry }: FailureViewProps) {
  const t = useT();
  return (
    <StateView
      icon="cloud-alert-outline"
      tone="danger"
      title={t('common.loadFailed')}
      hint={errorText(error)}
      action={onRetry && { label: t('common.retry'), onPress: onRetry }}
    />
  );
}

const styles = StyleSheet.create({
  centre: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
    padding: u(24),
  },
  hint: { maxWidth: u(280) },
});
