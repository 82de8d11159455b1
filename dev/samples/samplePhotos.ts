import { Skia, type SkImage } from '@shopify/react-native-skia';
import { Asset } from 'expo-asset';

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

export const SAMPLE_NAMES = Object.keys(SAMPLE_PHOTOS) as SampleName[];

export function getSampleUri(name: SampleName): string {
  return Asset.fromModule(SAMPLE_PHOTOS[name].assetId).uri;
}

export async function loadSamplePhoto(name: SampleName): Promise<SkImage> {
  const photo = Skia.Image.MakeImageFromEncoded(await Skia.Data.fromURI(getSampleUri(name)));
  if (!photo) throw new Error(`Cannot decode sample photo "${name}".`);
  return photo;
}
