import { Group, Path } from '@shopify/react-native-skia';
import { useDerivedValue, type SharedValue } from 'react-native-reanimated';
import type { BrushStroke } from '@/imaging/segmentation';
import type { Brush } from '../config/tools';
import type { LiveStroke } from '../hooks/useBrushGesture';
import type { PendingStroke } from '../session/cutoutSession';
import { formatStrokePath } from '../utils/strokePath';
import type { Viewport } from '../utils/viewport';

const BLEND_MODES: Record<BrushStroke['mode'], 'srcOver' | 'dstOut'> = {
  keep: 'srcOver',
  erase: 'dstOut',
};

interface StrokePathsProps {
  pendingStrokes: readonly PendingStroke[];
  brush: Brush | null;
  liveStroke: LiveStroke;
  viewport: SharedValue<Viewport>;
}

/** Adds the strokes that are not in the mask yet to the coverage of the current layer. */
export function StrokePaths({ pendingStrokes, brush, liveStroke, viewport }: StrokePathsProps) {
  const brushSize = brush?.size ?? 0;
  const livePath = useDerivedValue(() => formatStrokePath(liveStroke.points.get()));
  const liveWidth = useDerivedValue(() => brushSize / viewport.get().scale);

  return (
    <Group style="stroke" strokeCap="round" strokeJoin="round">
      {pendingStrokes.map(({ id, mode, points, radius }) => (
        <Path
          key={id}
          path={formatStrokePath(points)}
          strokeWidth={2 * radius}
          blendMode={BLEND_MODES[mode]}
        />
      ))}
      {brush && (
        <Path path={livePath} strokeWidth={liveWidth} blendMode={BLEND_MODES[brush.mode]} />
      )}
    </Group>
  );
}
