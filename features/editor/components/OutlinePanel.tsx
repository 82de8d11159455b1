import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LabeledSlider } from '@/components/LabeledSlider';
import { SwatchPicker } from '@/components/SwatchPicker';
import { SPACING, type SwatchName } from '@/constants';
import { MAX_OUTLINE_WIDTH } from '@/domain/records';
import type { PanelProps } from './PanelProps';

const SWATCH_NAMES: SwatchName[] = [
  'white',
  'charcoal',
  'yellow',
  'peach',
  'red',
  'rose',
  'blue',
  'sage',
];
/** Applied with a color while the width is 0, so that the choice is visible. */
const SUGGESTED_WIDTH = 12;

export function OutlinePanel({ style, changeStyle, closeGroup }: PanelProps) {
  const { t } = useTranslation();
  return (
    <View style={styles.panel}>
      <LabeledSlider
        label={t('editor.outline.width')}
        value={style.outlineWidth}
        min={0}
        max={MAX_OUTLINE_WIDTH}
        onChange={(outlineWidth) => changeStyle({ outlineWidth }, 'outlineWidth')}
        onSlideEnd={closeGroup}
      />
      <SwatchPicker
        label={t('editor.outline.color')}
        swatchNames={SWATCH_NAMES}
        selectedColor={style.outlineColor}
        onSelect={(outlineColor) =>
          changeStyle({ outlineColor, outlineWidth: style.outlineWidth || SUGGESTED_WIDTH })
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: SPACING.sm },
});
