import { createFileName } from './fileName';

test.each([
  ['Good boy', 'Good boy.png'],
  ['Çıkartma ñ 猫 🐈', 'Çıkartma ñ 猫 🐈.png'],
  ['100% #1 & more', '100% #1 & more.png'],
  ['../../photos/a', 'photos a.png'],
  ['what?\n"this": [1]', 'what this 1.png'],
  ['.hidden.', 'hidden.png'],
  ['a\u202Egnp.exe', 'a gnp.exe.png'],
  ['///', 'Peelcam.png'],
])('the title %j gives %j', (title, fileName) => {
  expect(createFileName(title)).toBe(fileName);
});

test('a long title is cut between characters to fit 255 bytes', () => {
  const fileName = createFileName('👨‍👩‍👧‍👦'.repeat(40));

  expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255);
  expect(fileName).toMatch(/^(👨‍👩‍👧‍👦)+\.png$/u);
});
