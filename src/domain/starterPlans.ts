/** Ready-made schedules. Once added, a plan is an ordinary schedule. */
import type { TaskAppearance } from './appearance';
import { ALL_WEEKDAYS } from './dates';
import { getPlannedMinutesForIntervals } from './intervals';
import type { IntervalConfig, Settings } from './schemas';
import type { TaskFields } from './tasks';
import { DEFAULT_TASK_FIELDS } from './tasks';

export interface StarterTask {
  /** Shown in the preview only. */
  description: string;
  fields: TaskFields;
}

export interface StarterPlan extends TaskAppearance {
  id: string;
  name: string;
  description: string;
  tasks: StarterTask[];
}

type TaskTiming = Pick<TaskFields, 'plannedMinutes'> & Partial<TaskFields>;
type TaskSummary = Pick<TaskFields, 'name' | 'weekdays' | 'color' | 'icon'>;

const [SUNDAY, MONDAY, TUESDAY, WEDNESDAY, THURSDAY, FRIDAY, SATURDAY] = [0, 1, 2, 3, 4, 5, 6];
const MONDAY_TO_FRIDAY = [MONDAY, TUESDAY, WEDNESDAY, THURSDAY, FRIDAY];

function defineTask(summary: TaskSummary, timing: TaskTiming, description: string): StarterTask {
  return { description, fields: { ...DEFAULT_TASK_FIELDS, ...summary, ...timing } };
}

function defineIntervals(
  config: Pick<IntervalConfig, 'workSec' | 'restSec' | 'rounds' | 'roundNames'>,
): TaskTiming {
  const plannedMinutes = getPlannedMinutesForIntervals(config);
  return { ...config, mode: 'interval', prepareSec: 10, plannedMinutes };
}

export const STARTER_PLANS: StarterPlan[] = [
  {
    id: 'instrument',
    name: 'Instrument practice',
    description:
      'Warm up, work on what is hard, then play for the joy of it. Suits any instrument.',
    color: 'amber',
    icon: 'music',
    tasks: [
      defineTask(
        { name: 'Scales', weekdays: MONDAY_TO_FRIDAY, color: 'amber', icon: 'music' },
        defineIntervals({
          workSec: 135,
          restSec: 15,
          rounds: 4,
          roundNames: ['Major', 'Minor', 'Arpeggios', 'Chromatic'],
        }),
        'One key a day, slow and even.',
      ),
      defineTask(
        { name: 'Pieces', weekdays: MONDAY_TO_FRIDAY, color: 'indigo', icon: 'piano' },
        { plannedMinutes: 20 },
        'Loop the hardest bars, and note the tempo you reached.',
      ),
      defineTask(
        { name: 'Sight-reading', weekdays: [TUESDAY, THURSDAY], color: 'teal', icon: 'book' },
        { plannedMinutes: 10 },
        'Something new and easy, without stopping.',
      ),
    ],
  },
  {
    id: 'workouts',
    name: 'Interval workouts',
    description: 'Short bodyweight sessions with a rest day between them. No equipment needed.',
    color: 'rose',
    icon: 'dumbbell',
    tasks: [
      defineTask(
        { name: 'Circuit', weekdays: [MONDAY, FRIDAY], color: 'rose', icon: 'dumbbell' },
        defineIntervals({
          workSec: 40,
          restSec: 20,
          rounds: 15,
          roundNames: ['Squats', 'Push-ups', 'Lunges', 'Plank', 'Glute bridges'],
        }),
        'Five moves, three times through. Warm up first.',
      ),
      defineTask(
        { name: 'Tabata', weekdays: [WEDNESDAY], color: 'amber', icon: 'timer' },
        defineIntervals({
          workSec: 20,
          restSec: 10,
          rounds: 8,
          roundNames: ['Jumping jacks', 'Mountain climbers', 'High knees', 'Burpees'],
        }),
        'Four hard minutes, at your own pace.',
      ),
    ],
  },
  {
    id: 'running',
    name: 'Start running',
    description: 'Run a little, walk a little. When it feels easy, make the runs longer.',
    color: 'sky',
    icon: 'footprints',
    tasks: [
      defineTask(
        {
          name: 'Run and walk',
          weekdays: [TUESDAY, THURSDAY, SATURDAY],
          color: 'sky',
          icon: 'footprints',
        },
        defineIntervals({ workSec: 60, restSec: 90, rounds: 8, roundNames: ['Run'] }),
        'Run slowly enough to talk, and walk during each rest.',
      ),
      defineTask(
        { name: 'Long walk', weekdays: [SUNDAY], color: 'green', icon: 'mountain' },
        { plannedMinutes: 40 },
        'Easy time on your feet.',
      ),
    ],
  },
  {
    id: 'language',
    name: 'Learn a language',
    description: 'A few words every day, with listening and speaking in turn.',
    color: 'indigo',
    icon: 'languages',
    tasks: [
      defineTask(
        { name: 'Words', weekdays: ALL_WEEKDAYS, color: 'indigo', icon: 'languages' },
        { plannedMinutes: 10 },
        'Review your cards, then add five new ones.',
      ),
      defineTask(
        { name: 'Listen', weekdays: [MONDAY, WEDNESDAY, FRIDAY], color: 'sky', icon: 'waves' },
        { plannedMinutes: 15 },
        'A podcast or video that you can mostly follow.',
      ),
      defineTask(
        { name: 'Speak', weekdays: [TUESDAY, THURSDAY], color: 'violet', icon: 'mic' },
        defineIntervals({
          workSec: 180,
          restSec: 30,
          rounds: 3,
          roundNames: ['Read aloud', 'Retell it', 'Talk about your day'],
        }),
        'Out loud, mistakes and all.',
      ),
    ],
  },
  {
    id: 'mobility',
    name: 'Daily mobility',
    description: 'Loosen up every day, with a moment to change position between holds.',
    color: 'green',
    icon: 'stretch',
    tasks: [
      defineTask(
        { name: 'Stretch', weekdays: ALL_WEEKDAYS, color: 'green', icon: 'stretch' },
        defineIntervals({
          workSec: 50,
          restSec: 10,
          rounds: 6,
          roundNames: [
            'Cat-cow',
            'Left hip flexor',
            'Right hip flexor',
            'Left hamstring',
            'Right hamstring',
            'Child’s pose',
          ],
        }),
        'Breathe slowly, and stop short of pain.',
      ),
      defineTask(
        { name: 'Balance', weekdays: [MONDAY, WEDNESDAY, FRIDAY], color: 'teal', icon: 'target' },
        defineIntervals({
          workSec: 30,
          restSec: 10,
          rounds: 6,
          roundNames: ['Left leg', 'Right leg'],
        }),
        'Stand on one leg, within reach of a wall.',
      ),
    ],
  },
  {
    id: 'meditation',
    name: 'Meditation',
    description: 'Ten quiet minutes on weekdays, and a slower body scan at the weekend.',
    color: 'violet',
    icon: 'flower',
    tasks: [
      defineTask(
        { name: 'Breathe', weekdays: MONDAY_TO_FRIDAY, color: 'violet', icon: 'flower' },
        { plannedMinutes: 10 },
        'Follow the breath. When the mind wanders, begin again.',
      ),
      defineTask(
        { name: 'Body scan', weekdays: [SATURDAY, SUNDAY], color: 'teal', icon: 'heart' },
        defineIntervals({
          workSec: 175,
          restSec: 5,
          rounds: 5,
          roundNames: ['Feet and legs', 'Belly and chest', 'Arms and hands', 'Face', 'Whole body'],
        }),
        'Lie down. The timer tells you when to move on.',
      ),
    ],
  },
];

/** The plan's tasks with the user's default sound and vibration. */
export function listStarterTaskFields(
  plan: StarterPlan,
  { sound, vibrate }: Pick<Settings, 'sound' | 'vibrate'>,
): TaskFields[] {
  return plan.tasks.map(({ fields }) => ({ ...fields, sound, vibrate }));
}

/** The weekdays on which the plan has at least one task. */
export function listStarterPlanWeekdays(plan: StarterPlan): number[] {
  return ALL_WEEKDAYS.filter(weekday =>
    plan.tasks.some(({ fields }) => fields.weekdays.includes(weekday)),
  );
}
