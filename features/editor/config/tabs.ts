import type { ComponentType } from 'react';
import type { IconName } from '@/components/Icon';
import { FilterPanel, FramePanel, MaterialPanel } from '../components/ChoicePanels';
import { OutlinePanel } from '../components/OutlinePanel';
import type { PanelProps } from '../components/PanelProps';
import { ShadowPanel } from '../components/ShadowPanel';
import { TextPanel } from '../components/TextPanel';

export const EDITOR_TABS = [
  { id: 'filters', icon: 'aperture', tier: 'free', Panel: FilterPanel },
  { id: 'outline', icon: 'hexagon', tier: 'pro', Panel: OutlinePanel },
  { id: 'shadow', icon: 'copy', tier: 'pro', Panel: ShadowPanel },
  { id: 'text', icon: 'type', tier: 'pro', Panel: TextPanel },
  { id: 'frame', icon: 'image', tier: 'pro', Panel: FramePanel },
  { id: 'material', icon: 'star', tier: 'pro', Panel: MaterialPanel },
] as const satisfies {
  id: string;
  icon: IconName;
  tier: 'free' | 'pro';
  Panel: ComponentType<PanelProps>;
}[];

export type EditorTab = (typeof EDITOR_TABS)[number];
