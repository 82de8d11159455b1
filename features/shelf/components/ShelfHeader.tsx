import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { RADIUS, SHADOWS, SPACING } from '@/constants';
import { useIsPro, useLibrary } from '@/context/stores';
import { createThemedStyles } from '@/context/theme';
import { FREE_CAMERA_LIMIT, FREE_STICKER_LIMIT } from '@/domain/limits';
import { selectCameras } from '@/domain/selectors';
import { useAddCamera } from '../hooks/useAddCamera';

function Counter({ label, isHighlighted = false }: { label: string; isHighlighted?: boolean }) {
  const styles = useStyles();
  return (
    <View style={[styles.counter, isHighlighted && styles.highlightedCounter]}>
      <Text variant="label" color={isHighlighted ? 'onPro' : 'text'} isInBar>
        {label}
      </Text>
    </View>
  );
}

export function ShelfHeader({ stickerCount }: { stickerCount: number }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const isPro = useIsPro();
  const cameraCount = useLibrary((library) => selectCameras(library).length);
  const addCamera = useAddCamera();

  return (
    <View style={styles.header}>
      <View style={styles.row}>
        <Text
          role="heading"
          variant="display"
          numberOfLines={1}
          maxFontSizeMultiplier={1}
          style={styles.title}
        >
          {t('common.appName')}
        </Text>
        <Button
          label={t('shelf.camera')}
          aria-label={t('shelf.addCamera')}
          icon="plus"
          variant="surface"
          size="compact"
          onPress={addCamera}
          style={styles.cameraButton}
        />
        <IconButton
          icon="settings"
          label={t('shelf.settings')}
          onPress={() => navigation.navigate('Settings')}
        />
      </View>
      {isPro ? (
        <View style={styles.row}>
          <Counter label={t('common.pro')} isHighlighted />
          <Counter label={t('common.stickerCount', { count: stickerCount })} />
        </View>
      ) : (
        <View style={styles.row}>
          <Counter
            label={t('shelf.cameraCountOfLimit', {
              current: cameraCount,
              limit: FREE_CAMERA_LIMIT,
            })}
            isHighlighted={cameraCount > FREE_CAMERA_LIMIT}
          />
          <Counter
            label={t('common.stickerCountOfLimit', {
              current: stickerCount,
              limit: FREE_STICKER_LIMIT,
            })}
            isHighlighted={stickerCount > FREE_STICKER_LIMIT}
          />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: { gap: SPACING.sm, paddingTop: SPACING.sm, paddingHorizontal: SPACING.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  title: { flexGrow: 1, flexShrink: 0 },
  cameraButton: { flexShrink: 1, gap: SPACING.xs, paddingHorizontal: 10, boxShadow: SHADOWS.card },
  counter: {
    paddingHorizontal: 12,
    paddingVertical: 5,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surface,
  },
  highlightedCounter: { borderColor: colors.pro, backgroundColor: colors.pro },
}));
