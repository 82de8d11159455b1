import { Image } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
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
      <Image
        {...imageProps}
        source={documentFiles.getUri(sticker.thumbPath)}
        blurRadius={3}
        style={styles.shadow}
        tintColor="#000000"
      />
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
  shadow: { ...StyleSheet.absoluteFill, opacity: 0.22, transform: [{ translateY: 2 }] },
  placeholder: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.trackInactive,
    borderRadius: RADIUS.lg,
  },
}));
