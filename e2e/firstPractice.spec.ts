import type { Page } from '@playwright/test';
import { expect } from '@playwright/test';

import { clickButton, clickTab, fillInput, openPreview, test } from './preview';

async function fillNewTask(page: Page, name: string): Promise<void> {
  await clickButton(page, 'Add task');
  await fillInput(page, 'Name', name);
  await page.getByRole('checkbox', { name: 'Thursday' }).click();
}

test('a ticked task and a timed task are both done after a reload', async ({ page }) => {
  await openPreview(page);
  await clickButton(page, 'Go to Schedule');
  await fillNewTask(page, 'Guitar');
  await clickButton(page, 'Save');
  await fillNewTask(page, 'Tabata');
  await page.getByRole('radio', { name: 'Intervals' }).click();
  await fillInput(page, 'Work seconds', '20');
  await fillInput(page, 'Rest seconds', '10');
  await fillInput(page, 'Rounds', '3');
  await clickButton(page, 'Save');

  await clickTab(page, 'Today');
  await page.getByRole('checkbox', { name: 'Guitar done' }).click();
  await clickButton(page, 'Start Tabata');
  await page.clock.fastForward(80_000);
  await fillInput(page, 'Note', 'Kept the pace');
  await clickButton(page, 'Save');
  await page.getByText('All done').waitFor();
  await page.reload();

  await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(2);
  await clickTab(page, 'Calendar');
  await expect(page.getByRole('button', { name: /^Tabata.*Kept the pace$/ })).toBeVisible();
});
