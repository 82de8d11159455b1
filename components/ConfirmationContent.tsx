import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { DialogActions } from './DialogActions';
import { Text } from './Text';

export interface Confirmation {
  message: string;
  confirmLabel: string;
  /** Defaults to "Cancel". Null leaves only the confirm button. */
  cancelLabel?: string | null;
  isDestructive?: boolean;
}

export function ConfirmationContent({
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  onAnswer,
}: Confirmation & { onAnswer(isConfirmed: boolean): void }) {
  const { t } = useTranslation();
  return (
    <>
      <Text color="textSecondary" align="center">
        {message}
      </Text>
      <DialogActions>
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'danger' : 'primary'}
          onPress={() => onAnswer(true)}
        />
        {cancelLabel !== null && (
          <Button
            label={cancelLabel ?? t('common.cancel')}
            variant="secondary"
            onPress={() => onAnswer(false)}
          />
        )}
      </DialogActions>
    </>
  );
}
