import { countGraphemes } from 'unicode-segmenter/grapheme';

export const MAX_CAMERA_NAME_LENGTH = 30;
export const MAX_COLLECTION_NAME_LENGTH = 40;
export const MAX_STICKER_TEXT_LENGTH = 40;

export type NameError = 'empty' | 'tooLong';

/** Counts user-perceived characters: an emoji sequence or an accented letter is one. */
export function countCharacters(text: string): number {
  return countGraphemes(text);
}

export function checkName(name: string, maxLength: number): NameError | null {
  const length = countCharacters(name.trim());
  if (length === 0) return 'empty';
  return length > maxLength ? 'tooLong' : null;
}

/** Returns the trimmed name, or throws if `checkName` rejects it. */
export function parseName(name: string, maxLength: number): string {
  if (checkName(name, maxLength)) {
    throw new RangeError(`name must have 1 to ${maxLength} characters, received "${name}".`);
  }
  return name.trim();
}
