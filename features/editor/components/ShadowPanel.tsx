import { useTranslation } from 'react-i18next';
import { LabeledSlider } from '@/components/LabeledSlider';
import { MAX_SHADOW_OFFSET } from '@/domain/style';
import type { PanelProps } from './PanelProps';

/** Applied with an offset while the opacity is 0, so that the change is visible. */
const SUGGESTED_OPACITY = 0.4;

export function ShadowPanel({ style, changeStyle, closeGroup }: PanelProps) {
  const { t } = useTranslation();
  const percent = Math.round(style.shadowOpacity * 100);

  function changeOffset(axis: 'x' | 'y', offset: number): void {
    const shadowOffset = { ...style.shadowOffset, [axis]: offset };
    const shadowOpacity = style.shadowOpacity || SUGGESTED_OPACITY;
    changeStyle({ shadowOffset, shadowOpacity }, `shadowOffset.${axis}`);
  }

  return (
    <>
      <LabeledSlider
        label={t('editor.shadow.opacity')}
        value={percent}
        valueText={t('editor.shadow.percent', { percent })}
        min={0}
        max={100}
        step={5}
        onChange={(value) => changeStyle({ shadowOpacity: value / 100 }, 'shadowOpacity')}
        onSlideEnd={closeGroup}
      />
      {(['x', 'y'] as const).map((axis) => (
        <LabeledSlider
          key={axis}
          label={t(`editor.shadow.${axis}`)}
          value={style.shadowOffset[axis]}
          min={-MAX_SHADOW_OFFSET}
          max={MAX_SHADOW_OFFSET}
          onChange={(offset) => changeOffset(axis, offset)}
          onSlideEnd={closeGroup}
        />
      ))}
    </>
  );
}
