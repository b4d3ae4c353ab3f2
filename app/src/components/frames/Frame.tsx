import { centredColumn, space, TARGET, themedStyles, u } from '@theme';
import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, type ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton, type IconButtonProps } from '@components/buttons/IconButton';
import { Column } from '@components/common/Layout';
import { Text } from '@components/common/Text';
import { FrameContext } from './FrameContext';
import { LeadingButton } from './LeadingButton';
import { OfflineBanner } from './OfflineBanner';

export interface BarProps {
  title: string;
  subtitle?: string;
  actions?: IconButtonProps[];
}

export interface FrameProps extends BarProps {
  /** Takes the place of the plain navy bar. */
  bar?: ReactNode;
  footer?: ReactNode;
  children?: ReactNode;
}

function Bar({ title, subtitle, actions }: BarProps) {
  const styles = useStyles();
  const { leading } = useContext(FrameContext);
  return (
    <View style={[styles.bar, { paddingTop: useSafeAreaInsets().top + space.xs }]}>
      <LeadingButton />
      <Column grow gap="none" style={[styles.titles, !leading && styles.titlesAlone]}>
        <Text variant="title" color="onBar" level={1} numberOfLines={2}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="meta" color="onBarQuiet" numberOfLines={2}>
            {subtitle}
          </Text>
        ) : null}
      </Column>
      {actions?.map(action => (
        <IconButton key={action.label} {...action} color="onBar" />
      ))}
    </View>
  );
}

export function Frame({ bar, footer, children, ...barProps }: FrameProps) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const navigation = useContext(NavigationContext);
  const { title } = barProps;

  // A browser shows it on the tab and in its history.
  useEffect(() => navigation?.setOptions({ title }), [navigation, title]);

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      {bar ?? <Bar {...barProps} />}
      <OfflineBanner />
      <View style={styles.body}>{children}</View>
      {footer ? (
        <View style={[styles.footer, { paddingBottom: bottom + space.gap }]}>
          <Column gap="md" style={styles.footerColumn}>
            {footer}
          </Column>
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles(colors => ({
  page: { flex: 1, backgroundColor: colors.page },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingBottom: space.xs,
    paddingHorizontal: space.xs,
    backgroundColor: colors.bar,
  },
  titles: { justifyContent: 'center', minHeight: TARGET + space.xs, paddingHorizontal: space.xs },
  titlesAlone: { paddingLeft: u(11) },
  body: { flex: 1 },
  footer: {
    paddingTop: space.gap,
    borderTopWidth: 1,
    borderTopColor: colors.line,
    backgroundColor: colors.card,
  },
  footerColumn: { ...centredColumn, paddingHorizontal: space.gutter },
}));
