import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { useDraft } from '@/context/stores';
import type { Draft } from '@/domain/draft';
import { useDraftExitGuard } from '@/hooks/useDraftExitGuard';
import { useLastDefined } from '@/hooks/useLastDefined';
import { useSaveSticker } from './hooks/useSaveSticker';

export function StickerEditor() {
  const draft = useLastDefined(useDraft());
  return <Screen>{draft && <DraftEditor draft={draft} />}</Screen>;
}

function DraftEditor({ draft }: { draft: Draft }) {
  const { t } = useTranslation();
  const [saveSticker, isSaving] = useSaveSticker(draft);
  useDraftExitGuard({ isFirstScreen: draft.stickerId !== null, hasChanges: false });
  return (
    <ScreenHeader
      actions={
        <Button label={t('editor.save')} size="compact" isBusy={isSaving} onPress={saveSticker} />
      }
    />
  );
}
