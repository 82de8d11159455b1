import { File } from 'expo-file-system';
import { Image } from 'expo-image';
import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';
import { Platform } from 'react-native';
import type { Size } from '@/domain/geometry';
import { getColorSpaceModule, type NativeImage } from '@/modules/color-space';
import { JPEG_QUALITY, type DecodedPhoto, type PhotoFormat } from './PhotoService';

const SAVE_FORMATS = { jpg: SaveFormat.JPEG, png: SaveFormat.PNG };

/** The manipulator applies the EXIF orientation. The caller releases the result. */
async function renderImage(source: string | NativeImage, size?: Size) {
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

/**
 * Skia ignores color profiles on a phone, so a Display P3 photo would look dull. Android's decoder
 * has already converted it to sRGB; the libraries on iOS keep the profile.
 */
async function resizeImage(source: ImageRef, size: Size): Promise<ImageRef> {
  if (Platform.OS !== 'ios') return renderImage(source, size);
  const srgbImage = await getColorSpaceModule().renderSrgbImage(source, size.width, size.height);
  return renderImage(srgbImage).finally(() => srgbImage.release());
}

async function encodeImage(source: ImageRef, size: Size, format: PhotoFormat) {
  const image = await resizeImage(source, size);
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
