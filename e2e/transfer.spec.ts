import { expect } from '@playwright/test';

import { clickButton, openPreview, test } from './preview';

test('a downloaded backup restores the history on a fresh install', async ({ page }) => {
  const readHistory = () =>
    page.evaluate(() => {
      const { settings, session, ...history } = window.rondoPreview.store.getState().data;
      return history;
    });

  await openPreview(page, { scenario: 'sample' });
  const expectedHistory = await readHistory();
  await clickButton(page, 'Settings');
  await clickButton(page, /^Export,/);
  const download = page.waitForEvent('download');
  await clickButton(page, 'Backup (JSON)');
  const backupPath = await (await download).path();

  await page.goto('/');
  await clickButton(page, 'Settings');
  const fileChooser = page.waitForEvent('filechooser');
  await clickButton(page, /^Import,/);
  await (await fileChooser).setFiles(backupPath);
  await clickButton(page, 'Replace');
  await page.getByLabel('Replace your history?').getByRole('button', { name: 'Replace' }).click();

  await expect(page.getByRole('heading', { name: 'History replaced' })).toBeVisible();
  expect(await readHistory()).toEqual(expectedHistory);
});
