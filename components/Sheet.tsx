import { ScrollView, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { RADIUS, SPACING } from '@/constants';
import { createThemedStyles } from '@/context/theme';
import { BottomPanel } from './BottomPanel';
import { OverlayLayer, type OverlayProps } from './OverlayLayer';
import { Text } from './Text';

const DISMISS_DISTANCE = 80;
const DISMISS_VELOCITY = 800;

export function Sheet({ title, children, ...layerProps }: OverlayProps) {
  const { onDismiss } = layerProps;
  const styles = useStyles();
  const paddingTop = useSafeAreaInsets().top + SPACING.xl;
  const sheetHeight = useSharedValue(useSafeAreaFrame().height);
  const progress = useSharedValue(0);
  const dragOffset = useSharedValue(0);

  const dragGesture = Gesture.Pan()
    .enabled(onDismiss !== undefined)
    .onUpdate(({ translationY }) => dragOffset.set(Math.max(0, translationY)))
    .onEnd(({ translationY, velocityY }) => {
      const isDismissed = translationY > DISMISS_DISTANCE || velocityY > DISMISS_VELOCITY;
      if (isDismissed && onDismiss) scheduleOnRN(onDismiss);
      else dragOffset.set(withSpring(0));
    });

  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - progress.get()) * sheetHeight.get() + dragOffset.get() }],
  }));

  return (
    <OverlayLayer progress={progress} {...layerProps}>
      <View style={[styles.container, { paddingTop }]}>
        <Animated.View
          style={[styles.slider, slideStyle]}
          onLayout={({ nativeEvent }) => sheetHeight.set(nativeEvent.layout.height)}
        >
          <BottomPanel role="dialog" aria-label={title} style={styles.panel}>
            <GestureDetector gesture={dragGesture}>
              <View style={styles.header}>
                <View style={styles.handle} />
                {title !== undefined && (
                  <Text role="heading" variant="heading">
                    {title}
                  </Text>
                )}
              </View>
            </GestureDetector>
            <ScrollView
              alwaysBounceVertical={false}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.content}
            >
              {children}
            </ScrollView>
          </BottomPanel>
        </Animated.View>
      </View>
    </OverlayLayer>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  slider: { flexShrink: 1, pointerEvents: 'box-none' },
  panel: { flexShrink: 1, paddingTop: 0, paddingHorizontal: 0 },
  header: { gap: SPACING.md, paddingVertical: SPACING.sm, paddingHorizontal: SPACING.lg },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 5,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.trackInactive,
  },
  content: { paddingHorizontal: SPACING.lg },
}));
