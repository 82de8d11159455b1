import {
  useFocusEffect,
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useCallback } from 'react';
import { useStore } from 'zustand';
import { useStores } from '@/context/stores';
import type { Draft } from '@/domain/draft';
import { useAction } from '@/hooks/useAction';
import { useDiscardDialog } from '@/hooks/useDiscardDialog';
import { useDraftExitGuard } from '@/hooks/useDraftExitGuard';
import type { CutoutSession, CutoutState } from '../session/cutoutSession';
import { listChangedLayers } from '../session/layers';

function hasUnappliedEdits({ history, pendingStrokes }: CutoutState): boolean {
  return (
    pendingStrokes.length > 0 || listChangedLayers(history.applied, history.present).length > 0
  );
}

/** Handles both ways out of the screen, and returns the action of "Next". */
export function useCutoutNavigation(session: CutoutSession, draft: Draft) {
  const navigation = useNavigation();
  const showDiscardDialog = useDiscardDialog();
  const { updateDraft } = useStores().draft;
  const isNewSticker = draft.stickerId === null;
  const hasEdits = useStore(session.store, hasUnappliedEdits);

  useFocusEffect(
    useCallback(() => void updateDraft({ step: 'cutout' }).catch(console.warn), [updateDraft]),
  );

  useDraftExitGuard({
    isFirstScreen: isNewSticker,
    hasChanges: hasEdits || draft.maskPath !== null,
  });

  const [returnToEditor] = useAction(async (action: NavigationAction) => {
    if (hasUnappliedEdits(session.store.getState())) {
      if ((await showDiscardDialog()) !== 'discard') return;
      await session.revertEdits().catch(console.warn);
    }
    updateDraft({ step: 'editor' }).catch(console.warn);
    navigation.dispatch(action);
  });

  usePreventRemove(!isNewSticker, ({ data: { action } }) => void returnToEditor(action));

  return useAction(() =>
    session.applyMask(async (maskPath) => {
      await updateDraft({ maskPath, step: 'editor' });
      if (isNewSticker) navigation.navigate('Editor');
      else navigation.goBack();
    }),
  );
}
