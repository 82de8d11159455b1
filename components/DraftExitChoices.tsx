import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { DialogActions } from './DialogActions';
import { Text } from './Text';

export type DraftExitChoice = 'discard' | 'finishLater';

/** `onAnswer` receives no choice if the user stays. */
export function DraftExitChoices({ onAnswer }: { onAnswer(choice?: DraftExitChoice): void }) {
  const { t } = useTranslation();
  return (
    <>
      <Text color="textSecondary" align="center">
        {t('common.discardDraft.message')}
      </Text>
      <DialogActions>
        <Button label={t('common.discard')} variant="danger" onPress={() => onAnswer('discard')} />
        <Button
          label={t('common.discardDraft.finishLater')}
          variant="secondary"
          onPress={() => onAnswer('finishLater')}
        />
        <Button
          label={t('common.discardDraft.keepEditing')}
          variant="secondary"
          onPress={() => onAnswer()}
        />
      </DialogActions>
    </>
  );
}
