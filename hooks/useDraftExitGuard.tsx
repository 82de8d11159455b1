import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { DraftExitChoices, type DraftExitChoice } from '@/components/DraftExitChoices';
import { useOverlays } from '@/context/overlays/OverlayProvider';
import { useStores } from '@/context/stores';
import { useAction } from './useAction';

interface DraftExitGuardOptions {
  /** True on the draft's first screen: Cutout for a new sticker, Editor for a saved one. */
  isFirstScreen: boolean;
  hasChanges: boolean;
}

/** Discards the draft when its first screen is left. If it has changes, the user may keep it. */
export function useDraftExitGuard({ isFirstScreen, hasChanges }: DraftExitGuardOptions): void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showDialog } = useOverlays();
  const { draft } = useStores();

  const [confirmExit] = useAction(async (action: NavigationAction) => {
    const choice = hasChanges
      ? await showDialog<DraftExitChoice>({ title: t('common.discardDraft.title') }, (close) => (
          <DraftExitChoices onAnswer={close} />
        ))
      : 'discard';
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
