import type { SkImage } from '@shopify/react-native-skia';
import { createStore } from 'zustand/vanilla';
import type { Point, Rect } from '@/domain/geometry';
import { createHistory, pushState, redoStep, undoStep, type History } from '@/domain/history';
import { createId } from '@/domain/ids';
import { encodePng, getImageSize } from '@/imaging/images';
import { createPortableSegmenter, type BrushStroke } from '@/imaging/segmentation';
import type { AppServices } from '@/services/AppServices';
import { createTaskQueue } from '@/stores/taskQueue';
import { getPointBounds, getRectBounds } from '../utils/rects';
import type { CutoutHistory } from './historyFormat';
import type { HistoryStorage } from './historyStorage';
import {
  listStrokes,
  listSubjects,
  type Layer,
  type LayerList,
  type StrokeLayer,
  type SubjectLayer,
} from './layers';
import { createMaskComposer } from './maskComposer';
import { encodeMaskDifference } from './maskDifference';
import { renderThumbnailUri } from './subjectThumbnail';

const ANTI_ALIASING_MARGIN = 1;
/** A segmenter's bounds can leave out the faintest pixels of a soft edge. */
const SOFT_EDGE_MARGIN = 16;

export interface PendingStroke extends BrushStroke {
  id: string;
  isSnapped: boolean;
}

export interface CutoutState {
  history: CutoutHistory;
  /** The mask of `history.present`. */
  mask: SkImage;
  /** Approximate. Null if the mask is empty. */
  maskBounds: Rect | null;
  /** Finished strokes that are not in `mask` yet. */
  pendingStrokes: readonly PendingStroke[];
}

export type SessionServices = Pick<AppServices, 'segmentation' | 'documentFiles' | 'cacheFiles'>;

interface SessionOptions {
  services: SessionServices;
  storage: HistoryStorage;
  photo: SkImage;
  photoUri: string;
  history: CutoutHistory;
}

/**
 * Edits one photo's mask, and takes ownership of `photo` and `storage`. Edits run in call order.
 * An edit that rejects because it could not be stored stays in the state.
 */
export function createCutoutSession({
  services,
  storage,
  photo,
  photoUri,
  history,
}: SessionOptions) {
  const photoSize = getImageSize(photo);
  const segmenter = createPortableSegmenter(photo);
  const composer = createMaskComposer(photoSize, storage.getImage);
  const enqueueTask = createTaskQueue();
  /** Oldest first. A canvas draws a mask for some time after the state has replaced it. */
  const undisposedMasks: SkImage[] = [];
  let isClosed = false;

  const store = createStore<CutoutState>(() => ({
    ...renderMask(history.present),
    history,
    pendingStrokes: [],
  }));

  function renderMask(layers: LayerList) {
    const mask = composer.composeMask(layers);
    undisposedMasks.push(mask);
    return { mask, maskBounds: composer.estimateBounds() };
  }

  function enqueueEdit(edit: (state: CutoutState) => Promise<void>): Promise<void> {
    return enqueueTask(async () => (isClosed ? undefined : edit(store.getState())));
  }

  function listOtherPendingStrokes(strokeId: string | undefined) {
    return store.getState().pendingStrokes.filter(({ id }) => id !== strokeId);
  }

  async function commitHistory(steps: History<LayerList>): Promise<void> {
    // The draft's directory may have been removed while the edit was waiting.
    if (isClosed) return;
    const nextHistory = { ...store.getState().history, ...steps };
    store.setState({
      ...renderMask(steps.present),
      history: nextHistory,
      pendingStrokes: listOtherPendingStrokes(steps.present.at(-1)?.id),
    });
    await storage.writeHistory(nextHistory);
  }

  function appendLayer(layer: Layer): Promise<void> {
    const { history: current } = store.getState();
    return commitHistory(pushState(current, [...current.present, layer]));
  }

  async function createSnappedLayer(id: string, stroke: BrushStroke): Promise<StrokeLayer> {
    const { mask, history: current } = store.getState();
    const snappedMask = await segmenter.snapStroke(mask, stroke, listStrokes(current.present));
    const difference = encodeMaskDifference(composer.pixels, snappedMask, stroke);
    snappedMask.dispose();
    const imagePath = storage.createImagePath();
    storage.addImage(imagePath, difference.pngBytes);
    return { kind: 'stroke', id, stroke, bounds: difference.bounds, imagePath };
  }

  function createExactLayer(id: string, stroke: BrushStroke): StrokeLayer {
    const bounds = getPointBounds(stroke.points, stroke.radius + ANTI_ALIASING_MARGIN);
    return { kind: 'stroke', id, stroke, bounds, imagePath: null };
  }

  return {
    store,
    photo,
    photoSize,

    /** Adds the subject at `point`, unless the mask already covers that point. */
    async selectSubject(point: Point): Promise<'selected' | 'noSubject' | 'closed'> {
      if (composer.isPointCovered(point)) return 'selected';
      const subject = await services.segmentation.segmentSubject(photoUri, point);
      if (isClosed) return 'closed';
      if (!subject) return 'noSubject';
      const pngBytes = await services.cacheFiles.readUri(subject.maskUri);
      await enqueueEdit(() => {
        const imagePath = storage.createImagePath();
        storage.addImage(imagePath, pngBytes);
        const bounds = getRectBounds([subject.bounds], SOFT_EDGE_MARGIN);
        return appendLayer({ kind: 'subject', id: createId(), bounds, imagePath });
      });
      return 'selected';
    },

    removeSubject: (subjectId: string): Promise<void> =>
      enqueueEdit(async ({ history: current }) => {
        const layers = current.present.filter(({ id }) => id !== subjectId);
        if (layers.length < current.present.length) await commitHistory(pushState(current, layers));
      }),

    addStroke(stroke: BrushStroke, isSnapped: boolean): Promise<void> {
      const id = createId();
      const { pendingStrokes } = store.getState();
      store.setState({ pendingStrokes: [...pendingStrokes, { ...stroke, id, isSnapped }] });
      return enqueueEdit(async () => {
        const createLayer = isSnapped ? createSnappedLayer : createExactLayer;
        await appendLayer(await createLayer(id, stroke));
      }).finally(() => store.setState({ pendingStrokes: listOtherPendingStrokes(id) }));
    },

    removeStrokes: (): Promise<void> =>
      enqueueEdit(({ history: current }) =>
        commitHistory(pushState(current, listSubjects(current.present))),
      ),

    undoEdit: (): Promise<void> => enqueueEdit((state) => commitHistory(undoStep(state.history))),

    redoEdit: (): Promise<void> => enqueueEdit((state) => commitHistory(redoStep(state.history))),

    /** Returns to the layers of the last `applyMask`, without undo steps. */
    revertEdits: (): Promise<void> =>
      enqueueEdit((state) => commitHistory(createHistory(state.history.applied))),

    /** Writes the mask to a new file and passes its path to `onWritten`, unless it is empty. */
    applyMask: (onWritten: (maskPath: string) => Promise<void>): Promise<void> =>
      enqueueEdit(async ({ mask, maskBounds, history: current }) => {
        if (!maskBounds) return;
        const maskPath = storage.createImagePath();
        await services.documentFiles.writeBytes(maskPath, encodePng(mask));
        const appliedHistory = { ...current, applied: current.present };
        await storage.writeHistory(appliedHistory);
        store.setState({ history: appliedHistory });
        await onWritten(maskPath);
      }),

    renderThumbnailUri: ({ imagePath, bounds }: SubjectLayer): string =>
      renderThumbnailUri(photo, storage.getImage(imagePath), bounds),

    /** The canvas calls this once it draws `mask`, and therefore none of the older ones. */
    disposeOlderMasks(mask: SkImage): void {
      const olderMaskCount = Math.max(0, undisposedMasks.indexOf(mask));
      for (const olderMask of undisposedMasks.splice(0, olderMaskCount)) olderMask.dispose();
    },

    /** Skips waiting edits, and releases every image after the running one. */
    dispose(): Promise<void> {
      isClosed = true;
      return enqueueTask(async () => {
        segmenter.dispose();
        storage.dispose();
        for (const image of [photo, ...undisposedMasks.splice(0)]) image.dispose();
      });
    },
  };
}

export type CutoutSession = ReturnType<typeof createCutoutSession>;
