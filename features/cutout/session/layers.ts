import { z } from 'zod';
import type { BrushStroke } from '@/imaging/segmentation';

const pointSchema = z.object({ x: z.number(), y: z.number() });
const rectSchema = pointSchema.extend({ width: z.number(), height: z.number() });

const subjectLayerSchema = z.object({
  kind: z.literal('subject'),
  id: z.string(),
  bounds: rectSchema,
  /** A mask of the photo's size. */
  imagePath: z.string(),
});

const strokeLayerSchema = z.object({
  kind: z.literal('stroke'),
  id: z.string(),
  bounds: rectSchema,
  stroke: z.object({
    mode: z.enum(['keep', 'erase']),
    points: z.array(pointSchema).min(1),
    radius: z.number(),
  }),
  /**
   * The coverage within `bounds` that snapping added or removed, which spares undo and redo from
   * segmenting again. Null for a stroke that is painted exactly.
   */
  imagePath: z.string().nullable(),
});

export const layerSchema = z.discriminatedUnion('kind', [subjectLayerSchema, strokeLayerSchema]);

export type SubjectLayer = z.infer<typeof subjectLayerSchema>;
export type StrokeLayer = z.infer<typeof strokeLayerSchema>;

/** One operation on the mask. `bounds` contains every pixel that it changes. */
export type Layer = SubjectLayer | StrokeLayer;

/** A mask is its layers, drawn in order. */
export type LayerList = readonly Layer[];

export function listSubjects(layers: LayerList): SubjectLayer[] {
  return layers.filter((layer) => layer.kind === 'subject');
}

export function listStrokes(layers: LayerList): BrushStroke[] {
  return layers.flatMap((layer) => (layer.kind === 'stroke' ? [layer.stroke] : []));
}

/** Returns the layers that are in only one of the two lists. */
export function listChangedLayers(first: LayerList, second: LayerList): Layer[] {
  const [firstSet, secondSet] = [new Set(first), new Set(second)];
  return [...first, ...second].filter((layer) => firstSet.has(layer) !== secondSet.has(layer));
}
