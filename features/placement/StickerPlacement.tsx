import { Screen } from '@/components/Screen';
import { useLibrary } from '@/context/stores';
import { findLiveRecord } from '@/domain/selectors';
import { useExitWhen } from '@/hooks/useExitWhen';
import { useLastDefined } from '@/hooks/useLastDefined';
import { PlacementWorkspace } from './components/PlacementWorkspace';

/** "Place on camera". Nothing is saved before "Done". */
export function StickerPlacement({ stickerId }: { stickerId: string }) {
  const liveSticker = useLibrary((library) => findLiveRecord(library.stickers, stickerId));
  const sticker = useLastDefined(liveSticker);
  const camera = useLibrary((library) => library.cameras.get(sticker?.cameraId ?? ''));
  useExitWhen(!liveSticker || !camera);
  return sticker && camera ? <PlacementWorkspace sticker={sticker} camera={camera} /> : <Screen />;
}
