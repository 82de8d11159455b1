import { Image } from 'expo-image';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { LockBadge } from '@/components/LockBadge';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { RADIUS, SPACING } from '@/constants';
import { useIsPro } from '@/context/stores';
import { createThemedStyles } from '@/context/theme';
import type { StylePreviews } from '@/imaging/rendering/stylePreviews';
import type { StyleChoice } from '../config/choices';
import { useStylePreviews } from '../hooks/useStylePreviews';

const TILE_SIDE = 76;

interface ChoiceStripProps<Id extends string> {
  label: string;
  choices: StyleChoice<Id>[];
  selectedId: Id;
  stylePreviews: StylePreviews | undefined;
  getLabel(id: Id): string;
  onSelect(id: Id): void;
}

/** A row of options, each shown as a thumbnail of the user's own cutout. */
export function ChoiceStrip<Id extends string>({
  label,
  choices,
  selectedId,
  stylePreviews,
  getLabel,
  onSelect,
}: ChoiceStripProps<Id>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isPro = useIsPro();
  const scrollViewRef = useRef<ScrollView>(null);
  // Thumbnails wait for the layout, so that they do not delay the tab's first frame.
  const [isLaidOut, setIsLaidOut] = useState(false);
  const previewUris = useStylePreviews(
    isLaidOut ? stylePreviews : undefined,
    choices.map(({ previewStyle }) => previewStyle),
  );

  function revealSelection(): void {
    const selectedIndex = choices.findIndex(({ id }) => id === selectedId);
    const x = Math.max(0, selectedIndex - 2) * (TILE_SIDE + SPACING.sm);
    scrollViewRef.current?.scrollTo({ x, animated: false });
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      role="radiogroup"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      onLayout={() => setIsLaidOut(true)}
      onContentSizeChange={revealSelection}
      style={styles.scroller}
      contentContainerStyle={styles.row}
    >
      {choices.map(({ id, tier }, index) => {
        const isSelected = id === selectedId;
        const isLocked = tier === 'pro' && !isPro;
        return (
          <Touchable
            key={id}
            role="radio"
            aria-label={isLocked ? `${getLabel(id)}, ${t('common.pro')}` : getLabel(id)}
            aria-checked={isSelected}
            onPress={() => onSelect(id)}
            style={styles.choice}
          >
            <View style={[styles.tile, isSelected && styles.selectedTile]}>
              <Image source={previewUris[index]} cachePolicy="none" style={styles.preview} />
              {isLocked && <LockBadge />}
            </View>
            <Text variant="caption" color={isSelected ? 'primary' : 'textSecondary'} isInBar>
              {getLabel(id)}
            </Text>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  scroller: { flexGrow: 0, marginHorizontal: -SPACING.md },
  row: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingTop: SPACING.xs,
    paddingHorizontal: SPACING.md,
  },
  choice: { alignItems: 'center', gap: SPACING.xs },
  tile: {
    width: TILE_SIDE,
    height: TILE_SIDE,
    padding: SPACING.xs,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: RADIUS.lg,
    backgroundColor: colors.surfaceMuted,
  },
  selectedTile: { borderColor: colors.primary },
  preview: { flex: 1 },
}));
