import { useEffect, useEffectEvent, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, KeyboardAvoidingView, Pressable, StyleSheet } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { useTheme } from '@/context/theme';

const TRANSITION_MS = 220;

export interface OverlayProps extends PropsWithChildren {
  title?: string;
  isClosing: boolean;
  /** True while closing or below another overlay. */
  isCovered: boolean;
  onDismiss?(): void;
  /** Called when the closing transition has ended. */
  onClosed(): void;
}

/** The backdrop of a sheet or dialog. Animates `progress` to 1 on opening and to 0 on closing. */
export function OverlayLayer({
  progress,
  isClosing,
  isCovered,
  onDismiss,
  onClosed,
  children,
}: OverlayProps & { progress: SharedValue<number> }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const backdropStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const notifyClosed = useEffectEvent(onClosed);

  useEffect(() => {
    const timing = { duration: TRANSITION_MS, easing: Easing.out(Easing.cubic) };
    progress.set(withTiming(isClosing ? 0 : 1, timing));
    if (!isClosing) return;
    Keyboard.dismiss();
    const timer = setTimeout(() => notifyClosed(), TRANSITION_MS);
    return () => clearTimeout(timer);
  }, [isClosing, progress]);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      aria-hidden={isCovered}
      onAccessibilityEscape={onDismiss}
      style={[StyleSheet.absoluteFill, isClosing && styles.closing]}
    >
      <Animated.View
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }, backdropStyle]}
      >
        {onDismiss && (
          <Pressable
            role="button"
            aria-label={t('common.close')}
            style={StyleSheet.absoluteFill}
            onPress={onDismiss}
          />
        )}
      </Animated.View>
      {children}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  closing: { pointerEvents: 'none' },
});
