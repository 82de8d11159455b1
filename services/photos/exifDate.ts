import { parseISO } from 'date-fns/parseISO';

/**
 * Reads the time of capture from a picker's EXIF tags. It is taken as the phone's local time,
 * so the date shown is the one on the camera's clock. Returns null if it is absent or invalid.
 */
export function readTakenAt(exif: Record<string, unknown> | null | undefined): number | null {
  const text = exif?.DateTimeOriginal;
  if (typeof text !== 'string') return null;
  // EXIF writes "2022:02:16 12:55:41".
  const takenAt = parseISO(text.trim().replace(/^(\d{4}):(\d{2}):/, '$1-$2-')).getTime();
  return Number.isNaN(takenAt) ? null : takenAt;
}
