import { expect } from '@playwright/test';

import { clickButton, openPreview, test } from './preview';

test.use({ viewport: { width: 1280, height: 900 } });

test.beforeEach(async ({ page }) => {
  await openPreview(page, { scenario: 'sample' });
});

test('Pause in the notification pauses a timer that runs in the background', async ({ page }) => {
  await clickButton(page, 'Start Guitar');
  await page.getByLabel('In background').check();

  await clickButton(page, 'Notification: Pause');
  await page.getByLabel('In background').uncheck();

  await expect(page.getByRole('button', { name: 'Resume', exact: true })).toBeVisible();
});

test('denying the permission shows the banner', async ({ page }) => {
  await page.getByLabel('Permission').selectOption('Denied');

  await expect(page.getByRole('button', { name: 'Open system settings' })).toBeVisible();
});

test('a full storage shows the error toast', async ({ page }) => {
  await page.getByLabel('Storage full').check();

  await page.getByRole('checkbox', { name: 'Guitar done' }).click();

  await expect(page.getByText(/^Could not save/)).toBeVisible();
});

test('the sample history stays apart from the person’s own data', async ({ page }) => {
  await page.getByRole('link', { name: 'My data' }).click();

  await expect(page.getByText('Or start from a plan')).toBeVisible();
});
