import { checkName, countCharacters, parseName } from './text';

test.each([
  ['a family emoji', '👨‍👩‍👧‍👦'],
  ['a flag', '🇹🇷'],
  ['a letter with a combining accent', 'e\u0301'],
])('%s counts as one character', (_description, text) => {
  expect(countCharacters(text)).toBe(1);
});

test('a name of spaces is empty', () => {
  expect(checkName('   ', 30)).toBe('empty');
});

test('a name over the limit is too long', () => {
  expect(checkName('a'.repeat(31), 30)).toBe('tooLong');
});

test('a name is trimmed before its length is checked', () => {
  expect(parseName(` ${'a'.repeat(30)} `, 30)).toBe('a'.repeat(30));
});
