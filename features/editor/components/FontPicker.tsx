import { useFonts } from 'expo-font';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/constants';
import { createThemedStyles } from '@/context/theme';
import { FONT_IDS, STICKER_FONTS, type FontId } from '@/services/fonts/stickerFonts';

const ASSETS_BY_FAMILY = Object.fromEntries(
  Object.values(STICKER_FONTS).map(({ family, assetId }) => [family, assetId]),
);

interface FontPickerProps {
  selectedId: FontId;
  onSelect(id: FontId): void;
}

/** Shows each font's name in that font. */
export function FontPicker({ selectedId, onSelect }: FontPickerProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [areFontsLoaded] = useFonts(ASSETS_BY_FAMILY);
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={t('editor.text.font')}
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.row}
    >
      {FONT_IDS.map((id) => (
        <Touchable
          key={id}
          role="radio"
          aria-label={t(`editor.font.${id}`)}
          aria-checked={id === selectedId}
          onPress={() => onSelect(id)}
          style={[styles.option, id === selectedId && styles.selectedOption]}
        >
          <Text
            color={id === selectedId ? 'onPrimary' : 'text'}
            style={[styles.name, areFontsLoaded && { fontFamily: STICKER_FONTS[id].family }]}
          >
            {t(`editor.font.${id}`)}
          </Text>
        </Touchable>
      ))}
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  scroller: { flexGrow: 0, marginHorizontal: -SPACING.md },
  row: { flexGrow: 1, gap: SPACING.sm, paddingHorizontal: SPACING.md },
  option: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surfaceMuted,
  },
  selectedOption: { backgroundColor: colors.primary },
  // The padding and line height leave room for swashes, which a phone clips at the text's box.
  name: { paddingHorizontal: SPACING.sm, lineHeight: 30 },
}));
