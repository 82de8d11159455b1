import { waitFor } from '@testing-library/react-native';
import type { Draft } from '@/domain/draft';
import { decodeImage } from '@/imaging/images';
import { importTestPhoto } from './cutoutFixtures';
import { layOutStage } from './cutoutGestures';
import { pressButton } from './pressButton';
import { loadTestApp, renderScreen } from './renderScreen';

/** Shows Cutout above the shelf with a draft of `photoBytes`. */
export async function openCutoutScreen(
  photoBytes?: Uint8Array,
  changeDraft = (draft: Draft): Draft => draft,
) {
  const { services, stores } = await loadTestApp();
  const draft = changeDraft(await importTestPhoto(services, photoBytes));
  await stores.draft.startDraft(draft);
  const { getRouteName } = await renderScreen(services, 'Cutout');
  await layOutStage();
  const getDraft = () => stores.draft.getState().draft;

  /** Presses "Next", and returns the mask that the Editor receives. */
  async function finishCutout() {
    await pressButton('Next');
    await waitFor(() => expect(getRouteName()).not.toBe('Cutout'));
    return decodeImage(await services.documentFiles.readBytes(getDraft()?.maskPath ?? ''));
  }

  return { services, draft, getDraft, getRouteName, finishCutout };
}
