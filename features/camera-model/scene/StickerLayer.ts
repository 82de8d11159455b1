import { Group, type Raycaster } from 'three';
import { avoidLens, listDrawnStickers, type PlacedSticker } from '@/domain/placement';
import type { Placement, Sticker } from '@/domain/records';
import { yieldToEventLoop } from '@/imaging/scheduling';
import type { FileStorage } from '@/services/files/FileStorage';
import { Decal } from './Decal';
import { loadDecalImage } from './decalImages';
import { RENDER_ORDER } from './layers';

const SHADOW_OPACITY = 0.36;
const UNSELECTED_OPACITY = 0.4;
/** Loading yields to the event loop after this many decals, so frames and touches continue. */
const BATCH_SIZE = 6;

interface Entry {
  sticker: PlacedSticker;
  stackIndex: number;
  /** Undefined until the thumbnail has loaded, and null if it cannot be read. */
  decal?: Decal | null;
}

/** Keeps one decal for each sticker that the body draws. */
export class StickerLayer {
  readonly group = new Group();
  private entries = new Map<string, Entry>();
  private selectedId?: string;
  private loading = Promise.resolve();

  constructor(
    private readonly files: FileStorage,
    private readonly onChange: () => void,
  ) {}

  /** `selectedId` dims every other sticker. */
  setStickers(stickers: readonly Sticker[], selectedId?: string): void {
    const previousEntries = this.entries;
    this.selectedId = selectedId;
    this.entries = new Map();
    listDrawnStickers(stickers).forEach((sticker, stackIndex) => {
      const previous = previousEntries.get(sticker.id);
      const entry: Entry = { sticker, stackIndex };
      this.entries.set(sticker.id, entry);
      if (!previous?.decal || previous.sticker.thumbPath !== sticker.thumbPath) return;
      previousEntries.delete(sticker.id);
      entry.decal = previous.decal;
      if (previous.sticker.placement !== sticker.placement)
        this.moveDecal(sticker.id, sticker.placement);
      this.resetDecal(sticker.id);
    });
    previousEntries.forEach(({ decal }) => decal?.dispose());
    const { entries } = this;
    this.loading = this.loading.then(() => this.loadDecals(entries));
    this.onChange();
  }

  /** Resolves when every thumbnail of the last `setStickers` has loaded or failed. */
  waitUntilLoaded(): Promise<void> {
    return this.loading;
  }

  getEntry(stickerId: string): Readonly<Entry> | undefined {
    return this.entries.get(stickerId);
  }

  /** Redraws one decal without a change of records, as during a drag. */
  moveDecal(stickerId: string, placement: Placement): void {
    this.entries.get(stickerId)?.decal?.setPose(avoidLens(placement));
    this.onChange();
  }

  /** Applies the resting order, opacity and lift. */
  resetDecal(stickerId: string): void {
    const entry = this.entries.get(stickerId);
    if (!entry?.decal) return;
    const isDimmed = this.selectedId !== undefined && this.selectedId !== stickerId;
    entry.decal.mesh.renderOrder = RENDER_ORDER.firstDecal + entry.stackIndex;
    entry.decal.setOpacity(isDimmed ? UNSELECTED_OPACITY : 1);
    entry.decal.setLift(0);
  }

  /** Prefers the topmost opaque pixel, then the nearest center, so thin stickers are easy to hit. */
  intersectStickers(raycaster: Raycaster): { stickerId: string; distance: number } | undefined {
    const hits = [...this.entries.values()].flatMap(({ sticker, decal, stackIndex }) => {
      const [hit] = decal ? raycaster.intersectObject(decal.mesh) : [];
      if (!decal || !hit?.uv) return [];
      const rank = decal.isOpaqueAt(hit.uv)
        ? stackIndex
        : -Math.hypot(hit.uv.x - 0.5, hit.uv.y - 0.5);
      return { stickerId: sticker.id, distance: hit.distance, rank };
    });
    return hits.sort((a, b) => b.rank - a.rank)[0];
  }

  dispose(): void {
    this.entries.forEach(({ decal }) => decal?.dispose());
    this.entries = new Map();
  }

  /** Loads from the top of the stack down, until a later call replaces `entries`. */
  private async loadDecals(entries: Map<string, Entry>): Promise<void> {
    const pendingEntries = [...entries.values()].filter(({ decal }) => !decal).reverse();
    while (pendingEntries.length > 0 && entries === this.entries) {
      await Promise.all(pendingEntries.splice(0, BATCH_SIZE).map((entry) => this.loadDecal(entry)));
      await yieldToEventLoop();
    }
  }

  private async loadDecal(entry: Entry): Promise<void> {
    const { id, thumbPath, placement } = entry.sticker;
    // The sticker strip reports a missing thumbnail; the body leaves its slot empty.
    const image = await loadDecalImage(this.files, thumbPath).catch(() => null);
    if (this.entries.get(id) !== entry) return;
    entry.decal = image && new Decal(image, SHADOW_OPACITY);
    if (entry.decal) this.group.add(entry.decal.mesh);
    this.resetDecal(id);
    this.moveDecal(id, placement);
  }
}
