import { ImageFormat } from '@shopify/react-native-skia';
import { limitSize } from '@/domain/geometry';
import { createId } from '@/domain/ids';
import { decodeImage, getImageSize, resizeImage } from '@/imaging/images';
import type { StorageServices } from '@/services/AppServices';
import type { PhotoService, PickedPhoto, PickResult } from '@/services/photos/PhotoService';

export interface FakePhotos extends PhotoService {
  /** What the picker answers. */
  pickResult: PickResult;
  pendingPhoto: PickedPhoto | null;
  /** The number of decoded photos that have not been released. */
  decodedCount: number;
  /** Writes a picker's temporary file. Without a size in `fields`, `bytes` must be an image. */
  createPickedPhoto(bytes: Uint8Array, fields?: Partial<PickedPhoto>): Promise<PickedPhoto>;
}

const IMAGE_FORMATS = { jpg: ImageFormat.JPEG, png: ImageFormat.PNG };

/** Decodes with Skia, which applies the EXIF orientation as a phone's decoder does. */
export function createFakePhotos({ cacheFiles }: StorageServices): FakePhotos {
  const pathsByUri = new Map<string, string>();
  const fake: FakePhotos = {
    pickResult: { status: 'cancelled' },
    pendingPhoto: null,
    decodedCount: 0,
    async createPickedPhoto(bytes, fields = {}) {
      const path = `picker/${createId()}.jpg`;
      await cacheFiles.writeBytes(path, bytes);
      const uri = cacheFiles.getUri(path);
      pathsByUri.set(uri, path);
      const size = 'width' in fields ? { width: 0, height: 0 } : getImageSize(decodeImage(bytes));
      return { ...size, uri, origin: 'library', takenAt: null, ...fields };
    },
    pickPhoto: jest.fn(async () => fake.pickResult),
    async getPendingPhoto() {
      const { pendingPhoto } = fake;
      fake.pendingPhoto = null;
      return pendingPhoto;
    },
    releasePhoto: ({ uri }) => cacheFiles.removeFile(pathsByUri.get(uri) ?? ''),
    async decodePhoto(uri, maxSide = Infinity) {
      const image = decodeImage(await cacheFiles.readUri(uri));
      fake.decodedCount++;
      return {
        ...limitSize(getImageSize(image), maxSide),
        async encodeImage(size, format) {
          const resizedImage = resizeImage(image, size);
          const bytes = resizedImage.encodeToBytes(IMAGE_FORMATS[format], 95);
          resizedImage.dispose();
          return bytes;
        },
        release() {
          image.dispose();
          fake.decodedCount--;
        },
      };
    },
    openSettings: jest.fn(async () => undefined),
  };
  return fake;
}
