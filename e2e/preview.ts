import type { Page } from '@playwright/test';
import { test as baseTest, expect } from '@playwright/test';

import { toEpochMs } from '../src/domain/timeZones';
import type { AppDataOverrides } from '../test/builders';
import { buildAppData } from '../test/builders';

const TIME_ZONE = 'Europe/Berlin';
/** The part of a phone's height that its keyboard covers. */
const KEYBOARD_HEIGHT_RATIO = 0.4;
/** An open sheet animates to the height of a resized viewport. */
const RESIZE_TIMEOUT_MS = 900;

export interface PreviewOptions {
  /** The local time at launch, as `YYYY-MM-DD HH:mm`. Defaults to a Thursday afternoon. */
  localTime?: string;
  scenario?: 'sample' | 'decade';
  /** Stored before launch. Without it or `scenario`, the preview is a fresh install. */
  data?: AppDataOverrides;
  fontScale?: number;
}

/** Fails a test in which the page logs an error or throws. */
export const test = baseTest.extend({
  timezoneId: TIME_ZONE,
  page: async ({ page }, runTest) => {
    const errors: string[] = [];
    page.on('pageerror', error => errors.push(error.stack ?? error.message));
    page.on('console', message => {
      if (message.type() === 'error') {
        errors.push(message.text());
      }
    });
    await runTest(page);
    expect(errors).toEqual([]);
  },
});

export async function openPreview(page: Page, options: PreviewOptions = {}): Promise<void> {
  const { localTime = '2027-01-14 16:00', scenario, data, fontScale } = options;
  await page.clock.install({
    time: toEpochMs(localTime.slice(0, 10), localTime.slice(11), TIME_ZONE),
  });
  if (data) {
    await page.addInitScript(seedData => {
      window.rondoSeedData = seedData;
    }, buildAppData(data));
  }
  const parameters = new URLSearchParams({
    ...(scenario && { scenario }),
    ...(fontScale && { fontScale: String(fontScale) }),
  });
  await page.goto(`/?${parameters.toString()}`);
  await page.getByRole('heading').first().waitFor();
}

export async function clickButton(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole('button', { name, exact: true }).click();
}

export async function clickTab(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', { name }).click();
}

export async function fillInput(page: Page, name: string, text: string): Promise<void> {
  await page.getByRole('textbox', { name, exact: true }).fill(text);
}

/** The browser shows no keyboard, so this shortens the viewport by one and focuses the input. */
export async function focusInputWithKeyboard(page: Page, name: string): Promise<void> {
  const { width, height } = await page.evaluate(() => ({ width: innerWidth, height: innerHeight }));
  await page.setViewportSize({ width, height: Math.round(height * (1 - KEYBOARD_HEIGHT_RATIO)) });
  await page.waitForTimeout(RESIZE_TIMEOUT_MS);
  await page.getByRole('textbox', { name, exact: true }).click();
}
