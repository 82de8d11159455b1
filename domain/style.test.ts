import { FILTER_IDS, isFreeFilter } from './filterTiers';
import {
  areStylesEqual,
  DEFAULT_STYLE,
  hasProStyling,
  normalizeStyle,
  removeProStyling,
} from './style';

const buildStyle = (fields) => ({ ...DEFAULT_STYLE, ...fields });

test('there are five free filters besides the original, and eight Pro filters', () => {
  const freeFilterCount = FILTER_IDS.filter(isFreeFilter).length;

  expect([freeFilterCount - 1, FILTER_IDS.length - freeFilterCount]).toEqual([5, 8]);
});

test.each([
  { filterId: 'comic' },
  { outlineWidth: 1 },
  { shadowOpacity: 0.1 },
  { text: 'Hi' },
  { frame: 'instant' },
  { material: 'paper' },
])('%j is Pro styling', (fields) => {
  expect(hasProStyling(buildStyle(fields))).toBe(true);
});

test.each([
  { filterId: 'mono' },
  { outlineColor: '#000000' },
  { shadowOffset: { x: 1, y: 1 } },
  { text: ' \n', textFont: 'script' },
])('%j is not Pro styling', (fields) => {
  expect(hasProStyling(buildStyle(fields))).toBe(false);
});

test('removing Pro styling keeps a free filter', () => {
  const style = buildStyle({ filterId: 'warm', outlineWidth: 9, text: 'Hi' });

  expect(removeProStyling(style)).toEqual(buildStyle({ filterId: 'warm' }));
});

test('a style that changes no pixel is stored as null', () => {
  expect(normalizeStyle(buildStyle({ outlineColor: '#000000' }))).toBeNull();
});

test('styles are compared by value', () => {
  const shadowOffset = { ...DEFAULT_STYLE.shadowOffset };

  expect(areStylesEqual(DEFAULT_STYLE, buildStyle({ shadowOffset }))).toBe(true);
  expect(areStylesEqual(DEFAULT_STYLE, buildStyle({ shadowOffset: { x: 0, y: 0 } }))).toBe(false);
});
