import { buildIntervalTask, buildTask } from '../builders';
import { startTestTimer, TABATA_SOUNDS } from './observations';

describe.each([
  { location: 'foreground', isForeground: true },
  { location: 'background', isForeground: false },
])('in the $location', ({ isForeground }) => {
  test('the end of get-ready time sounds, and moves every later sound', async () => {
    const { phone, listSounds } = await startTestTimer(
      buildIntervalTask({ prepareSec: 10, rounds: 1 }),
    );
    await phone.setForeground(isForeground);
    await phone.advanceClock(100);
    expect(listSounds()).toEqual(['10 rest_end', '30 finish']);
  });

  test('skipping get-ready time brings the later sounds forward', async () => {
    const { phone, listSounds } = await startTestTimer(
      buildIntervalTask({ prepareSec: 10, rounds: 1 }),
    );
    await phone.advanceClock(4);
    phone.getState().skipTimerPhase();
    await phone.setForeground(isForeground);
    await phone.advanceClock(100);
    expect(listSounds()).toEqual(['24 finish']);
  });

  test('skipping a phase is silent and brings the later sounds forward', async () => {
    const { phone, listSounds } = await startTestTimer();
    await phone.advanceClock(5);
    phone.getState().skipTimerPhase();
    await phone.setForeground(isForeground);
    await phone.advanceClock(100);
    expect(listSounds()).toEqual(['15 rest_end', '35 work_end', '45 rest_end', '65 finish']);
  });

  test('mute silences the sounds and keeps the vibrations', async () => {
    const { phone, listSounds, listVibrationTimes } = await startTestTimer();
    phone.getState().toggleTimerMute();
    await phone.setForeground(isForeground);
    await phone.advanceClock(100);
    expect(listSounds()).toEqual([]);
    expect(listVibrationTimes()).toEqual([20, 30, 50, 60, 80]);
  });

  test('unmuting restores the remaining sounds', async () => {
    const { phone, listSounds } = await startTestTimer();
    phone.getState().toggleTimerMute();
    await phone.advanceClock(55);
    phone.getState().toggleTimerMute();
    await phone.setForeground(isForeground);
    await phone.advanceClock(100);
    expect(listSounds()).toEqual(['60 rest_end', '80 finish']);
  });

  test('a plain timer alerts once at its planned minutes, and runs on', async () => {
    const { phone, listSounds, getSession } = await startTestTimer(buildTask());
    await phone.setForeground(isForeground);
    await phone.advanceClock(7200);
    expect(listSounds()).toEqual(['1800 planned_time']);
    expect(getSession()?.state).toBe('running');
  });

  test('turning the planned-time alert off during a run silences it', async () => {
    const { phone, listSounds, listVibrationTimes } = await startTestTimer(buildTask());
    phone.getState().updateSettings({ plannedTimeAlert: false });
    await phone.setForeground(isForeground);
    await phone.advanceClock(7200);
    expect([...listSounds(), ...listVibrationTimes()]).toEqual([]);
  });

  test('resuming after the planned minutes does not repeat the alert', async () => {
    const { phone, listSounds } = await startTestTimer(buildTask());
    await phone.advanceClock(1801);
    phone.getState().pauseTimer();
    phone.getState().resumeTimer();
    await phone.setForeground(isForeground);
    await phone.advanceClock(7200);
    expect(listSounds()).toEqual(['1800 planned_time']);
  });
});

describe('the countdown sound', () => {
  const options = { data: { settings: { countdownSound: true } } };

  test('plays 3, 2 and 1 s before each phase end', async () => {
    const { phone, listSounds } = await startTestTimer(undefined, options);
    await phone.advanceClock(30);
    expect(listSounds()).toEqual([
      ...['17 countdown', '18 countdown', '19 countdown', '20 work_end'],
      ...['27 countdown', '28 countdown', '29 countdown', '30 rest_end'],
    ]);
  });

  test('is silent when muted', async () => {
    const { phone, listSounds } = await startTestTimer(undefined, options);
    phone.getState().toggleTimerMute();
    await phone.advanceClock(30);
    expect(listSounds()).toEqual([]);
  });

  test('is absent in the background', async () => {
    const { phone, listSounds } = await startTestTimer(undefined, options);
    await phone.setForeground(false);
    await phone.advanceClock(100);
    expect(listSounds()).toEqual(TABATA_SOUNDS);
  });

  test('does not precede the planned-time alert', async () => {
    const { phone, listSounds } = await startTestTimer(buildTask(), options);
    await phone.advanceClock(1800);
    expect(listSounds()).toEqual(['1800 planned_time']);
  });
});

test('alerts name the phase, the round and the repeating round names', async () => {
  const task = buildIntervalTask({ prepareSec: 5, roundNames: ['Left', 'Right'] });
  const { phone, listAlertBodies } = await startTestTimer(task);
  await phone.setForeground(false);
  await phone.jumpClock(100);
  expect(listAlertBodies()).toEqual([
    'Work · Round 1 of 3 · Left',
    'Rest · Round 1 of 3 · Next: Right',
    'Work · Round 2 of 3 · Right',
    'Rest · Round 2 of 3 · Next: Left',
    'Work · Round 3 of 3 · Left',
    'Finished. Tap to save your practice.',
  ]);
});
