import { buildCamera, buildLibrary, buildSticker } from '@/test/builders';
import { buildCollection, buildCollectionItems } from '@/test/collectionBuilders';
import { searchStickers } from './search';
import { DEFAULT_STYLE } from './style';

function isMatch(query: string, { text = '', cameraName = '-', collectionFields = {} }) {
  const camera = buildCamera({ name: cameraName });
  const collection = buildCollection({ name: '-', ...collectionFields });
  const stickers = [buildSticker({ cameraId: camera.id, style: { ...DEFAULT_STYLE, text } })];
  const library = buildLibrary({
    cameras: [camera],
    stickers,
    collections: [collection],
    collectionItems: buildCollectionItems(collection, stickers),
  });
  return searchStickers(library, stickers, query).length === 1;
}

it.each([
  ['cafe', 'CAFÉ'],
  ['CUMPLEAÑOS', 'cumpleanos'],
  ['café', 'Cafe\u0301'],
  ['istanbul', 'İstanbul'],
  ['İSTANBUL', 'istanbul'],
  ['ırmak', 'IRMAK'],
  ['KIRMIZI', 'kırmızı'],
  ['kirmizi', 'kırmızı'],
  ['dogus', 'Doğuş'],
  ['strasse', 'Straße'],
  ["mom's", 'Mom’s'],
  ['❤️', 'I ❤ you'],
  ['(1+1)', 'Sum (1+1)'],
])('finds %p in the text %p', (query, text) => {
  expect(isMatch(query, { text })).toBe(true);
});

it('does not read the query as a pattern', () => {
  expect(isMatch('.*', { text: 'Cat' })).toBe(false);
});

it('finds a sticker by its camera name', () => {
  expect(isMatch('holi', { cameraName: 'Holidays' })).toBe(true);
});

it('finds a sticker by its collection name', () => {
  expect(isMatch('trip', { collectionFields: { name: 'Summer trip' } })).toBe(true);
});

it('ignores the name of a deleted collection', () => {
  expect(isMatch('trip', { collectionFields: { name: 'Trip', deleted: true } })).toBe(false);
});

it('matches each word in any field', () => {
  expect(isMatch('miso pets', { text: 'Miso', cameraName: 'Pets' })).toBe(true);
});

it('requires every word', () => {
  expect(isMatch('miso dog', { text: 'Miso', cameraName: 'Pets' })).toBe(false);
});

it('keeps every sticker for a blank query', () => {
  expect(isMatch('  ', {})).toBe(true);
});
