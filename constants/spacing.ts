export const SPACING = { xs: 4, sm: 8, md: 16, lg: 24, xl: 32 } as const;

export const RADIUS = { sm: 8, md: 12, lg: 16, xl: 24, pill: 999 } as const;

export const SHADOWS = {
  card: '0 2px 10px rgba(0, 0, 0, 0.07)',
  raised: '0 6px 24px rgba(0, 0, 0, 0.16)',
} as const;

export const MIN_TOUCH_SIZE = 44;

/** The width of panels, sheets and text columns on tablets. */
export const MAX_CONTENT_WIDTH = 560;
