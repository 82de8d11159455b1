import { ClipOp, PathVerb, Skia, type SkCanvas } from '@shopify/react-native-skia';
import type { Viewport } from '../viewport';

/** Returns a closed rectangle for each horizontal run of 1s, in the coordinates of `rect`. */
function traceRuns(flags: Uint8Array, { rect, width, height }: Viewport): number[][] {
  const getX = (column: number) => rect.x + (column * rect.width) / width;
  const getY = (row: number) => rect.y + (row * rect.height) / height;
  const commands: number[][] = [];
  for (let y = 0; y < height; y++) {
    const row = flags.subarray(y * width, (y + 1) * width);
    for (let start = row.indexOf(1); start >= 0;) {
      const nextGap = row.indexOf(0, start);
      const end = nextGap < 0 ? width : nextGap;
      commands.push(
        [PathVerb.Move, getX(start), getY(y)],
        [PathVerb.Line, getX(end), getY(y)],
        [PathVerb.Line, getX(end), getY(y + 1)],
        [PathVerb.Line, getX(start), getY(y + 1)],
        [PathVerb.Close],
      );
      start = row.indexOf(1, end);
    }
  }
  return commands;
}

/** Runs `draw` clipped, without anti-aliasing, to the pixels of `viewport` whose flag is 1. */
export function drawInPixels(
  canvas: SkCanvas,
  flags: Uint8Array,
  viewport: Viewport,
  draw: () => void,
): void {
  const commands = traceRuns(flags, viewport);
  if (commands.length === 0) return;
  const path = Skia.Path.MakeFromCmds(commands);
  if (!path) throw new Error(`Cannot build a clip path from ${commands.length} commands.`);
  canvas.save();
  canvas.clipPath(path, ClipOp.Intersect, false);
  draw();
  canvas.restore();
  path.dispose();
}
