import { Image } from 'expo-image';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { RADIUS, SWATCH_COLORS } from '@/constants';
import {
  CONFETTI,
  SHOWCASE_ASPECT_RATIO,
  SHOWCASE_SLOTS,
  type ShowcaseSlot,
} from '../config/showcase';
import { useShowcaseUris } from '../hooks/useShowcaseUris';

const MIN_HEIGHT = 96;
const GLOW_COLOR = `${SWATCH_COLORS.peach}66`;

interface ShowcaseStickerProps {
  uri: string;
  slot: ShowcaseSlot;
  height: number;
  zIndex: number;
}

/** Springs from the middle to its slot. With Reduce Motion, `withSpring` skips to the end. */
function ShowcaseSticker({ uri, slot, height, zIndex }: ShowcaseStickerProps) {
  const { size, x, y, rotationDeg } = slot;
  const progress = useSharedValue(0);
  useEffect(() => progress.set(withSpring(1, { duration: 500, dampingRatio: 0.6 })), [progress]);

  const animatedStyle = useAnimatedStyle(() => ({
    opacity: Math.min(1, 2 * progress.get()),
    transform: [
      { translateX: x * height * progress.get() },
      { translateY: y * height * progress.get() },
      { rotate: `${rotationDeg * progress.get()}deg` },
      { scale: 0.6 + 0.4 * progress.get() },
    ],
  }));

  const side = size * height;
  return (
    <Animated.View style={[styles.layer, { width: side, height: side, zIndex }, animatedStyle]}>
      <Image
        testID="showcase-sticker"
        source={uri}
        contentFit="contain"
        cachePolicy="none"
        style={StyleSheet.absoluteFill}
      />
    </Animated.View>
  );
}

/** The user's own sticker, fanned out in three Pro styles. It grows until it fills `width`. */
export function StyleShowcase({ width }: { width: number }) {
  const { t } = useTranslation();
  const uris = useShowcaseUris();
  const [height, setHeight] = useState(MIN_HEIGHT);

  return (
    <View
      accessible
      role="img"
      aria-label={t('paywall.showcase')}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      style={[styles.stage, { maxHeight: Math.max(MIN_HEIGHT, width / SHOWCASE_ASPECT_RATIO) }]}
    >
      <View
        style={[styles.glow, { boxShadow: `0 0 ${height / 2}px ${height / 4}px ${GLOW_COLOR}` }]}
      />
      {CONFETTI.map(({ color, x, y, size }, index) => (
        <View
          key={index}
          style={[
            styles.confetti,
            {
              width: size,
              height: size,
              backgroundColor: SWATCH_COLORS[color],
              transform: [{ translateX: x * height }, { translateY: y * height }],
            },
          ]}
        />
      ))}
      {SHOWCASE_SLOTS.map(
        (slot, index) =>
          uris[index] && (
            <ShowcaseSticker
              key={index}
              uri={uris[index]}
              slot={slot}
              height={height}
              zIndex={SHOWCASE_SLOTS.length - index}
            />
          ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flexGrow: 1, minHeight: MIN_HEIGHT, alignItems: 'center', justifyContent: 'center' },
  glow: {
    width: 40,
    height: 40,
    borderRadius: RADIUS.pill,
    backgroundColor: GLOW_COLOR,
  },
  layer: { position: 'absolute' },
  confetti: { position: 'absolute', borderRadius: RADIUS.pill },
});
