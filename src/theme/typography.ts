import type { TextStyle } from 'react-native';

// Android selects no weight within a custom family, so each weight is its own family.
const SEMI_BOLD = 'Nunito-SemiBold';
const BOLD = 'Nunito-Bold';
const EXTRA_BOLD = 'Nunito-ExtraBold';

// Below about 1.3 times the font size, iOS clips the accents of capital letters.
export const typography = {
  screenTitle: { fontFamily: EXTRA_BOLD, fontSize: 30, lineHeight: 40 },
  taskTitle: { fontFamily: EXTRA_BOLD, fontSize: 27, lineHeight: 36 },
  sheetTitle: { fontFamily: EXTRA_BOLD, fontSize: 22, lineHeight: 29 },
  modalTitle: { fontFamily: EXTRA_BOLD, fontSize: 19, lineHeight: 25 },
  panelTitle: { fontFamily: BOLD, fontSize: 18, lineHeight: 24 },
  button: { fontFamily: EXTRA_BOLD, fontSize: 17, lineHeight: 22 },
  rowTitle: { fontFamily: BOLD, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: SEMI_BOLD, fontSize: 16, lineHeight: 23 },
  label: { fontFamily: EXTRA_BOLD, fontSize: 14, lineHeight: 19 },
  segmentLabel: { fontFamily: EXTRA_BOLD, fontSize: 13, lineHeight: 18 },
  detail: { fontFamily: SEMI_BOLD, fontSize: 14, lineHeight: 19 },
  caption: { fontFamily: SEMI_BOLD, fontSize: 13, lineHeight: 18 },
  sectionLabel: {
    fontFamily: EXTRA_BOLD,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.9,
    textTransform: 'uppercase',
  },
  tabLabel: { fontFamily: EXTRA_BOLD, fontSize: 11, lineHeight: 14 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

const MAX_SCALED_FONT_SIZE = 40;

/** Body text scales to 200%. Headings start large, so they stop at `MAX_SCALED_FONT_SIZE`. */
export function getMaxFontScale(variant: TextVariant): number {
  return Math.min(2, MAX_SCALED_FONT_SIZE / typography[variant].fontSize);
}

/** The limit for text in fixed-size controls, such as tabs and calendar cells. */
export const FIXED_CONTROL_MAX_FONT_SCALE = 1.25;
