import type { ExportLimits } from '@/imaging/exportPng';

export const EXPORT_SIZE_IDS = ['full', 'messenger', 'discord'] as const;

export type ExportSizeId = (typeof EXPORT_SIZE_IDS)[number];

/** The other apps' rules for importing a sticker. Null exports the saved PNG unchanged. */
export const EXPORT_LIMITS = {
  full: null,
  // Telegram accepts 512 KB, and Signal 300 KB.
  messenger: { longerSide: 512, isSquare: false, maxBytes: 300_000 },
  discord: { longerSide: 320, isSquare: true, maxBytes: 512 * 1024 },
} satisfies Record<ExportSizeId, ExportLimits | null>;
