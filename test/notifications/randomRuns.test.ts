import fc from 'fast-check';

import { buildIntervalTask } from '../builders';
import type { TestPhone } from '../createTestPhone';
import { startTestTimer } from './observations';

const STEPS = {
  leaveApp: (phone: TestPhone) => phone.setForeground(false),
  returnToApp: (phone: TestPhone) => phone.setForeground(true),
  pause: (phone: TestPhone) => phone.getState().pauseTimer(),
  resume: (phone: TestPhone) => phone.getState().resumeTimer(),
  countRepetition: (phone: TestPhone) => phone.getState().addTimerRepetitions(1),
};

const stepArbitrary = fc.record({
  delayMs: fc.integer({ min: 1, max: 6000 }),
  stepName: fc.constantFrom(...(Object.keys(STEPS) as (keyof typeof STEPS)[])),
});

test('each alert sounds exactly once, whenever the user leaves, returns, pauses or resumes', async () => {
  const task = buildIntervalTask({ workSec: 5, restSec: 5, rounds: 3 });
  const property = fc.asyncProperty(
    fc.integer({ min: 0, max: 999 }),
    fc.array(stepArbitrary, { minLength: 5, maxLength: 20 }),
    async (startDelayMs, steps) => {
      const { phone, listSounds } = await startTestTimer(task, {
        startDelaySec: startDelayMs / 1000,
      });
      for (const { delayMs, stepName } of steps) {
        await phone.advanceClock(delayMs / 1000);
        // The timer's controls are on screen, so these steps begin by opening the app.
        if (stepName !== 'leaveApp') {
          await phone.setForeground(true);
        }
        await STEPS[stepName](phone);
      }
      phone.getState().resumeTimer();
      await phone.advanceClock(60);
      phone.kill();
      const sounds = listSounds().map(text => text.split(' ')[1]);
      expect(sounds).toEqual(['work_end', 'rest_end', 'work_end', 'rest_end', 'finish']);
    },
  );
  await fc.assert(property, { seed: 1, numRuns: 100 });
});
