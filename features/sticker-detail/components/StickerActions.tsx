import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BottomPanel } from '@/components/BottomPanel';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { ToolButton } from '@/components/ToolButton';
import { SPACING } from '@/constants';
import type { Sticker } from '@/domain/records';
import { useEditSticker } from '../hooks/useEditSticker';
import { useSourcePhoto } from '../hooks/useSourcePhoto';
import { useStickerExport } from '../hooks/useStickerExport';

export function StickerActions({ sticker }: { sticker: Sticker }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const sourcePhoto = useSourcePhoto(sticker);
  const editSticker = useEditSticker(sticker, sourcePhoto);
  const { shareSticker, copySticker, exportSticker } = useStickerExport(sticker);
  const routeParams = { stickerId: sticker.id };

  return (
    <BottomPanel style={styles.panel}>
      {!sourcePhoto && (
        <View style={styles.note}>
          <Icon name="info" size={14} color="textSecondary" />
          <Text variant="footnote" color="textSecondary" isInBar>
            {t('detail.original.unavailable')}
          </Text>
        </View>
      )}
      <View style={styles.row}>
        <ToolButton
          icon="image"
          label={t('detail.viewOriginal')}
          disabled={!sourcePhoto}
          onPress={() => navigation.navigate('OriginalPhoto', routeParams)}
          style={styles.tool}
        />
        <ToolButton
          icon="edit-2"
          label={t('detail.edit')}
          onPress={editSticker}
          style={styles.tool}
        />
        <ToolButton
          icon="move"
          label={t('detail.place')}
          onPress={() => navigation.navigate('Placement', routeParams)}
          style={styles.tool}
        />
        <ToolButton
          icon="copy"
          label={t('detail.copy')}
          onPress={copySticker}
          style={styles.tool}
        />
      </View>
      <View style={styles.buttons}>
        <Button
          label={t('detail.export.action')}
          icon="download"
          variant="secondary"
          onPress={exportSticker}
          style={styles.button}
        />
        <Button
          label={t('detail.share')}
          icon="share"
          onPress={shareSticker}
          style={styles.button}
        />
      </View>
    </BottomPanel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: SPACING.md },
  note: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, marginLeft: SPACING.sm },
  row: { flexDirection: 'row', gap: SPACING.xs },
  tool: { flex: 1 },
  // With large text, each button takes its own row.
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1, paddingHorizontal: SPACING.md },
});
