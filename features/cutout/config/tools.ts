import type { IconName } from '@/components/Icon';
import type { BrushStroke } from '@/imaging/segmentation';

export type ToolId = 'select' | BrushStroke['mode'];

export const TOOLS: { id: ToolId; icon: IconName }[] = [
  { id: 'select', icon: 'crosshair' },
  { id: 'keep', icon: 'plus-circle' },
  { id: 'erase', icon: 'minus-circle' },
];

/** Brush diameters in screen points, whatever the zoom. */
export const BRUSH_SIZE = { min: 5, max: 80, initial: 36 } as const;

export interface Brush {
  mode: BrushStroke['mode'];
  size: number;
  isSnapped: boolean;
}

export const HOLD_DURATION_MS = 500;
