import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { checkName, countCharacters } from '@/domain/text';
import { describeError } from '@/i18n/errors';
import { Button } from './Button';
import { DialogActions } from './DialogActions';
import { TextField } from './TextField';

export interface NameRequest {
  initialName?: string;
  placeholder?: string;
  maxLength: number;
  submitLabel: string;
  onSubmit(name: string): Promise<unknown>;
}

export function NameForm({
  initialName = '',
  placeholder,
  maxLength,
  submitLabel,
  onSubmit,
  onClose,
}: NameRequest & { onClose(isSubmitted: boolean): void }) {
  const { t } = useTranslation();
  const [name, setName] = useState(initialName);
  const [submitError, setSubmitError] = useState<string>();
  const isSubmitting = useRef(false);
  const nameError = checkName(name, maxLength);
  const nameErrorText = nameError ? t(`common.nameError.${nameError}`, { maxLength }) : undefined;

  async function submitName() {
    if (nameError) return setSubmitError(nameErrorText);
    if (isSubmitting.current) return;
    isSubmitting.current = true;
    try {
      await onSubmit(name.trim());
      onClose(true);
    } catch (error) {
      isSubmitting.current = false;
      setSubmitError(describeError(error));
    }
  }

  function changeName(text: string) {
    setName(text);
    setSubmitError(undefined);
  }

  return (
    <>
      <TextField
        label={t('common.name')}
        note={`${countCharacters(name.trim())}/${maxLength}`}
        error={nameError === 'tooLong' ? nameErrorText : submitError}
        value={name}
        placeholder={placeholder}
        autoFocus
        selectTextOnFocus
        returnKeyType="done"
        submitBehavior="submit"
        onChangeText={changeName}
        onSubmitEditing={submitName}
      />
      <DialogActions>
        <Button label={submitLabel} onPress={submitName} />
        <Button label={t('common.cancel')} variant="secondary" onPress={() => onClose(false)} />
      </DialogActions>
    </>
  );
}
