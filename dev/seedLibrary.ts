import { createCameraRecord, type CameraAppearance } from '@/domain/cameras';
import { reviseRecord } from '@/domain/changes';
import { createId } from '@/domain/ids';
import { createStickerPaths, getPhotoPath } from '@/domain/paths';
import { createPlacements, listPlacements } from '@/domain/placement';
import type { Camera, Placement, SourcePhoto, Sticker, StickerStyle } from '@/domain/records';
import { selectCameras } from '@/domain/selectors';
import { DEFAULT_STYLE, normalizeStyle } from '@/domain/style';
import type { AppServices } from '@/services/AppServices';
import { getStores } from '@/stores/appStores';
import { SAMPLE_NAMES } from './samples/samplePhotos';
import { getSeedImages, type SeedSubject } from './seedImages';

export interface StickerSeed {
  /** Defaults to the sample photos in turn. */
  subject?: SeedSubject;
  style?: Partial<StickerStyle>;
  createdAt?: number;
  placement?: Partial<Placement>;
}

export interface CameraSeed extends Partial<CameraAppearance> {
  name?: string;
  stickers?: StickerSeed[];
}

export interface SeededCamera {
  camera: Camera;
  stickers: Sticker[];
}

async function writeSticker(
  { documentFiles: files, fonts }: AppServices,
  seed: StickerSeed,
  defaults: { subject: SeedSubject; cameraId: string; placement: Placement; now: number },
): Promise<{ sticker: Sticker; sourcePhoto: SourcePhoto }> {
  const style = { ...DEFAULT_STYLE, ...seed.style };
  const images = await getSeedImages(seed.subject ?? defaults.subject, style, fonts);
  const [id, photoId] = [createId(), createId()];
  const paths = createStickerPaths(id);
  const localPath = getPhotoPath(photoId, 'jpg');
  await Promise.all([
    files.writeBytes(localPath, images.photoBytes),
    files.writeBytes(paths.maskPath, images.maskBytes),
    files.writeBytes(paths.pngPath, images.pngBytes),
    files.writeBytes(paths.thumbPath, images.thumbnailBytes),
  ]);
  return {
    sourcePhoto: { id: photoId, localPath, takenAt: null, origin: 'library' },
    sticker: {
      ...paths,
      id,
      cameraId: defaults.cameraId,
      sourcePhotoId: photoId,
      width: images.width,
      height: images.height,
      style: normalizeStyle(style),
      placement: { ...defaults.placement, ...seed.placement },
      createdAt: seed.createdAt ?? defaults.now,
      updatedAt: defaults.now,
      deleted: false,
    },
  };
}

/** Applies seed `n` to the shelf's camera `n`, creating it if needed. Ignores the free limits. */
export function seedLibrary(services: AppServices, seeds: CameraSeed[]): Promise<SeededCamera[]> {
  return getStores(services).library.runTransaction(async ({ library, now, commitChanges }) => {
    const cameras = [...selectCameras(library)];
    const sourcePhotos: SourcePhoto[] = [];
    const seededCameras: SeededCamera[] = [];
    for (const [cameraIndex, { stickers: stickerSeeds = [], ...fields }] of seeds.entries()) {
      cameras[cameraIndex] ??= createCameraRecord(cameras, `Camera ${cameraIndex + 1}`, now);
      const camera = reviseRecord(cameras[cameraIndex], fields, now);
      const existingPlacements = listPlacements(library, camera.id);
      const placements = createPlacements(existingPlacements, stickerSeeds.length, now);
      const stickers: Sticker[] = [];
      for (const [index, seed] of stickerSeeds.entries()) {
        const { sticker, sourcePhoto } = await writeSticker(services, seed, {
          subject: SAMPLE_NAMES[sourcePhotos.length % SAMPLE_NAMES.length],
          cameraId: camera.id,
          placement: placements[index],
          now: now + sourcePhotos.length,
        });
        stickers.push(sticker);
        sourcePhotos.push(sourcePhoto);
      }
      seededCameras.push({ camera, stickers });
    }
    await commitChanges({
      cameras: seededCameras.map(({ camera }) => camera),
      stickers: seededCameras.flatMap(({ stickers }) => stickers),
      sourcePhotos,
    });
    return seededCameras;
  });
}
