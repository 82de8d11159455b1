import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { collectGraphemes } from 'unicode-segmenter/grapheme';
import { TextField } from '@/components/TextField';
import { SPACING } from '@/constants';
import { countCharacters, MAX_STICKER_TEXT_LENGTH } from '@/domain/text';
import { resolveFontId } from '@/services/fonts/stickerFonts';
import { FontPicker } from './FontPicker';
import type { PanelProps } from './PanelProps';

export function TextPanel({ style, changeStyle, closeGroup, isKeyboardVisible }: PanelProps) {
  const { t } = useTranslation();
  const text = style.text ?? '';

  // The maxLength prop counts UTF-16 code units, and would cut an emoji in half.
  function changeText(nextText: string): void {
    const characters = collectGraphemes(nextText);
    const isFull = countCharacters(text) >= MAX_STICKER_TEXT_LENGTH;
    // An insertion into a full field must not push the last character out.
    if (isFull && characters.length === MAX_STICKER_TEXT_LENGTH + 1) return;
    changeStyle({ text: characters.slice(0, MAX_STICKER_TEXT_LENGTH).join('') || null }, 'text');
  }

  return (
    <View style={styles.panel}>
      <TextField
        label={t(style.frame === 'none' ? 'editor.text.label' : 'editor.text.caption')}
        note={`${countCharacters(text)}/${MAX_STICKER_TEXT_LENGTH}`}
        placeholder={t('editor.text.placeholder')}
        value={text}
        returnKeyType="done"
        disableFullscreenUI
        onChangeText={changeText}
        onBlur={closeGroup}
      />
      {!isKeyboardVisible && (
        <FontPicker
          selectedId={resolveFontId(style.textFont)}
          onSelect={(textFont) => changeStyle({ textFont })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: SPACING.sm },
});
