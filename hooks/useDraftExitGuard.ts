import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useOverlays } from '@/context/overlays/OverlayProvider';
import { useStores } from '@/context/stores';
import { useAction } from './useAction';

interface DraftExitGuardOptions {
  /** True on the draft's first screen: Cutout for a new sticker, Editor for a saved one. */
  isFirstScreen: boolean;
  hasChanges: boolean;
}

/** Discards the draft when its first screen is left, after a confirmation if it has changes. */
export function useDraftExitGuard({ isFirstScreen, hasChanges }: DraftExitGuardOptions): void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { confirmAction } = useOverlays();
  const { draft } = useStores();

  const [confirmExit] = useAction(async (action: NavigationAction) => {
    const canDiscard =
      !hasChanges ||
      (await confirmAction({
        title: t('common.discardDraft.title'),
        message: t('common.discardDraft.message'),
        confirmLabel: t('common.discard'),
        cancelLabel: t('common.discardDraft.keepEditing'),
        isDestructive: true,
      }));
    if (!canDiscard) return;
    await draft.discardDraft();
    navigation.dispatch(action);
  });

  usePreventRemove(isFirstScreen, ({ data: { action } }) => {
    const isAlreadySaved = draft.getState().draft === null;
    if (isAlreadySaved) navigation.dispatch(action);
    else void confirmExit(action);
  });
}
