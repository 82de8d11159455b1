import { selectCollections, selectMemberIds } from './collections';
import type { Library, Sticker, StickerStyle } from './records';
import { memoizeByIdentity, selectCameras } from './selectors';

const ACCENTS_AND_EMOJI_SELECTOR = /[\u0300-\u036F]|\uFE0F/g;

/**
 * Removes case and accents. Upper case is the common form because it maps the Turkish ı and i
 * to one letter, and İ decomposes into that letter and an accent.
 */
function foldText(text: string): string {
  return text
    .normalize('NFD')
    .replace(ACCENTS_AND_EMOJI_SELECTOR, '')
    .replace(/[‘’]/g, "'")
    .toUpperCase();
}

const foldStickerText = memoizeByIdentity((style: StickerStyle) => foldText(style.text ?? ''));

function createTermMatcher(library: Library, term: string): (sticker: Sticker) => boolean {
  const hasTerm = ({ name }: { name: string }) => foldText(name).includes(term);
  const cameras = selectCameras(library).filter(hasTerm);
  const collections = selectCollections(library).filter(hasTerm);
  const cameraIds = new Set(cameras.map(({ id }) => id));
  const memberIds = new Set(collections.flatMap(({ id }) => [...selectMemberIds(library, id)]));
  return ({ id, cameraId, style }) =>
    cameraIds.has(cameraId) ||
    memberIds.has(id) ||
    (style !== null && foldStickerText(style).includes(term));
}

/** Keeps the stickers whose text, camera name or collection names hold every word of `query`. */
export function searchStickers(
  library: Library,
  stickers: readonly Sticker[],
  query: string,
): readonly Sticker[] {
  const terms = foldText(query).split(/\s+/).filter(Boolean);
  return terms.reduce(
    (matches, term) => matches.filter(createTermMatcher(library, term)),
    stickers,
  );
}
