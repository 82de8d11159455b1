import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useOverlays } from '@/context/overlays/OverlayProvider';
import { useServices } from '@/context/services';
import { useStores } from '@/context/stores';
import type { Draft } from '@/domain/draft';
import { MAX_MEGAPIXELS } from '@/services/photos/importPhoto';
import { PhotoImportError } from '@/services/photos/PhotoImportError';
import { DraftOffer, type DraftChoice } from '../components/DraftOffer';
import { ProgressContent } from '../components/ProgressContent';
import { isDraftObsolete } from '../utils/isDraftObsolete';

/** Lists the screens from the draft's first one to its current step. */
function listDraftScreens({ stickerId, step }: Draft): ('Cutout' | 'Editor')[] {
  if (stickerId) return step === 'editor' ? ['Editor'] : ['Editor', 'Cutout'];
  return step === 'cutout' ? ['Cutout'] : ['Cutout', 'Editor'];
}

/** The steps that every way of starting a draft shares. */
export function useDraftLauncher() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { confirmAction, showDialog } = useOverlays();
  const { documentFiles } = useServices();
  const stores = useStores();

  function openDraft(draft: Draft): void {
    for (const name of listDraftScreens(draft)) navigation.dispatch(StackActions.push(name));
  }

  function continueDraft(draft: Draft): void {
    if (draft.stickerId) navigation.navigate('StickerDetail', { stickerId: draft.stickerId });
    openDraft(draft);
  }

  /** Offers to continue or discard the stored draft. Resolves to true if none is left. */
  async function resolveStoredDraft(): Promise<boolean> {
    const { draft } = stores.draft.getState();
    if (!draft) return true;
    const choice = (await isDraftObsolete(draft, stores.library.getState().library, documentFiles))
      ? 'discard'
      : await showDialog<DraftChoice>({ title: t('photoSource.draft.title') }, (close) => (
          <DraftOffer draft={draft} onChoose={close} />
        ));
    if (choice === 'continue') continueDraft(draft);
    if (choice === 'discard') await stores.draft.discardDraft();
    return choice === 'discard';
  }

  async function runWithProgress<Result>(task: () => Promise<Result>): Promise<Result> {
    let closeDialog = () => {};
    void showDialog({ closesOnBackdrop: false }, (close) => {
      closeDialog = close;
      return <ProgressContent message={t('photoSource.importing')} />;
    });
    return task().finally(closeDialog);
  }

  /** Stores and opens the result of `createDraft`, or says why the photo cannot be used. */
  async function launchDraft(createDraft: () => Promise<Draft>): Promise<void> {
    try {
      await runWithProgress(async () => {
        const draft = await createDraft();
        await stores.draft.startDraft(draft);
        openDraft(draft);
      });
    } catch (error) {
      if (!(error instanceof PhotoImportError)) throw error;
      await confirmAction({
        title: t('photoSource.failure.title'),
        message: t(`photoSource.failure.${error.reason}`, { megapixels: MAX_MEGAPIXELS }),
        confirmLabel: t('common.ok'),
        cancelLabel: null,
      });
    }
  }

  return { resolveStoredDraft, runWithProgress, launchDraft };
}
