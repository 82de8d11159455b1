import { Skia, type SkImage } from '@shopify/react-native-skia';
import { Asset } from 'expo-asset';
import type { BrushStroke } from '@/imaging/segmentation';

/** `subjectPoint` is a pixel on the photo's subject. */
export const SAMPLE_PHOTOS = {
  sunflower: { assetId: require('./sunflower.jpg'), subjectPoint: { x: 250, y: 150 } },
  balloon: { assetId: require('./balloon.jpg'), subjectPoint: { x: 250, y: 200 } },
  parrot: { assetId: require('./parrot.jpg'), subjectPoint: { x: 300, y: 250 } },
  cat: { assetId: require('./cat.jpg'), subjectPoint: { x: 240, y: 240 } },
  fish: { assetId: require('./fish.jpg'), subjectPoint: { x: 210, y: 240 } },
  coffee: { assetId: require('./coffee.jpg'), subjectPoint: { x: 290, y: 220 } },
  dog: { assetId: require('./dog.jpg'), subjectPoint: { x: 240, y: 250 } },
  cocktail: { assetId: require('./cocktail.jpg'), subjectPoint: { x: 255, y: 280 } },
  books: { assetId: require('./books.jpg'), subjectPoint: { x: 250, y: 290 } },
};

export type SampleName = keyof typeof SAMPLE_PHOTOS;

function createStroke(mode: BrushStroke['mode'], ...points: [number, number][]): BrushStroke {
  return { mode, points: points.map(([x, y]) => ({ x, y })), radius: 6 };
}

/** The snapped strokes that finish a sample's cutout after the press. */
export const SAMPLE_STROKES: Partial<Record<SampleName, BrushStroke[]>> = {
  balloon: [createStroke('keep', [258, 395], [258, 418])],
  cat: [createStroke('keep', [385, 185], [400, 205])],
  coffee: [createStroke('erase', [95, 305], [135, 362], [200, 394])],
  cocktail: [
    createStroke('keep', [250, 372], [250, 440]),
    createStroke('keep', [225, 443], [275, 443]),
    createStroke('keep', [264, 186], [288, 74]),
  ],
};

export const SAMPLE_NAMES = Object.keys(SAMPLE_PHOTOS) as SampleName[];

export function getSampleUri(name: SampleName): string {
  return Asset.fromModule(SAMPLE_PHOTOS[name].assetId).uri;
}

export async function loadSamplePhoto(name: SampleName): Promise<SkImage> {
  const photo = Skia.Image.MakeImageFromEncoded(await Skia.Data.fromURI(getSampleUri(name)));
  if (!photo) throw new Error(`Cannot decode sample photo "${name}".`);
  return photo;
}
