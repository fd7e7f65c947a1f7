import type { TaskFields } from '../../src/domain/tasks';

export interface SampleTask {
  scheduleName: string;
  fields: Pick<TaskFields, 'name' | 'weekdays' | 'color' | 'icon'> & Partial<TaskFields>;
  notes: string[];
  /** The usual repetitions of one event, for a task that counts them. */
  repetitions?: number;
}

export const PAUSED_SCHEDULE_NAME = 'Holiday';

export const SAMPLE_TASKS: SampleTask[] = [
  {
    scheduleName: 'Fitness',
    fields: {
      name: 'Stretch',
      weekdays: [1, 2, 3, 4, 5, 6],
      plannedMinutes: 10,
      startTime: '07:00',
      color: 'green',
      icon: 'stretch',
    },
    notes: [
      'Hamstrings looser than last week.',
      'Left hip still tight.',
      'Palms flat on the floor.',
    ],
  },
  {
    scheduleName: 'My week',
    fields: {
      name: 'Spanish',
      weekdays: [1, 2, 3, 4, 5],
      plannedMinutes: 20,
      startTime: '12:30',
      color: 'indigo',
      icon: 'languages',
    },
    notes: [
      'Pretérito or imperfecto: still guessing half the time.',
      'Followed a whole podcast without pausing.',
      'New words: mañana, todavía, canción.',
      'Ordered a café in Spanish and was understood.',
    ],
  },
  {
    scheduleName: 'My week',
    fields: {
      name: 'Guitar',
      weekdays: [1, 3, 4, 6],
      plannedMinutes: 30,
      startTime: '18:00',
      color: 'amber',
      icon: 'guitar',
      reminderOn: true,
      priorHours: 1100,
    },
    notes: [
      'Bridge still rushes at 96 bpm. Start at 80.',
      'Chorus clean',
      'Barre chords without buzz up to the fifth fret.',
      'Played the étude through twice. The shift in bar 12 needs slow work, with the thumb relaxed.',
      'New strings. Scales in thirds at 72 bpm.',
    ],
    repetitions: 18,
  },
  {
    scheduleName: 'Fitness',
    fields: {
      name: 'Tabata',
      weekdays: [1, 4],
      plannedMinutes: 4,
      startTime: '19:30',
      color: 'rose',
      icon: 'dumbbell',
      mode: 'interval',
      workSec: 20,
      restSec: 10,
      rounds: 8,
      prepareSec: 5,
      roundNames: ['Squats', 'Burpees', 'Mountain climbers', 'Push-ups'],
    },
    notes: ['Kept the pace to the last round.', 'Push-ups on knees from round 8.'],
  },
  {
    scheduleName: 'Fitness',
    fields: {
      name: 'Run',
      weekdays: [6],
      plannedMinutes: 45,
      startTime: '09:00',
      color: 'sky',
      icon: 'footprints',
    },
    notes: ['River loop, easy pace.', 'Windy on the way back.', '8 km without walking.'],
  },
  {
    scheduleName: PAUSED_SCHEDULE_NAME,
    fields: { name: 'Swim', weekdays: [0, 2, 4], plannedMinutes: 25, color: 'teal', icon: 'waves' },
    notes: [],
  },
];
