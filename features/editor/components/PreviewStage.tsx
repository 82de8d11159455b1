import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Pressable, View } from 'react-native';
import { Checkerboard } from '@/components/Checkerboard';
import { Chip } from '@/components/Chip';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { RADIUS, SPACING } from '@/constants';
import { createThemedStyles } from '@/context/theme';
import type { StickerStyle } from '@/domain/records';
import { areStylesEqual, DEFAULT_STYLE } from '@/domain/style';
import type { SceneBuilder } from '@/imaging/rendering/scene';
import { StickerPreview } from './StickerPreview';

const HOLD_DELAY_MS = 150;

interface PreviewStageProps {
  sceneBuilder: SceneBuilder | undefined;
  style: StickerStyle;
  isKeyboardVisible: boolean;
  onRefine(): void;
  onReset(): void;
}

/** The sticker on the checkerboard. Holding it, or the compare button, shows the plain cutout. */
export function PreviewStage({
  sceneBuilder,
  style,
  isKeyboardVisible,
  onRefine,
  onReset,
}: PreviewStageProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  // Any change of the style ends the comparison, because the two no longer match.
  const [comparedStyle, setComparedStyle] = useState<StickerStyle | null>(null);
  if (comparedStyle && comparedStyle !== style) setComparedStyle(null);
  const isPlain = areStylesEqual(style, DEFAULT_STYLE);
  const isComparing = comparedStyle !== null && !isPlain;

  return (
    <Checkerboard style={styles.stage}>
      <Pressable
        role="img"
        aria-label={t('editor.preview')}
        delayLongPress={HOLD_DELAY_MS}
        onPress={Keyboard.dismiss}
        onLongPress={() => setComparedStyle(style)}
        onPressOut={() => setComparedStyle(null)}
        style={styles.preview}
      >
        <StickerPreview sceneBuilder={sceneBuilder} style={style} isComparing={isComparing} />
      </Pressable>
      {isComparing && (
        <View style={styles.badge}>
          <Text variant="label" color="onToast" aria-live="polite" isInBar>
            {t('editor.plainCutout')}
          </Text>
        </View>
      )}
      {!isKeyboardVisible && (
        <View style={styles.actions}>
          <View style={styles.refine}>
            <Chip icon="scissors" isInBar label={t('editor.refine')} onPress={onRefine} />
          </View>
          <IconButton
            icon="eye"
            label={t('editor.compare')}
            variant={isComparing ? 'active' : 'surface'}
            aria-selected={isComparing}
            disabled={isPlain}
            onPress={() => setComparedStyle(isComparing ? null : style)}
          />
          <IconButton
            icon="rotate-ccw"
            label={t('common.reset')}
            disabled={isPlain}
            onPress={onReset}
          />
        </View>
      )}
    </Checkerboard>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // Darker than the default board, so that a white outline shows.
  stage: {
    backgroundColor: colors.border,
    flex: 1,
    marginHorizontal: SPACING.md,
    marginBottom: SPACING.sm,
  },
  preview: { flex: 1 },
  badge: {
    position: 'absolute',
    top: SPACING.sm,
    alignSelf: 'center',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.toast,
    pointerEvents: 'none',
  },
  actions: {
    flexDirection: 'row',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.sm,
    paddingBottom: SPACING.sm,
  },
  refine: { flex: 1, alignItems: 'flex-start' },
}));
