import { File } from 'expo-file-system';
import { Image, type ImageRef as LoadedImage } from 'expo-image';
import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';
import type { Size } from '@/domain/geometry';
import { JPEG_QUALITY, type DecodedPhoto, type PhotoFormat } from './PhotoService';

const SAVE_FORMATS = { jpg: SaveFormat.JPEG, png: SaveFormat.PNG };

/** The manipulator applies the EXIF orientation. The caller releases the result. */
async function renderImage(source: string | LoadedImage | ImageRef, size?: Size) {
  const context = ImageManipulator.manipulate(source);
  try {
    if (size) context.resize(size);
    return await context.renderAsync();
  } finally {
    context.release();
  }
}

/** Only expo-image downsamples while decoding. The manipulator always decodes at full size. */
async function renderDownsampledImage(uri: string, maxSide: number): Promise<ImageRef> {
  const loadedImage = await Image.loadAsync(uri, { maxWidth: maxSide, maxHeight: maxSide });
  try {
    return await renderImage(loadedImage);
  } finally {
    loadedImage.release();
    // `loadAsync` always keeps a copy in the disk cache, which nothing else in the app needs.
    await Image.clearDiskCache();
  }
}

async function encodeImage(source: ImageRef, size: Size, format: PhotoFormat) {
  const image = await renderImage(source, size);
  const { uri } = await image
    .saveAsync({ format: SAVE_FORMATS[format], compress: JPEG_QUALITY })
    .finally(() => image.release());
  const file = new File(uri);
  return file.bytes().finally(() => file.delete());
}

export async function decodeDevicePhoto(uri: string, maxSide?: number): Promise<DecodedPhoto> {
  const image = await (maxSide ? renderDownsampledImage(uri, maxSide) : renderImage(uri));
  return {
    width: image.width,
    height: image.height,
    encodeImage: (size, format) => encodeImage(image, size, format),
    release: () => image.release(),
  };
}
