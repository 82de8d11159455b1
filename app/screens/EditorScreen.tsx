import { StickerEditor } from '@/features/editor/StickerEditor';

export function EditorScreen() {
  return <StickerEditor />;
}
