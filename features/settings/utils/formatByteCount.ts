const UNITS = ['KB', 'MB', 'GB'];
/** Both platforms' storage settings use decimal units. */
const UNIT_RATIO = 1000;

export function formatByteCount(byteCount: number, language: string): string {
  let value = Math.ceil(byteCount / UNIT_RATIO);
  let unitIndex = 0;
  while (Math.round(value) >= UNIT_RATIO && unitIndex < UNITS.length - 1) {
    value /= UNIT_RATIO;
    unitIndex++;
  }
  const maximumFractionDigits = value < 100 ? 1 : 0;
  return `${value.toLocaleString(language, { maximumFractionDigits })} ${UNITS[unitIndex]}`;
}
