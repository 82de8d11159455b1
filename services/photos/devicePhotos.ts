import { File } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';
import { Linking } from 'react-native';
import { z } from 'zod';
import { PHOTO_ORIGINS, type PhotoOrigin } from '@/domain/records';
import type { StorageServices } from '../AppServices';
import { createStoredValue } from '../keyValue/KeyValueStorage';
import { decodeDevicePhoto } from './deviceDecoder';
import { readTakenAt } from './exifDate';
import type { PhotoService, PickedPhoto, PickResult } from './PhotoService';

// At quality 1 the pickers copy the file; at any other they decode it at full size.
const PICKER_OPTIONS: ImagePicker.ImagePickerOptions = {
  mediaTypes: ['images'],
  quality: 1,
  exif: true,
};

function createPickedPhoto(asset: ImagePicker.ImagePickerAsset, origin: PhotoOrigin): PickedPhoto {
  const { uri, width, height, exif } = asset;
  const takenAt = readTakenAt(exif) ?? (origin === 'camera' ? Date.now() : null);
  return { uri, width, height, origin, takenAt };
}

function createPickResult({ assets }: ImagePicker.ImagePickerResult, origin: PhotoOrigin) {
  const result: PickResult = assets?.[0]
    ? { status: 'picked', photo: createPickedPhoto(assets[0], origin) }
    : { status: 'cancelled' };
  return result;
}

async function takePhoto(): Promise<PickResult> {
  const { granted } = await ImagePicker.requestCameraPermissionsAsync();
  if (!granted) return { status: 'cameraDenied' };
  try {
    return createPickResult(await ImagePicker.launchCameraAsync(PICKER_OPTIONS), 'camera');
  } catch (error) {
    const { code } = error as { code?: string };
    // Below Android 10, the picker also asks for the storage permission.
    if (code === 'ERR_USER_REJECTED_PERMISSIONS') return { status: 'cameraDenied' };
    if (code === 'ERR_MISSING_ACTIVITY_TO_HANDLE_INTENT') return { status: 'cameraUnavailable' };
    throw error;
  }
}

export function createDevicePhotos({ keyValueStorage }: StorageServices): PhotoService {
  // Android's pending result does not say which picker produced it.
  const lastOrigin = createStoredValue(keyValueStorage, 'pickerOrigin', z.enum(PHOTO_ORIGINS));

  return {
    async pickPhoto(origin) {
      await lastOrigin.writeValue(origin);
      if (origin === 'camera') return takePhoto();
      return createPickResult(await ImagePicker.launchImageLibraryAsync(PICKER_OPTIONS), origin);
    },

    async getPendingPhoto() {
      const result = await ImagePicker.getPendingResultAsync();
      if (result && 'code' in result) throw new Error(`${result.code}: ${result.message}`);
      const asset = result?.assets?.[0];
      return asset ? createPickedPhoto(asset, (await lastOrigin.readValue()) ?? 'library') : null;
    },

    releasePhoto: async ({ uri }) => new File(uri).delete(),
    decodePhoto: decodeDevicePhoto,
    openSettings: () => Linking.openSettings(),
  };
}
