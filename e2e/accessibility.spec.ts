import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';

import { test } from './preview';
import { openScreenState } from './screenState';
import { SCREEN_STATES } from './screenStates';

for (const state of SCREEN_STATES) {
  test(`${state.name} has no serious accessibility violation`, async ({ page }) => {
    await openScreenState(page, state);

    const { violations } = await new AxeBuilder({ page }).analyze();

    const seriousViolations = violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html}\n${node.failureSummary}`));
    expect(seriousViolations).toEqual([]);
  });
}
