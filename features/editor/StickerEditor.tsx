import { useDraft } from '@/context/stores';
import { useLastDefined } from '@/hooks/useLastDefined';
import { DraftEditor } from './components/DraftEditor';

export function StickerEditor() {
  const draft = useLastDefined(useDraft());
  return draft && <DraftEditor key={draft.id} draft={draft} />;
}
