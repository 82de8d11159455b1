import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { DialogActions } from '@/components/DialogActions';
import type { IconName } from '@/components/Icon';
import { OptionList } from '@/components/OptionList';
import type { Size } from '@/domain/geometry';
import { EXPORT_SIZE_IDS, type ExportSizeId } from '../config/exportSizes';

export interface ExportRequest {
  sizeId: ExportSizeId;
  destination: 'photos' | 'files';
}

const SIZE_ICONS: Record<ExportSizeId, IconName> = {
  full: 'maximize',
  messenger: 'send',
  discord: 'message-circle',
};

interface ExportFormProps {
  fullSize: Size;
  onSubmit(request: ExportRequest): void;
}

export function ExportForm({ fullSize: { width, height }, onSubmit }: ExportFormProps) {
  const { t } = useTranslation();
  const [sizeId, setSizeId] = useState<ExportSizeId>('full');
  const options = EXPORT_SIZE_IDS.map((id) => ({
    id,
    icon: SIZE_ICONS[id],
    label: t(`detail.export.size.${id}.label`),
    description: t(`detail.export.size.${id}.description`, { width, height }),
    isSelected: id === sizeId,
  }));
  return (
    <>
      <View role="radiogroup" aria-label={t('detail.export.sizeLabel')}>
        <OptionList<ExportSizeId> options={options} onSelect={setSizeId} />
      </View>
      <DialogActions>
        <Button
          label={t('detail.export.toPhotos')}
          icon="image"
          onPress={() => onSubmit({ sizeId, destination: 'photos' })}
        />
        <Button
          label={t('detail.export.toFiles')}
          icon="folder"
          variant="secondary"
          onPress={() => onSubmit({ sizeId, destination: 'files' })}
        />
      </DialogActions>
    </>
  );
}
