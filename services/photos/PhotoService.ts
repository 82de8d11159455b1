import type { Size } from '@/domain/geometry';
import type { PhotoOrigin } from '@/domain/records';

export const JPEG_QUALITY = 0.95;

export type PhotoFormat = 'jpg' | 'png';

/** The size is upright and comes from the file's header. It is not positive if that is invalid. */
export interface PickedPhoto extends Size {
  /** A temporary file, until `releasePhoto`. */
  uri: string;
  origin: PhotoOrigin;
  takenAt: number | null;
}

export type PickResult =
  | { status: 'picked'; photo: PickedPhoto }
  | { status: 'cancelled' | 'cameraDenied' | 'cameraUnavailable' };

/** Upright pixels in the memory of the platform's decoder. */
export interface DecodedPhoto extends Size {
  /** Resamples to `size`. The bytes have none of the file's metadata. */
  encodeImage(size: Size, format: PhotoFormat): Promise<Uint8Array>;
  release(): void;
}

export interface PhotoService {
  /** The system's library picker needs no permission, so it also works with limited access. */
  pickPhoto(origin: PhotoOrigin): Promise<PickResult>;
  /** Returns, once, the photo that was picked after Android had destroyed the app's activity. */
  getPendingPhoto(): Promise<PickedPhoto | null>;
  releasePhoto(photo: PickedPhoto): Promise<void>;
  /** A `maxSide` downsamples while decoding, without ever holding the full-size pixels. */
  decodePhoto(uri: string, maxSide?: number): Promise<DecodedPhoto>;
  /** Opens the app's page in the system settings, where permissions are granted. */
  openSettings(): Promise<void>;
}
