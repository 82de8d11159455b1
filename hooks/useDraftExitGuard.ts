import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useStores } from '@/context/stores';
import { useAction } from './useAction';
import { useDiscardConfirmation } from './useDiscardConfirmation';

interface DraftExitGuardOptions {
  /** True on the draft's first screen: Cutout for a new sticker, Editor for a saved one. */
  isFirstScreen: boolean;
  hasChanges: boolean;
}

/** Discards the draft when its first screen is left, after a confirmation if it has changes. */
export function useDraftExitGuard({ isFirstScreen, hasChanges }: DraftExitGuardOptions): void {
  const navigation = useNavigation();
  const confirmDiscard = useDiscardConfirmation();
  const { draft } = useStores();

  const [confirmExit] = useAction(async (action: NavigationAction) => {
    if (hasChanges && !(await confirmDiscard())) return;
    await draft.discardDraft();
    navigation.dispatch(action);
  });

  usePreventRemove(isFirstScreen, ({ data: { action } }) => {
    const isAlreadySaved = draft.getState().draft === null;
    if (isAlreadySaved) navigation.dispatch(action);
    else void confirmExit(action);
  });
}
