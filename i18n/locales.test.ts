import { en } from './locales/en';
import { es } from './locales/es';
import { tr } from './locales/tr';
import { applyLanguage, i18n } from './index';
import { formatDate } from './dates';

function flattenMessages(messages, prefix = '') {
  return Object.entries(messages).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flattenMessages(value, `${prefix}${key}.`),
  );
}

const listKeys = (messages) =>
  flattenMessages(messages)
    .map(([key]) => key)
    .sort();

// A singular form may spell out its count.
const listPlaceholders = (messages) =>
  flattenMessages(messages)
    .filter(([key]) => !key.endsWith('_one'))
    .flatMap(([key, text]) => [...new Set(text.match(/{{.+?}}/g))].map((name) => `${key} ${name}`))
    .sort();

afterEach(() => applyLanguage('en'));

describe.each(Object.entries({ es, tr }))('the %s translation', (_language, messages) => {
  test('has the same keys as English', () => {
    expect(listKeys(messages)).toEqual(listKeys(en));
  });

  test('has the same placeholders as English', () => {
    expect(listPlaceholders(messages)).toEqual(listPlaceholders(en));
  });
});

test('plurals follow the language', async () => {
  await applyLanguage('es');

  expect([1, 2].map((count) => i18n.t('common.stickerCount', { count }))).toEqual([
    '1 sticker',
    '2 stickers',
  ]);
});

test('dates follow the language', async () => {
  await applyLanguage('tr');

  expect(formatDate(new Date(2027, 0, 8).getTime())).toBe('8 Oca 2027');
});
