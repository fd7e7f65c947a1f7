import type { TextStyle } from 'react-native';

/** One family per weight. Android falls back to the system font when `fontWeight` is set. */
export const FONT_FAMILIES = {
  regular: 'DMSans-Regular',
  medium: 'DMSans-Medium',
  bold: 'DMSans-Bold',
  clock: 'Manrope-Bold',
} as const;

/** The largest system text size that the layouts follow. */
export const MAX_FONT_SCALE = 2;
/** A header does not scroll away, so its text grows less. */
export const MAX_HEADER_FONT_SCALE = 1.4;
/** Leaves room in a sheet or dialog for the content below its title. */
export const MAX_OVERLAY_TITLE_SCALE = 1.6;

function createTextStyle(fontFamily: string, fontSize: number, lineHeight: number): TextStyle {
  return { fontFamily, fontSize, lineHeight };
}

/** DM Sans has no tabular digits, so a running clock uses Manrope. */
function createClockStyle(fontSize: number, lineHeight: number): TextStyle {
  return { fontFamily: FONT_FAMILIES.clock, fontSize, lineHeight, fontVariant: ['tabular-nums'] };
}

const { regular, medium, bold } = FONT_FAMILIES;

export const TYPE_SCALE = {
  title: createTextStyle(bold, 24, 30),
  heading: createTextStyle(bold, 20, 26),
  subheading: createTextStyle(bold, 17, 22),
  bodyStrong: createTextStyle(bold, 15, 20),
  bodyMedium: createTextStyle(medium, 15, 20),
  body: createTextStyle(regular, 15, 21),
  captionStrong: createTextStyle(bold, 13, 17),
  captionMedium: createTextStyle(medium, 13, 17),
  caption: createTextStyle(regular, 13, 17),
  microStrong: createTextStyle(bold, 11, 15),
  microMedium: createTextStyle(medium, 11, 15),
  micro: createTextStyle(regular, 11, 15),
  label: { ...createTextStyle(bold, 11, 15), letterSpacing: 0.4, textTransform: 'uppercase' },
  clockHero: createClockStyle(96, 112),
  clockBody: createClockStyle(15, 20),
  clockCaption: createClockStyle(13, 17),
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TYPE_SCALE;
