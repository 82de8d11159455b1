import { splitGraphemes } from 'unicode-segmenter/grapheme';

const DEFAULT_TITLE = 'Peelcam';
// File systems allow 255 bytes, and one UTF-16 code unit takes at most 3 bytes in UTF-8.
const MAX_TITLE_CODE_UNITS = 80;
// Control characters, bidirectional overrides, the characters that some file system reserves, and
// the three that expo-file-system leaves unescaped although java.net.URI rejects them.
const RESERVED_CHARACTERS = /[\u0000-\u001F\u007F\u202A-\u202E\u2066-\u2069/\\:*?"<>|[\]^]/g;

function truncateTitle(title: string): string {
  let truncatedTitle = '';
  for (const grapheme of splitGraphemes(title)) {
    if (truncatedTitle.length + grapheme.length > MAX_TITLE_CODE_UNITS) break;
    truncatedTitle += grapheme;
  }
  return truncatedTitle;
}

/** Returns a PNG file name that keeps the text of `title` and is valid on every file system. */
export function createFileName(title: string): string {
  const plainTitle = title
    .replace(RESERVED_CHARACTERS, ' ')
    .replace(/\s+/g, ' ')
    // A leading dot would hide the file.
    .replace(/^[. ]+/, '');
  return `${truncateTitle(plainTitle).replace(/[. ]+$/, '') || DEFAULT_TITLE}.png`;
}
