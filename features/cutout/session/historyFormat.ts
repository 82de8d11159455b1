import { z } from 'zod';
import type { History } from '@/domain/history';
import { parseJson } from '@/services/keyValue/KeyValueStorage';
import { layerSchema, type Layer, type LayerList } from './layers';

export interface CutoutHistory extends History<LayerList> {
  /** The layers of the mask that the draft holds: the starting ones until "Next" is pressed. */
  applied: LayerList;
}

const indexListSchema = z.array(z.int().nonnegative());

/** Each layer is stored once, and the states list indexes into `layers`. */
const storedHistorySchema = z
  .object({
    layers: z.array(layerSchema),
    past: z.array(indexListSchema),
    present: indexListSchema,
    future: z.array(indexListSchema),
    applied: indexListSchema,
  })
  .refine(({ layers, past, present, future, applied }) =>
    [...past, present, ...future, applied].flat().every((index) => index < layers.length),
  );

export function listHistoryLayers({ past, present, future, applied }: CutoutHistory): Layer[] {
  return [...new Set([...past, present, ...future, applied].flat())];
}

export function encodeHistory(history: CutoutHistory): Uint8Array {
  const layers = listHistoryLayers(history);
  const listIndexes = (state: LayerList) => state.map((layer) => layers.indexOf(layer));
  const storedHistory: z.infer<typeof storedHistorySchema> = {
    layers,
    past: history.past.map(listIndexes),
    present: listIndexes(history.present),
    future: history.future.map(listIndexes),
    applied: listIndexes(history.applied),
  };
  return new TextEncoder().encode(JSON.stringify(storedHistory));
}

/** Returns null if `bytes` is not a valid history. */
export function decodeHistory(bytes: Uint8Array): CutoutHistory | null {
  const storedHistory = parseJson(new TextDecoder().decode(bytes), storedHistorySchema);
  if (!storedHistory) return null;
  const listLayers = (indexes: number[]) => indexes.map((index) => storedHistory.layers[index]);
  return {
    past: storedHistory.past.map(listLayers),
    present: listLayers(storedHistory.present),
    future: storedHistory.future.map(listLayers),
    applied: listLayers(storedHistory.applied),
  };
}
