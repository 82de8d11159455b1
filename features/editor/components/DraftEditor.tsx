import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { HistoryButtons } from '@/components/HistoryButtons';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { MIN_TOUCH_SIZE, SPACING } from '@/constants';
import { useLibrary } from '@/context/stores';
import type { Draft } from '@/domain/draft';
import { findLiveRecord } from '@/domain/selectors';
import { areStylesEqual, DEFAULT_STYLE } from '@/domain/style';
import { useBackHandler } from '@/hooks/useBackHandler';
import { useDraftExitGuard } from '@/hooks/useDraftExitGuard';
import { useEditorSource } from '../hooks/useEditorSource';
import { useIsKeyboardVisible } from '../hooks/useIsKeyboardVisible';
import { useSaveSticker } from '../hooks/useSaveSticker';
import { useStyleHistory } from '../hooks/useStyleHistory';
import { PreviewStage } from './PreviewStage';
import { ToolPanel } from './ToolPanel';

/** The back, undo and redo buttons with the header's padding and gaps. */
const HEADER_CONTROLS_WIDTH = 3 * MIN_TOUCH_SIZE + 3 * SPACING.md;

export function DraftEditor({ draft }: { draft: Draft }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const windowWidth = useWindowDimensions().width;
  const isKeyboardVisible = useIsKeyboardVisible();
  const savedSticker = useLibrary((library) =>
    findLiveRecord(library.stickers, draft.stickerId ?? ''),
  );
  const { source, hasFailed, retryLoad } = useEditorSource(draft);
  const controls = useStyleHistory(draft.style);
  const { saveSticker, isWriting } = useSaveSticker(draft, savedSticker);
  const { style } = controls;
  const isNewSticker = draft.stickerId === null;

  useDraftExitGuard({
    isFirstScreen: !isNewSticker,
    hasChanges:
      draft.maskPath !== draft.initialMaskPath ||
      !areStylesEqual(style, savedSticker?.style ?? DEFAULT_STYLE),
  });
  // Leaving would remove the draft's files while the save reads them.
  useBackHandler(isWriting, () => undefined);

  if (hasFailed) {
    return (
      <Screen>
        <ScreenHeader />
        <EmptyState
          icon="alert-circle"
          title={t('editor.loadFailure.title')}
          message={t(`editor.loadFailure.${isNewSticker ? 'newSticker' : 'savedSticker'}`)}
        >
          <Button label={t('common.tryAgain')} onPress={retryLoad} />
        </EmptyState>
      </Screen>
    );
  }

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.container}>
      <Screen>
        <ScreenHeader
          center={
            <HistoryButtons
              canUndo={controls.canUndo}
              canRedo={controls.canRedo}
              onUndo={controls.undoChange}
              onRedo={controls.redoChange}
            />
          }
          actions={
            <Button
              label={t('editor.save')}
              size="compact"
              disabled={!source}
              isBusy={isWriting}
              onPress={() => source && saveSticker(source, style)}
              style={{ maxWidth: windowWidth - HEADER_CONTROLS_WIDTH }}
            />
          }
        />
        <PreviewStage
          sceneBuilder={source?.sceneBuilder}
          style={style}
          isKeyboardVisible={isKeyboardVisible}
          onRefine={() => (isNewSticker ? navigation.goBack() : navigation.navigate('Cutout'))}
          onReset={() => controls.changeStyle(DEFAULT_STYLE)}
        />
        <ToolPanel
          style={style}
          changeStyle={controls.changeStyle}
          closeGroup={controls.closeGroup}
          stylePreviews={source?.stylePreviews}
          isKeyboardVisible={isKeyboardVisible}
        />
        {isWriting && <View style={styles.touchBlocker} />}
      </Screen>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  touchBlocker: { ...StyleSheet.absoluteFill, zIndex: 2 },
});
