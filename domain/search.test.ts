import {
  buildCamera,
  buildCollection,
  buildCollectionItems,
  buildLibrary,
  buildSticker,
} from '@/test/builders';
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

test.each([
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

test('does not read the query as a pattern', () => {
  expect(isMatch('.*', { text: 'Cat' })).toBe(false);
});

test('finds a sticker by its camera name', () => {
  expect(isMatch('holi', { cameraName: 'Holidays' })).toBe(true);
});

test('finds a sticker by its collection name', () => {
  expect(isMatch('trip', { collectionFields: { name: 'Summer trip' } })).toBe(true);
});

test('ignores the name of a deleted collection', () => {
  expect(isMatch('trip', { collectionFields: { name: 'Trip', deleted: true } })).toBe(false);
});

test('matches each word in any field', () => {
  expect(isMatch('miso pets', { text: 'Miso', cameraName: 'Pets' })).toBe(true);
});

test('requires every word', () => {
  expect(isMatch('miso dog', { text: 'Miso', cameraName: 'Pets' })).toBe(false);
});

test('keeps every sticker for a blank query', () => {
  expect(isMatch('  ', {})).toBe(true);
});
