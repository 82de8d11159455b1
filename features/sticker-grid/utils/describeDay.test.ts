import { applyLanguage } from '@/i18n';
import { describeDay } from './describeDay';

const TODAY = new Date(2027, 0, 11).getTime();
const DATES = [
  new Date(2027, 0, 11, 23, 59),
  new Date(2027, 0, 10, 0, 0),
  new Date(2027, 0, 8),
  new Date(2026, 11, 31),
];

test.each([
  ['en', ['Today', 'Yesterday', 'Friday, January 8', 'December 31, 2026']],
  ['es', ['Hoy', 'Ayer', 'Viernes, 8 de enero', '31 de diciembre de 2026']],
  ['tr', ['Bugün', 'Dün', '8 Ocak Cuma', '31 Aralık 2026']],
] as const)('names days in language %s', async (language, expectedTitles) => {
  await applyLanguage(language);
  expect(DATES.map((date) => describeDay(date.getTime(), TODAY))).toEqual(expectedTitles);
});
