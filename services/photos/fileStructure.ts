// The platforms' decoders accept a truncated file and fill the missing rows with gray or black,
// so the file's own structure is checked first.

const JPEG_MARKER_PREFIX = 0xff;
const JPEG_START_OF_SCAN = 0xda;
const JPEG_END_OF_IMAGE = 0xd9;
const PNG_SIGNATURE = '\x89PNG\r\n\x1A\n';
/** The length, type and checksum fields. */
const PNG_CHUNK_OVERHEAD = 12;
const RIFF_HEADER_LENGTH = 8;
const BOX_HEADER_LENGTH = 8;

function hasText(bytes: Uint8Array, offset: number, text: string): boolean {
  return [...text].every((character, index) => bytes[offset + index] === character.charCodeAt(0));
}

function createView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
}

/** Skips the header segments, since an EXIF thumbnail in them has its own end marker. */
function findJpegScanOffset(bytes: Uint8Array): number {
  let offset = 2;
  while (offset + 4 <= bytes.length && bytes[offset + 1] !== JPEG_START_OF_SCAN) {
    const isPadding =
      bytes[offset] !== JPEG_MARKER_PREFIX || bytes[offset + 1] === JPEG_MARKER_PREFIX;
    offset += isPadding ? 1 : 2 + createView(bytes).getUint16(offset + 2);
  }
  return offset;
}

/** The end marker need not be last: a motion photo appends a video to it. */
function isJpegTruncated(bytes: Uint8Array): boolean {
  const scanOffset = findJpegScanOffset(bytes);
  let offset = bytes.lastIndexOf(JPEG_END_OF_IMAGE);
  while (offset > scanOffset && bytes[offset - 1] !== JPEG_MARKER_PREFIX) {
    offset = bytes.lastIndexOf(JPEG_END_OF_IMAGE, offset - 1);
  }
  return offset <= scanOffset;
}

function isPngTruncated(bytes: Uint8Array): boolean {
  let offset = PNG_SIGNATURE.length;
  while (offset + PNG_CHUNK_OVERHEAD <= bytes.length) {
    if (hasText(bytes, offset + 4, 'IEND')) return false;
    offset += PNG_CHUNK_OVERHEAD + createView(bytes).getUint32(offset);
  }
  return true;
}

function isWebpTruncated(bytes: Uint8Array): boolean {
  const isLittleEndian = true;
  return RIFF_HEADER_LENGTH + createView(bytes).getUint32(4, isLittleEndian) > bytes.length;
}

/** HEIC and AVIF hold their pixels in the `mdat` box. Vendor data may follow it. */
function isHeifTruncated(bytes: Uint8Array): boolean {
  const view = createView(bytes);
  let offset = 0;
  while (offset + 2 * BOX_HEADER_LENGTH <= bytes.length) {
    // Length 0 means "to the end of the file". Length 1 means that a 64-bit length follows.
    const lengthField = view.getUint32(offset);
    const boxLength = lengthField === 1 ? view.getUint32(offset + 12) : lengthField;
    if (boxLength === 0) return false;
    if (hasText(bytes, offset + 4, 'mdat')) return offset + boxLength > bytes.length;
    offset += boxLength;
  }
  return true;
}

export function isJpeg(bytes: Uint8Array): boolean {
  return hasText(bytes, 0, '\xFF\xD8\xFF');
}

/** Identifies the format by content, never by name. Returns false for a format not listed here. */
export function isTruncated(bytes: Uint8Array): boolean {
  if (isJpeg(bytes)) return isJpegTruncated(bytes);
  if (hasText(bytes, 0, PNG_SIGNATURE)) return isPngTruncated(bytes);
  if (hasText(bytes, 8, 'WEBP')) return isWebpTruncated(bytes);
  if (hasText(bytes, 4, 'ftyp')) return isHeifTruncated(bytes);
  return false;
}
