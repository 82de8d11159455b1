import { Screen } from '@/components/Screen';
import { useLibrary } from '@/context/stores';
import { useExitWhen } from '@/hooks/useExitWhen';
import { useScreenRecord } from '@/hooks/useScreenRecord';
import { PlacementWorkspace } from './components/PlacementWorkspace';

/** "Place on camera". Nothing is saved before "Done". */
export function StickerPlacement({ stickerId }: { stickerId: string }) {
  const sticker = useScreenRecord((library) => library.stickers, stickerId);
  const camera = useLibrary((library) => library.cameras.get(sticker?.cameraId ?? ''));
  useExitWhen(sticker !== null && !camera);
  return sticker && camera ? <PlacementWorkspace sticker={sticker} camera={camera} /> : <Screen />;
}
