import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { DialogActions } from '@/components/DialogActions';
import { Text } from '@/components/Text';
import { useOverlays } from '@/context/overlays/OverlayProvider';

type DiscardChoice = 'discard' | 'finishLater';

/** Returns a function that asks what to do with unsaved work. Undefined means keep editing. */
export function useDiscardDialog({ canFinishLater = false } = {}): () => Promise<
  DiscardChoice | undefined
> {
  const { t } = useTranslation();
  const { showDialog } = useOverlays();
  return () =>
    showDialog<DiscardChoice>({ title: t('common.discardDraft.title') }, (close) => (
      <>
        <Text color="textSecondary" align="center">
          {t('common.discardDraft.message')}
        </Text>
        <DialogActions>
          <Button label={t('common.discard')} variant="danger" onPress={() => close('discard')} />
          {canFinishLater && (
            <Button
              label={t('common.discardDraft.finishLater')}
              variant="secondary"
              onPress={() => close('finishLater')}
            />
          )}
          <Button
            label={t('common.discardDraft.keepEditing')}
            variant="secondary"
            onPress={() => close()}
          />
        </DialogActions>
      </>
    ));
}
