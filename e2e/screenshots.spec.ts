import { test } from './preview';
import { openScreenState, waitForAnimations } from './screenState';
import { SCREEN_STATES } from './screenStates';

const DEVICES = {
  '320': { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } },
  '390': { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 24 } },
  '430': { viewport: { width: 430, height: 932 }, insets: { top: 59, bottom: 34 } },
};

const widths = (process.env.WIDTHS ?? '390,320').split(',');
const fontScale = Number(process.env.FONT_SCALE ?? 1);
const fontSuffix = fontScale === 1 ? '' : `-text${fontScale}x`;

for (const [width, { viewport, insets }] of Object.entries(DEVICES).filter(([key]) =>
  widths.includes(key),
)) {
  test.describe(`width ${width}`, () => {
    test.use({ viewport });

    for (const state of SCREEN_STATES) {
      test(state.name, async ({ page }) => {
        const devTools = await page.context().newCDPSession(page);
        await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
        await openScreenState(page, { ...state, fontScale });
        await page.screenshot({
          path: `screenshots/${width}-light${fontSuffix}/${state.name}.png`,
        });
        await page.emulateMedia({ colorScheme: 'dark' });
        await waitForAnimations(page);
        await page.screenshot({ path: `screenshots/${width}-dark${fontSuffix}/${state.name}.png` });
      });
    }
  });
}
