import { expect } from '@playwright/test';

import { buildTask } from '../test/builders';
import { clickButton, openPreview, test } from './preview';

test('a double tap on Start leaves the timer running', async ({ page }) => {
  await openPreview(page, { data: { tasks: [buildTask()] } });
  await clickButton(page, 'Start a timer');
  await page.getByRole('dialog').getByRole('button', { name: 'Guitar' }).click();

  // Stop takes the place of the left half of Start.
  await page
    .getByRole('button', { name: 'Start', exact: true })
    .dblclick({ position: { x: 80, y: 30 }, delay: 30 });

  await expect(page.getByRole('button', { name: 'Pause', exact: true })).toBeVisible();
});
