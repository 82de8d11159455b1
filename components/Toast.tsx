import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_CONTENT_WIDTH, MIN_TOUCH_SIZE, RADIUS, SHADOWS, SPACING } from '@/constants';
import { createThemedStyles } from '@/context/theme';
import { Icon } from './Icon';
import { Text } from './Text';

const TONE_ICONS = { info: 'info', success: 'check-circle', error: 'alert-circle' } as const;
const BASE_DURATION_MS = 2500;
const DURATION_PER_CHARACTER_MS = 45;
const HEADER_HEIGHT = MIN_TOUCH_SIZE + 2 * SPACING.sm;

export type ToastTone = keyof typeof TONE_ICONS;

interface ToastProps {
  message: string;
  tone: ToastTone;
  onExpire(): void;
}

export function Toast({ message, tone, onExpire }: ToastProps) {
  const styles = useStyles();
  const top = useSafeAreaInsets().top + HEADER_HEIGHT + SPACING.sm;

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
    const durationMs = BASE_DURATION_MS + message.length * DURATION_PER_CHARACTER_MS;
    const timer = setTimeout(onExpire, durationMs);
    return () => clearTimeout(timer);
  }, [message, onExpire]);

  return (
    <View style={[styles.container, { top }]}>
      <Animated.View role="alert" entering={FadeInUp.duration(200)} style={styles.toast}>
        <Icon name={TONE_ICONS[tone]} size={18} color="onToast" />
        <Text variant="label" color="onToast" style={styles.message}>
          {message}
        </Text>
      </Animated.View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: {
    position: 'absolute',
    left: SPACING.md,
    right: SPACING.md,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    maxWidth: MAX_CONTENT_WIDTH,
    paddingHorizontal: SPACING.md,
    paddingVertical: 12,
    borderRadius: RADIUS.xl,
    // Separates the toast from Cutout, which is dark in the light theme too.
    borderWidth: 1,
    borderColor: 'rgba(255, 255, 255, 0.2)',
    backgroundColor: colors.toast,
    boxShadow: SHADOWS.raised,
  },
  message: { flexShrink: 1 },
}));
