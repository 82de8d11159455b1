import { Image } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { RADIUS } from '@/constants';
import { useServices } from '@/context/services';
import { createThemedStyles } from '@/context/theme';
import type { Sticker } from '@/domain/records';
import { Icon } from './Icon';

interface StickerImageProps {
  sticker: Sticker;
  resolution?: 'thumbnail' | 'full';
  style?: StyleProp<ViewStyle>;
}

/** A sticker above a soft shadow of its own shape, or a placeholder if its file is missing. */
export function StickerImage({ sticker, resolution = 'thumbnail', style }: StickerImageProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { documentFiles } = useServices();
  const [failedPath, setFailedPath] = useState<string>();
  const path = resolution === 'full' ? sticker.pngPath : sticker.thumbPath;

  if (failedPath === path) {
    return (
      <View aria-label={t('common.imageMissing')} style={[styles.placeholder, style]}>
        <Icon name="image" color="textSecondary" />
      </View>
    );
  }
  const imageProps = { contentFit: 'contain', cachePolicy: 'memory', recyclingKey: path } as const;
  return (
    <View style={style}>
      <View style={styles.shadow}>
        <Image
          {...imageProps}
          source={documentFiles.getUri(sticker.thumbPath)}
          blurRadius={Platform.OS === 'ios' ? 8 : 0}
          tintColor="#000000"
          style={StyleSheet.absoluteFill}
        />
      </View>
      <Image
        {...imageProps}
        source={documentFiles.getUri(path)}
        onError={() => setFailedPath(path)}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // iOS has no blur filter and uses the image's blurRadius instead.
  shadow: {
    ...StyleSheet.absoluteFill,
    opacity: 0.3,
    filter: 'blur(2.5px)',
    transform: [{ translateY: 2 }],
  },
  placeholder: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.trackInactive,
    borderRadius: RADIUS.lg,
  },
}));
