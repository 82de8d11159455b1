import { subDays } from 'date-fns/subDays';
import type { StickerStyle } from '@/domain/records';
import type { AppServices } from '@/services/AppServices';
import { getStores } from '@/stores/appStores';
import type { SampleName } from './samples/samplePhotos';
import { seedLibrary } from './seedLibrary';

const SUMMER_TRIP = 'Summer trip';
const ANIMALS = 'Animals';
const DIE_CUT_STYLE: Partial<StickerStyle> = { outlineWidth: 18 };

interface SampleSticker {
  subject: SampleName;
  ageDays: number;
  style?: Partial<StickerStyle>;
  collectionName?: string;
}

const SAMPLE_CAMERAS: { name: string; stickers: SampleSticker[] }[] = [
  {
    name: 'Everyday',
    stickers: [
      { subject: 'sunflower', ageDays: 0, style: DIE_CUT_STYLE },
      { subject: 'coffee', ageDays: 0, style: DIE_CUT_STYLE },
      { subject: 'fish', ageDays: 0, style: DIE_CUT_STYLE, collectionName: ANIMALS },
      { subject: 'balloon', ageDays: 1, style: DIE_CUT_STYLE, collectionName: SUMMER_TRIP },
      { subject: 'books', ageDays: 3 },
    ],
  },
  {
    name: 'Pets',
    stickers: [
      { subject: 'cat', ageDays: 0, style: DIE_CUT_STYLE, collectionName: ANIMALS },
      { subject: 'dog', ageDays: 1, style: DIE_CUT_STYLE, collectionName: ANIMALS },
      { subject: 'parrot', ageDays: 3, collectionName: ANIMALS },
    ],
  },
  {
    name: 'Holidays',
    stickers: [
      { subject: 'cocktail', ageDays: 0, style: DIE_CUT_STYLE, collectionName: SUMMER_TRIP },
      { subject: 'sunflower', ageDays: 1, collectionName: SUMMER_TRIP },
      { subject: 'balloon', ageDays: 9 },
    ],
  },
];

/** Names the first three cameras, adds stickers of several days, and creates two collections. */
export async function loadSampleLibrary(services: AppServices): Promise<void> {
  const now = Date.now();
  const seededCameras = await seedLibrary(
    services,
    SAMPLE_CAMERAS.map(({ name, stickers }, cameraIndex) => ({
      name,
      stickers: stickers.map(({ subject, style, ageDays }, index) => ({
        subject,
        style,
        // Distinct times give the grid the same order on every load.
        createdAt: subDays(now, ageDays).getTime() - (index * SAMPLE_CAMERAS.length + cameraIndex),
      })),
    })),
  );
  const samples = SAMPLE_CAMERAS.flatMap(({ stickers }) => stickers);
  const stickerIds = seededCameras.flatMap(({ stickers }) => stickers.map(({ id }) => id));
  for (const name of [ANIMALS, SUMMER_TRIP]) {
    const memberIds = stickerIds.filter((_, index) => samples[index].collectionName === name);
    await getStores(services).library.createCollection(name, memberIds);
  }
}
