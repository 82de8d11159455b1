import type { Draft } from '@/domain/draft';
import { createHistory } from '@/domain/history';
import { findAlphaBounds } from '@/imaging/alpha';
import { decodeImage } from '@/imaging/images';
import { createCutoutSession, type CutoutSession, type SessionServices } from './cutoutSession';
import type { CutoutHistory } from './historyFormat';
import { createHistoryStorage, type HistoryStorage } from './historyStorage';
import type { LayerList } from './layers';

/** The layer ID of `Draft.initialMaskPath`. */
export const INITIAL_SUBJECT_ID = 'initial';

type CutoutSource = Pick<Draft, 'id' | 'workingPath' | 'initialMaskPath'>;

async function createInitialHistory(
  draft: CutoutSource,
  storage: HistoryStorage,
): Promise<CutoutHistory> {
  const imagePath = draft.initialMaskPath;
  const bounds = imagePath && findAlphaBounds(await storage.loadImage(imagePath));
  const layers: LayerList =
    imagePath && bounds ? [{ kind: 'subject', id: INITIAL_SUBJECT_ID, bounds, imagePath }] : [];
  return { ...createHistory(layers), applied: layers };
}

/** Continues the draft's stored history, or starts one. The caller disposes the session. */
export async function openCutoutSession(
  services: SessionServices,
  draft: CutoutSource,
): Promise<CutoutSession> {
  const storage = createHistoryStorage(services.documentFiles, draft.id);
  try {
    const history = (await storage.readHistory()) ?? (await createInitialHistory(draft, storage));
    const photo = decodeImage(await services.documentFiles.readBytes(draft.workingPath));
    const photoUri = services.documentFiles.getUri(draft.workingPath);
    return createCutoutSession({ services, storage, photo, photoUri, history });
  } catch (error) {
    storage.dispose();
    throw error;
  }
}
