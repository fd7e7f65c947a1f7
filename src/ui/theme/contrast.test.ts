import { TASK_COLORS } from '../../domain/appearance';
import { PHASE_COLORS, type ColorRole } from './colors';
import { THEMES } from './theme';

const TEXT_CONTRAST = 4.5;
const GRAPHIC_CONTRAST = 3;

const PAGE_ROLES: ColorRole[] = ['background', 'surface', 'surfaceVariant'];
const PAGE_TEXT_ROLES: ColorRole[] = ['onSurface', 'onSurfaceVariant', 'primary', 'error'];
const TEXT_PAIRS: [ColorRole, ColorRole][] = [
  ...PAGE_TEXT_ROLES.flatMap(text =>
    PAGE_ROLES.map((page): [ColorRole, ColorRole] => [text, page]),
  ),
  ['onBrand', 'brand'],
  ['primary', 'primaryContainer'],
  ['onSurface', 'primaryContainer'],
  ['onError', 'error'],
  ['onWarningContainer', 'warningContainer'],
  ['streak', 'streakContainer'],
  ['inverseOnSurface', 'inverseSurface'],
  ['inversePrimary', 'inverseSurface'],
  ['inverseError', 'inverseSurface'],
];
const GRAPHIC_PAIRS: [ColorRole, ColorRole][] = [
  ['outline', 'background'],
  ['outline', 'surface'],
  ['chart', 'surface'],
  ['chart', 'surfaceVariant'],
];

/** Returns the channel of `#RRGGBB[AA]` at `index` in 0..1. A missing alpha channel is 1. */
function parseChannel(color: string, index: number): number {
  return parseInt(color.slice(1 + index * 2, 3 + index * 2) || 'ff', 16) / 255;
}

/** WCAG 2 relative luminance of `color`, composited over `backdrop`. */
function calculateLuminance(color: string, backdrop: string): number {
  const alpha = parseChannel(color, 3);
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const value = parseChannel(color, index) * alpha + parseChannel(backdrop, index) * (1 - alpha);
    return sum + weight * (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4);
  }, 0);
}

function calculateContrast(foreground: string, background: string, backdrop = background): number {
  const luminances = [foreground, background].map(color => calculateLuminance(color, backdrop));
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test('black on white has the maximum contrast of 21', () => {
  expect(calculateContrast('#000000', '#FFFFFF')).toBeCloseTo(21);
});

test.each(Object.entries(PHASE_COLORS))('text in the %s phase meets WCAG AA', (_phase, pair) => {
  expect(calculateContrast(pair.text, pair.background)).toBeGreaterThanOrEqual(TEXT_CONTRAST);
});

describe.each(Object.values(THEMES))('$colorScheme', ({ colors, taskColors, calendarShades }) => {
  test.each(TEXT_PAIRS)('%s text on %s meets WCAG AA', (text, background) => {
    const contrast = calculateContrast(colors[text], colors[background]);
    expect(contrast).toBeGreaterThanOrEqual(TEXT_CONTRAST);
  });

  test.each(GRAPHIC_PAIRS)('a %s graphic on %s meets WCAG AA', (graphic, background) => {
    const contrast = calculateContrast(colors[graphic], colors[background]);
    expect(contrast).toBeGreaterThanOrEqual(GRAPHIC_CONTRAST);
  });

  test.each(calendarShades)('text on the calendar shade $background meets WCAG AA', shade => {
    expect(calculateContrast(shade.text, shade.background)).toBeGreaterThanOrEqual(TEXT_CONTRAST);
  });

  describe.each(TASK_COLORS)('%s', taskColor => {
    const { fill, onFill, text, tint } = taskColors[taskColor];

    test.each(['background', 'surface'] as const)(
      'text on the tint over %s meets WCAG AA',
      role => {
        expect(calculateContrast(text, tint, colors[role])).toBeGreaterThanOrEqual(TEXT_CONTRAST);
      },
    );

    test('an icon on the fill meets WCAG AA', () => {
      expect(calculateContrast(onFill, fill)).toBeGreaterThanOrEqual(GRAPHIC_CONTRAST);
    });
  });
});
