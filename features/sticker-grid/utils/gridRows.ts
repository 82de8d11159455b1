import { startOfDay } from 'date-fns/startOfDay';
import type { Sticker } from '@/domain/records';

export interface DayGroup {
  /** The first millisecond of the day in the phone's time zone. */
  dayStart: number;
  stickers: Sticker[];
}

export type GridRow =
  | { kind: 'header'; key: string; day: DayGroup }
  | { kind: 'stickers'; key: string; stickers: Sticker[] };

/** `stickers` must be sorted newest first, so the calendar is consulted once per day. */
export function groupByDay(stickers: readonly Sticker[]): DayGroup[] {
  const days: DayGroup[] = [];
  let day: DayGroup | undefined;
  for (const sticker of stickers) {
    if (!day || sticker.createdAt < day.dayStart) {
      day = { dayStart: startOfDay(sticker.createdAt).getTime(), stickers: [] };
      days.push(day);
    }
    day.stickers.push(sticker);
  }
  return days;
}

/** Returns a header per day, followed by that day's stickers in rows of `columnCount`. */
export function createGridRows(stickers: readonly Sticker[], columnCount: number): GridRow[] {
  const rows: GridRow[] = [];
  for (const day of groupByDay(stickers)) {
    rows.push({ kind: 'header', key: `${day.dayStart}`, day });
    for (let offset = 0; offset < day.stickers.length; offset += columnCount) {
      const rowStickers = day.stickers.slice(offset, offset + columnCount);
      rows.push({ kind: 'stickers', key: `${day.dayStart}/${offset}`, stickers: rowStickers });
    }
  }
  return rows;
}
