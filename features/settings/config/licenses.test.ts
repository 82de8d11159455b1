import { dependencies } from '@/package.json';
import { entries, texts } from './licenses.json';

test('every direct dependency is listed; if not, run `npm run licenses`', () => {
  const listedNames = entries.map(({ name }) => name);
  expect(Object.keys(dependencies).filter((name) => !listedNames.includes(name))).toEqual([]);
});

test('every font package has an entry for its font', () => {
  const fontPackages = entries.filter(({ name }) => name.startsWith('@expo-google-fonts/'));
  const fonts = entries.filter(({ textIndex }) => texts[textIndex].includes('Open Font License'));
  expect(fonts).toHaveLength(fontPackages.length);
});
