import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { BottomPanel } from '@/components/BottomPanel';
import { Button } from '@/components/Button';
import { HistoryButtons } from '@/components/HistoryButtons';
import { ScreenHeader } from '@/components/ScreenHeader';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/constants';
import type { Draft } from '@/domain/draft';
import { useErrorToast } from '@/hooks/useErrorToast';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { BRUSH_SIZE, type ToolId } from '../config/tools';
import { useCutoutNavigation } from '../hooks/useCutoutNavigation';
import { useSubjectSelection } from '../hooks/useSubjectSelection';
import type { CutoutSession } from '../session/cutoutSession';
import { listStrokes } from '../session/layers';
import { BrushOptions } from './BrushOptions';
import { BrushSizePreview } from './BrushSizePreview';
import { CutoutStage } from './CutoutStage';
import { SelectOptions } from './SelectOptions';
import { StageStatus } from './StageStatus';
import { ToolRow } from './ToolRow';

export function MaskEditor({ draft, session }: { draft: Draft; session: CutoutSession }) {
  const { t } = useTranslation();
  // useAction ignores a call during a run, whereas the session queues every edit.
  const reportError = useErrorToast();
  const { history, maskBounds, pendingStrokes } = useStore(session.store);
  const selection = useSubjectSelection(session);
  const [openEditor, isOpeningEditor] = useCutoutNavigation(session, draft);
  const [toolId, setToolId] = useState<ToolId>(draft.stickerId === null ? 'select' : 'erase');
  const [brushSize, setBrushSize] = useState<number>(BRUSH_SIZE.initial);
  const [isSnapped, setIsSnapped] = useState(true);
  const [isPreviewing, setIsPreviewing] = useState(false);
  const [stageSize, updateStageSize] = useLayoutSize();
  const brush = useMemo(
    () => (toolId === 'select' ? null : { mode: toolId, size: brushSize, isSnapped }),
    [brushSize, isSnapped, toolId],
  );

  const isFinding = selection.searchPoint !== null;
  const isEmpty = maskBounds === null;
  const hasPendingStrokes = pendingStrokes.length > 0;

  return (
    <>
      <ScreenHeader
        backKind="close"
        center={
          <HistoryButtons
            canUndo={history.past.length > 0 || hasPendingStrokes}
            canRedo={history.future.length > 0 && !hasPendingStrokes}
            onUndo={() => session.undoEdit().catch(reportError)}
            onRedo={() => session.redoEdit().catch(reportError)}
          />
        }
        actions={
          <Button
            label={t('cutout.next')}
            size="compact"
            disabled={isEmpty || isFinding}
            isBusy={isOpeningEditor}
            accessibilityHint={isEmpty ? t('cutout.nextDisabledHint') : undefined}
            onPress={() => openEditor()}
          />
        }
      />
      <View testID="cutout-stage" style={styles.stage} onLayout={updateStageSize}>
        {stageSize && (
          <CutoutStage
            session={session}
            selection={selection}
            size={stageSize}
            brush={brush}
            isPreviewing={isPreviewing}
            onStroke={(stroke) => session.addStroke(stroke, isSnapped).catch(reportError)}
          />
        )}
        {brush && <BrushSizePreview size={brush.size} />}
        <StageStatus
          session={session}
          toolId={toolId}
          isFinding={isFinding}
          isPreviewing={isPreviewing}
        />
      </View>
      <BottomPanel style={styles.panel}>
        <View style={styles.options}>
          {brush ? (
            <BrushOptions brush={brush} onSizeChange={setBrushSize} onSnapChange={setIsSnapped} />
          ) : (
            <SelectOptions
              session={session}
              isNewSticker={draft.stickerId === null}
              isFinding={isFinding}
              onSelectMainSubject={selection.selectMainSubject}
              onRemoveSubject={(subjectId) => session.removeSubject(subjectId).catch(reportError)}
            />
          )}
        </View>
        <ToolRow
          toolId={toolId}
          isPreviewing={isPreviewing}
          canReset={listStrokes(history.present).length > 0}
          onToolChange={setToolId}
          onPreviewChange={setIsPreviewing}
          onReset={() => session.removeStrokes().catch(reportError)}
        />
      </BottomPanel>
    </>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, overflow: 'hidden', marginBottom: SPACING.sm, borderRadius: RADIUS.xl },
  panel: { gap: SPACING.sm, paddingTop: SPACING.sm },
  // The same height for every tool, so that the photo does not move when the tool changes.
  options: { minHeight: 2 * MIN_TOUCH_SIZE + SPACING.md, justifyContent: 'center' },
});
