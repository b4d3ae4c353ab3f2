import { errorText, translate, useT } from '@i18n';
import { radius, shadows, space, TARGET, themedStyles, u } from '@theme';
import { createContext, useContext, useEffect, useMemo, useState, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { LabelledAction } from '@components/buttons/Button';
import { ADD_BUTTON_CLEARANCE, IconButton } from '@components/buttons/IconButton';
import { Tap } from '@components/buttons/Tap';
import { Icon } from '@components/common/Icon';
import { Text } from '@components/common/Text';

export interface Toasts {
  show: (text: string, options?: { undo?: () => void; action?: LabelledAction }) => void;
  fail: (error: unknown) => void;
  dismiss: () => void;
  /** Waits for the work, reports its outcome, and tells whether it succeeded. */
  attempt: (work: Promise<unknown>, success?: string) => Promise<boolean>;
}

interface Message {
  text: string;
  failed?: boolean;
  action?: LabelledAction;
}

const BRIEF_MS = 4000;
const LONG_MS = 10_000;

function Toast({ message, onDone }: { message: Message; onDone: () => void }) {
  const t = useT();
  const styles = useStyles();
  const { text, failed, action } = message;
  return (
    <View style={[styles.toast, failed && styles.failed]}>
      <Icon
        name={failed ? 'alert-circle-outline' : 'check-circle-outline'}
        color={failed ? 'onBar' : 'accent'}
      />
      <Text color="onBar" style={styles.text}>
        {text}
      </Text>
      {action ? (
        <Tap
          style={styles.action}
          onPress={() => {
            onDone();
            action.onPress();
          }}
        >
          <Text variant="strong" color="accent">
            {action.label}
          </Text>
        </Tap>
      ) : (
        <IconButton icon="close" color="onBarQuiet" label={t('common.dismiss')} onPress={onDone} />
      )}
    </View>
  );
}

const ToastContext = createContext<Toasts | undefined>(undefined);

export function ToastProvider({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const bottom = useSafeAreaInsets().bottom + ADD_BUTTON_CLEARANCE;
  const [message, setMessage] = useState<Message>();

  useEffect(() => {
    if (message) {
      AccessibilityInfo.announceForAccessibility(message.text);
      const timer = setTimeout(
        () => setMessage(undefined),
        message.failed || message.action ? LONG_MS : BRIEF_MS,
      );
      return () => clearTimeout(timer);
    }
  }, [message]);

  const toasts = useMemo((): Toasts => {
    const fail = (error: unknown) => setMessage({ text: errorText(error), failed: true });
    return {
      fail,
      dismiss: () => setMessage(undefined),
      show: (text, { undo, action } = {}) =>
        setMessage({
          text,
          action: undo ? { label: translate('common.undo'), onPress: undo } : action,
        }),
      async attempt(work, success) {
        try {
          await work;
          setMessage(success ? { text: success } : undefined);
          return true;
        } catch (error) {
          fail(error);
          return false;
        }
      },
    };
  }, []);

  return (
    <ToastContext value={toasts}>
      {children}
      <View role="status" pointerEvents="box-none" style={[styles.stage, { bottom }]}>
        {message && <Toast message={message} onDone={() => setMessage(undefined)} />}
      </View>
    </ToastContext>
  );
}

export function useToast(): Toasts {
  const toasts = useContext(ToastContext);
  if (!toasts) {
    throw new Error('useToast needs a ToastProvider above it');
  }
  return toasts;
}

const useStyles = themedStyles(colors => ({
  stage: { position: 'absolute', left: space.gutter, right: space.gutter, alignItems: 'center' },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    width: '100%',
    maxWidth: u(380),
    paddingLeft: space.gutter,
    borderRadius: radius.card,
    backgroundColor: colors.barLight,
    ...shadows.raised,
  },
  failed: { backgroundColor: colors.alarm },
  text: { flex: 1, paddingVertical: space.md },
  action: { justifyContent: 'center', minHeight: TARGET, paddingHorizontal: space.gutter },
}));
