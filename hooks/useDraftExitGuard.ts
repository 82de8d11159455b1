import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useStores } from '@/context/stores';
import { useAction } from './useAction';
import { useDiscardDialog } from './useDiscardDialog';

interface DraftExitGuardOptions {
  /** True on the draft's first screen: Cutout for a new sticker, Editor for a saved one. */
  isFirstScreen: boolean;
  hasChanges: boolean;
}

/** Discards the draft when its first screen is left. If it has changes, the user may keep it. */
export function useDraftExitGuard({ isFirstScreen, hasChanges }: DraftExitGuardOptions): void {
  const navigation = useNavigation();
  const showDiscardDialog = useDiscardDialog({ canFinishLater: true });
  const { draft } = useStores();

  const [confirmExit] = useAction(async (action: NavigationAction) => {
    const choice = hasChanges ? await showDiscardDialog() : 'discard';
    if (!choice) return;
    if (choice === 'discard') await draft.discardDraft();
    navigation.dispatch(action);
  });

  usePreventRemove(isFirstScreen, ({ data: { action } }) => {
    const isAlreadySaved = draft.getState().draft === null;
    if (isAlreadySaved) navigation.dispatch(action);
    else void confirmExit(action);
  });
}
