/** Renders every launcher, notification and splash image from assets/icon.svg. */
import { chromium, type Page } from '@playwright/test';
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

interface IconVariant {
  /** The side of the centred square to render, in SVG units. The full icon is 1024. */
  viewBoxSize: number;
  /** Overrides for the SVG's `#background`, `#ring` and `#tick`. */
  css: string;
  /** The App Store rejects an icon that has an alpha channel. */
  isOpaque?: boolean;
}

interface IconOutput {
  path: string;
  sizePx: number;
  variant: IconVariant;
}

const ICON_SIZE = 1024;
const ANDROID_RESOURCES = 'android/app/src/main/res';
const ANDROID_DENSITIES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const IOS_ASSETS = 'ios/Rondo/Images.xcassets';
const IOS_SCALES = [1, 2, 3];

function createMarkCss(ringColor: string, tickColor: string): string {
  return `#background { display: none } #ring { color: ${ringColor} } #tick { color: ${tickColor} }`;
}

const LIGHT_MARK_CSS = createMarkCss('#04B6B1', '#062A2B');
const DARK_MARK_CSS = createMarkCss('#04B6B1', '#E8F2F2');
const WHITE_MARK_CSS = createMarkCss('#FFFFFF', '#FFFFFF');
const SQUARE_ICON = { viewBoxSize: ICON_SIZE, css: '#background { rx: 0 }', isOpaque: true };

/** Columns: resource directory, resource name, size in dp, viewBoxSize, css. */
const ANDROID_IMAGES = [
  ['mipmap', 'ic_launcher', 48, 1120, ''],
  ['mipmap', 'ic_launcher_round', 48, 1120, '#background { rx: 512px }'],
  // A launcher shows the central 72 dp of a 108 dp adaptive layer: 1024 * 108 / 72 = 1536.
  ['mipmap', 'ic_launcher_foreground', 108, 1536, '#background { display: none }'],
  ['mipmap', 'ic_launcher_monochrome', 108, 1536, WHITE_MARK_CSS],
  ['drawable', 'ic_notification', 24, 716, WHITE_MARK_CSS],
  // Both splash screens draw 6 SVG units per dp or point.
  ['drawable', 'bootsplash_logo', 288, 1728, LIGHT_MARK_CSS],
  ['drawable-night', 'bootsplash_logo', 288, 1728, DARK_MARK_CSS],
] as const;

function listAndroidOutputs(): IconOutput[] {
  return Object.entries(ANDROID_DENSITIES).flatMap(([density, scale]) =>
    ANDROID_IMAGES.map(([directory, name, sizeDp, viewBoxSize, css]) => ({
      path: `${ANDROID_RESOURCES}/${directory}-${density}/${name}.png`,
      sizePx: sizeDp * scale,
      variant: { viewBoxSize, css },
    })),
  );
}

function listIosOutputs(): IconOutput[] {
  const appIcons = Object.entries({
    light: SQUARE_ICON,
    dark: { viewBoxSize: ICON_SIZE, css: DARK_MARK_CSS },
    tinted: {
      viewBoxSize: ICON_SIZE,
      css: `${createMarkCss('#C8C8C8', '#FFFFFF')} body { background: #000000 }`,
      isOpaque: true,
    },
  }).map(([appearance, variant]) => ({
    path: `${IOS_ASSETS}/AppIcon.appiconset/${appearance}.png`,
    sizePx: ICON_SIZE,
    variant,
  }));
  const splashLogos = Object.entries({ light: LIGHT_MARK_CSS, dark: DARK_MARK_CSS }).flatMap(
    ([appearance, css]) =>
      IOS_SCALES.map(scale => ({
        path: `${IOS_ASSETS}/BootSplashLogo.imageset/${appearance}@${scale}x.png`,
        sizePx: 120 * scale,
        variant: { viewBoxSize: 720, css },
      })),
  );
  return [...appIcons, ...splashLogos];
}

async function renderIcon(page: Page, svg: string, { path, sizePx, variant }: IconOutput) {
  const origin = (ICON_SIZE - variant.viewBoxSize) / 2;
  const viewBox = [origin, origin, variant.viewBoxSize, variant.viewBoxSize].join(' ');
  await page.setViewportSize({ width: sizePx, height: sizePx });
  await page.setContent(
    `<style>body { margin: 0 } svg { display: block } ${variant.css}</style>` +
      svg.replace(/viewBox="[^"]+"/, `viewBox="${viewBox}"`),
  );
  await page.screenshot({ path, omitBackground: !variant.isOpaque });
}

async function generateIcons() {
  const svg = readFileSync('assets/icon.svg', 'utf8');
  const outputs = [
    ...listAndroidOutputs(),
    ...listIosOutputs(),
    { path: 'assets/play-store-icon.png', sizePx: 512, variant: SQUARE_ICON },
  ];
  const executablePath =
    process.env.CHROMIUM_PATH ?? execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim();
  const browser = await chromium.launch({ executablePath });
  try {
    const page = await browser.newPage();
    for (const output of outputs) {
      await renderIcon(page, svg, output);
    }
  } finally {
    await browser.close();
  }
  console.log(`Rendered ${outputs.length} images.`);
}

void generateIcons();
