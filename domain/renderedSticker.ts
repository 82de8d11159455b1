import type { Size } from './geometry';

export const THUMBNAIL_SIDE = 256;

/** Encoded PNG files of one sticker. The size is that of `pngBytes`. */
export interface RenderedSticker extends Size {
  pngBytes: Uint8Array;
  thumbnailBytes: Uint8Array;
}
