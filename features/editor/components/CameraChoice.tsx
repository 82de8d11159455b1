import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { OptionList, type Option } from '@/components/OptionList';
import { SPACING } from '@/constants';

interface CameraChoiceProps {
  options: Option<string>[];
  initialCameraId: string;
  onConfirm(cameraId: string): void;
}

export function CameraChoice({ options, initialCameraId, onConfirm }: CameraChoiceProps) {
  const { t } = useTranslation();
  const [cameraId, setCameraId] = useState(initialCameraId);
  return (
    <View style={styles.content}>
      <View role="radiogroup">
        <OptionList
          options={options.map((option) => ({ ...option, isSelected: option.id === cameraId }))}
          onSelect={setCameraId}
        />
      </View>
      <Button label={t('common.save')} onPress={() => onConfirm(cameraId)} />
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md },
});
