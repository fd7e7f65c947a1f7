import type { Page } from '@playwright/test';

import type { PreviewOptions } from './preview';
import { openPreview } from './preview';

/** One state of a screen, for the screenshots and the accessibility run. */
export interface ScreenState extends PreviewOptions {
  /** The screenshot's file name: the screen, then the state, in kebab case. */
  name: string;
  /** Takes the preview from its launch screen to this state. */
  setUp?: (page: Page) => Promise<void>;
}

const ANIMATION_TIMEOUT_MS = 900;

export async function waitForAnimations(page: Page): Promise<void> {
  await page.waitForTimeout(ANIMATION_TIMEOUT_MS);
}

export async function openScreenState(page: Page, state: ScreenState): Promise<void> {
  await openPreview(page, state);
  await state.setUp?.(page);
  await waitForAnimations(page);
}
