import { useTranslation } from 'react-i18next';
import { resolveFilterId } from '@/domain/filterTiers';
import { FILTER_CHOICES, FRAME_CHOICES, MATERIAL_CHOICES } from '../config/choices';
import { ChoiceStrip } from './ChoiceStrip';
import type { PanelProps } from './PanelProps';

export function FilterPanel({ style, changeStyle, stylePreviews }: PanelProps) {
  const { t } = useTranslation();
  return (
    <ChoiceStrip
      label={t('editor.tab.filters')}
      choices={FILTER_CHOICES}
      selectedId={resolveFilterId(style.filterId)}
      stylePreviews={stylePreviews}
      getLabel={(id) => t(`editor.filter.${id}`)}
      onSelect={(filterId) => changeStyle({ filterId })}
    />
  );
}

export function FramePanel({ style, changeStyle, stylePreviews }: PanelProps) {
  const { t } = useTranslation();
  return (
    <ChoiceStrip
      label={t('editor.tab.frame')}
      choices={FRAME_CHOICES}
      selectedId={style.frame}
      stylePreviews={stylePreviews}
      getLabel={(id) => t(`editor.frame.${id}`)}
      onSelect={(frame) => changeStyle({ frame })}
    />
  );
}

export function MaterialPanel({ style, changeStyle, stylePreviews }: PanelProps) {
  const { t } = useTranslation();
  return (
    <ChoiceStrip
      label={t('editor.tab.material')}
      choices={MATERIAL_CHOICES}
      selectedId={style.material}
      stylePreviews={stylePreviews}
      getLabel={(id) => t(`editor.material.${id}`)}
      onSelect={(material) => changeStyle({ material })}
    />
  );
}
