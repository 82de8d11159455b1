import { useLibrary } from '@/context/stores';
import type { Sticker } from '@/domain/records';
import { findLiveRecord } from '@/domain/selectors';
import { useExitWhen } from '@/hooks/useExitWhen';
import { useLastDefined } from '@/hooks/useLastDefined';

/** Returns the screen's sticker, and leaves the screen once that is deleted. */
export function useSticker(stickerId: string): Sticker | null {
  const sticker = useLibrary((library) => findLiveRecord(library.stickers, stickerId));
  useExitWhen(!sticker);
  return useLastDefined(sticker);
}
