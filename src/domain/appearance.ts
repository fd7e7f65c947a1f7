export const TASK_COLORS = [
  'teal',
  'indigo',
  'amber',
  'rose',
  'sky',
  'green',
  'violet',
  'slate',
] as const;

export const TASK_ICONS = [
  'target',
  'guitar',
  'piano',
  'music',
  'mic',
  'drum',
  'dumbbell',
  'footprints',
  'bike',
  'waves',
  'stretch',
  'heart',
  'languages',
  'book',
  'pen',
  'palette',
  'code',
  'brain',
  'flower',
  'sprout',
  'chef',
  'camera',
  'mountain',
  'timer',
] as const;

export type TaskColor = (typeof TASK_COLORS)[number];
export type TaskIcon = (typeof TASK_ICONS)[number];

export interface TaskAppearance {
  color: TaskColor;
  icon: TaskIcon;
}

/** For an event whose task record is not in the data. */
export const UNKNOWN_TASK_APPEARANCE: TaskAppearance = { color: 'slate', icon: 'target' };

const ICON_PATTERNS: [TaskIcon, RegExp][] = [
  ['guitar', /guitar|bass\b|ukulele/],
  ['piano', /piano|keyboard|organ\b/],
  ['drum', /drum/],
  ['mic', /\bsing|vocal|voice|choir/],
  ['music', /music|violin|cello|flute|\bsax|trumpet|scales/],
  ['dumbbell', /workout|\bgym|tabata|hiit|strength|\blift|push-?up|circuit|exercise/],
  ['footprints', /\brun|\bjog|\bwalk/],
  ['bike', /bike|cycl/],
  ['waves', /swim|rowing|surf/],
  ['stretch', /stretch|yoga|mobility|pilates|danc/],
  ['languages', /language|spanish|french|german|italian|english|japanese|chinese|vocab/],
  ['book', /\bread|\bbook|study/],
  ['pen', /writ|journal/],
  ['palette', /draw|paint|sketch/],
  ['code', /\bcod(e|ing)|programming/],
  ['flower', /meditat|breath|mindful/],
  ['brain', /chess|math|memory/],
  ['chef', /cook|baking/],
  ['camera', /photo/],
  ['mountain', /climb|hik(e|ing)|boulder/],
];

export function suggestTaskIcon(taskName: string): TaskIcon {
  const lowerCaseName = taskName.toLowerCase();
  return ICON_PATTERNS.find(([, pattern]) => pattern.test(lowerCaseName))?.[0] ?? 'target';
}

/** Cycles through the palette, so consecutive values of `taskIndex` get different colours. */
export function suggestTaskColor(taskIndex: number): TaskColor {
  return TASK_COLORS[taskIndex % TASK_COLORS.length] ?? 'teal';
}
