import { space, themedStyles, u } from '@theme';
import {
  createContext,
  useContext,
  useEffect,
  useEffectEvent,
  useState,
  type ReactNode,
} from 'react';
import { KeyboardAvoidingView, Modal, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** True for screens that wait beneath the sign-in screen. Their dialogs must not cover it. */
export const CoveredContext = createContext(false);

export interface OverlayProps {
  visible: boolean;
  title: string;
  onClose: () => void;
  /** Called once it has left the screen. iOS presents nothing else before that. */
  onClosed?: () => void;
  children?: ReactNode;
}

const MOTIONS = {
  centre: { inMs: 200, outMs: 160, travel: u(10) },
  bottom: { inMs: 300, outMs: 220, travel: u(240) },
};

export function Overlay({
  place,
  visible,
  title,
  onClose,
  onClosed,
  children,
}: OverlayProps & { place: keyof typeof MOTIONS }) {
  const styles = useStyles();
  const covered = useContext(CoveredContext);
  const { top } = useSafeAreaInsets();
  const { inMs, outMs, travel } = MOTIONS[place];
  const progress = useSharedValue(0);
  const [phase, setPhase] = useState<'unopened' | 'shown' | 'gone'>('unopened');
  if (visible && phase !== 'shown') {
    setPhase('shown');
  }

  useEffect(() => {
    progress.set(withTiming(visible ? 1 : 0, { duration: visible ? inMs : outMs }));
    if (!visible && phase === 'shown') {
      const timer = setTimeout(() => setPhase('gone'), outMs);
      return () => clearTimeout(timer);
    }
  }, [visible, phase, progress, inMs, outMs]);

  const reportClosed = useEffectEvent(() => onClosed?.());
  useEffect(() => {
    if (phase === 'gone') {
      const frame = requestAnimationFrame(() => reportClosed());
      return () => cancelAnimationFrame(frame);
    }
  }, [phase]);

  const fade = useAnimatedStyle(() => ({ opacity: progress.get() }), [progress]);
  const slide = useAnimatedStyle(
    () => ({ opacity: progress.get(), transform: [{ translateY: (1 - progress.get()) * travel }] }),
    [progress, travel],
  );

  if (phase !== 'shown' || covered) {
    return null;
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      <Animated.View style={[StyleSheet.absoluteFill, styles.scrim, fade]} />
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.stage, styles[place], { paddingTop: top + space.lg }]}
      >
        <Animated.View
          onAccessibilityEscape={onClose}
          style={[styles.panel, styles[`${place}Panel`], slide]}
        >
          {children}
        </Animated.View>
        {/* A responder, since a pressable would take part in the dialog's focus order. */}
        <View
          onStartShouldSetResponder={() => true}
          onResponderRelease={onClose}
          style={StyleSheet.absoluteFill}
        />
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = themedStyles(colors => ({
  scrim: { backgroundColor: colors.scrim },
  stage: { flex: 1, alignItems: 'center' },
  centre: { justifyContent: 'center', paddingHorizontal: space.lg },
  bottom: { justifyContent: 'flex-end' },
  panel: { zIndex: 1, flexShrink: 1, width: '100%' },
  centrePanel: { maxWidth: u(340), marginBottom: space.lg },
  bottomPanel: { maxWidth: u(440) },
}));
