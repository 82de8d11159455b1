import { SkiaPictureView, type SkPicture } from '@shopify/react-native-skia';
import { useEffect, useEffectEvent, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useServices } from '@/context/services';
import { useTheme } from '@/context/theme';
import type { StickerStyle } from '@/domain/records';
import { useErrorToast } from '@/hooks/useErrorToast';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import type { SceneBuilder } from '@/imaging/rendering/scene';
import { loadTextFonts } from '@/services/fonts/loadTextFonts';
import { recordPreview } from '../utils/recordPreview';

interface StickerPreviewProps {
  /** Undefined while the cutout loads. */
  sceneBuilder: SceneBuilder | undefined;
  style: StickerStyle;
  isComparing: boolean;
}

export function StickerPreview({ sceneBuilder, style, isComparing }: StickerPreviewProps) {
  const fontService = useServices().fonts;
  const { colors } = useTheme();
  const [size, updateSize] = useLayoutSize();
  const [picture, setPicture] = useState<SkPicture>();
  const showErrorToast = useErrorToast();
  const reportError = useEffectEvent((error: unknown) => showErrorToast(error));

  useEffect(() => {
    if (!sceneBuilder || !size) return;
    let isCurrent = true;
    loadTextFonts(fontService, style)
      .then((fonts) => {
        if (isCurrent) setPicture(recordPreview(sceneBuilder, { style, fonts, size, isComparing }));
      })
      .catch((error) => reportError(error));
    return () => {
      isCurrent = false;
    };
  }, [fontService, sceneBuilder, style, size, isComparing]);

  // The cleanup runs after the view has received the next picture.
  useEffect(() => () => picture?.dispose(), [picture]);

  return (
    <View onLayout={updateSize} style={styles.preview}>
      {picture ? (
        <SkiaPictureView
          testID="sticker-preview"
          picture={picture}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <ActivityIndicator size="large" color={colors.primary} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { flex: 1, justifyContent: 'center', pointerEvents: 'none' },
});
