import type { Draft } from '@/domain/draft';
import type { Library, Sticker } from '@/domain/records';
import { findLiveRecord } from '@/domain/selectors';
import { areStylesEqual, DEFAULT_STYLE, normalizeStyle } from '@/domain/style';
import type { FileStorage } from '@/services/files/FileStorage';

async function matchesSticker(draft: Draft, sticker: Sticker, files: FileStorage) {
  // At the cutout step, the draft's strokes are not in its mask yet.
  if (draft.step === 'cutout' || !draft.maskPath) return false;
  const draftStyle = normalizeStyle(draft.style) ?? DEFAULT_STYLE;
  if (!areStylesEqual(draftStyle, sticker.style ?? DEFAULT_STYLE)) return false;
  if (!(await files.hasFile(sticker.maskPath))) return false;
  const draftMask = await files.readBytes(draft.maskPath);
  const savedMask = await files.readBytes(sticker.maskPath);
  return (
    draftMask.length === savedMask.length &&
    draftMask.every((byte, index) => byte === savedMask[index])
  );
}

/** True if nothing can be continued: the draft is saved, its sticker deleted, or a file lost. */
export async function isDraftObsolete(
  draft: Draft,
  library: Library,
  files: FileStorage,
): Promise<boolean> {
  for (const path of [draft.sourcePath, draft.workingPath, draft.maskPath]) {
    if (path && !(await files.hasFile(path))) return true;
  }
  if (!draft.stickerId) return library.stickers.has(draft.id);
  const sticker = findLiveRecord(library.stickers, draft.stickerId);
  return !sticker || matchesSticker(draft, sticker, files);
}
