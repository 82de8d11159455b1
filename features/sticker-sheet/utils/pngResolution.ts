export const PRINT_DPI = 300;

/** The signature and the IHDR chunk, which always comes first. */
const HEADER_LENGTH = 33;

/** `PRINT_DPI` as a PNG chunk. */
// prettier-ignore
const RESOLUTION_CHUNK = Uint8Array.of(
  0x00, 0x00, 0x00, 0x09, // Data length
  0x70, 0x48, 0x59, 0x73, // "pHYs"
  0x00, 0x00, 0x2e, 0x23, // 11,811 pixels per unit along x
  0x00, 0x00, 0x2e, 0x23, // 11,811 pixels per unit along y
  0x01,                   // The unit is the meter
  0x78, 0xa5, 0x3f, 0x76, // CRC-32 of the type and the data
);

/** Declares `PRINT_DPI`, so that the PNG prints at its true size. Skia writes no resolution. */
export function insertPrintResolution(pngBytes: Uint8Array): Uint8Array {
  const result = new Uint8Array(pngBytes.length + RESOLUTION_CHUNK.length);
  result.set(pngBytes.subarray(0, HEADER_LENGTH));
  result.set(RESOLUTION_CHUNK, HEADER_LENGTH);
  result.set(pngBytes.subarray(HEADER_LENGTH), HEADER_LENGTH + RESOLUTION_CHUNK.length);
  return result;
}
