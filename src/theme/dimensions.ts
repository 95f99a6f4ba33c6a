export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;

export const radius = { tile: 14, field: 16, card: 22, hero: 30, pill: 999 } as const;

export const OUTLINE_WIDTH = 1.5;

export const MIN_TOUCH_SIZE = 44;

/** The horizontal padding of every screen and sheet. */
export const SCREEN_PADDING = spacing.xl;

export const TAB_BAR_HEIGHT = 68;
