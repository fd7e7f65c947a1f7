/** What an importer left out or shortened, counted by reason for the preview. */
import { formatCount } from '../format';
import { isWithinLength, LIMITS } from '../limits';

/** `isSkippedRow` marks a reason that loses a whole row of practice or its only content. */
const NOTICE_DEFINITIONS = {
  tooLong: { isSkippedRow: true, noun: 'row', text: 'left out: longer than 24 hours' },
  tooShort: { isSkippedRow: true, noun: 'row', text: 'left out: shorter than 1 second' },
  incomplete: { isSkippedRow: true, noun: 'row', text: 'left out: no activity, start or end' },
  duplicate: { isSkippedRow: true, noun: 'row', text: 'left out: same task and start as another' },
  noteNotDone: { isSkippedRow: true, noun: 'note', text: 'left out: the day was not marked done' },
  noteOnSkip: { isSkippedRow: false, noun: 'note', text: 'left out: the day was skipped' },
  notDone: {
    isSkippedRow: false,
    noun: 'day',
    text: 'not marked done, so not counted as practice',
  },
  largeAmount: { isSkippedRow: false, noun: 'amount', text: 'too large to count, kept as a note' },
  longName: {
    isSkippedRow: false,
    noun: 'name',
    text: `shortened to ${formatCount(LIMITS.taskNameLength.max, 'character')}`,
  },
  longNote: {
    isSkippedRow: false,
    noun: 'note',
    text: `shortened to ${formatCount(LIMITS.noteLength.max, 'character')}`,
  },
};

export type NoticeReason = keyof typeof NOTICE_DEFINITIONS;
export type NoticeCounts = Partial<Record<NoticeReason, number>>;

const NOTICE_REASONS = Object.keys(NOTICE_DEFINITIONS) as NoticeReason[];

export function addNotice(notices: NoticeCounts, reason: NoticeReason): void {
  notices[reason] = (notices[reason] ?? 0) + 1;
}

export function countSkippedRows(notices: NoticeCounts): number {
  return NOTICE_REASONS.filter(reason => NOTICE_DEFINITIONS[reason].isSkippedRow).reduce(
    (rowCount, reason) => rowCount + (notices[reason] ?? 0),
    0,
  );
}

/** One line for each reason: "2 rows left out: longer than 24 hours". */
export function describeNotices(notices: NoticeCounts): string[] {
  return NOTICE_REASONS.flatMap(reason => {
    const { noun, text } = NOTICE_DEFINITIONS[reason];
    const count = notices[reason];
    return count ? `${formatCount(count, noun)} ${text}` : [];
  });
}

/** Cuts a name or note to its limit, between code points, and adds a notice if it was longer. */
export function truncateText(
  text: string,
  reason: 'longName' | 'longNote',
  notices: NoticeCounts,
): string {
  const { max } = reason === 'longName' ? LIMITS.taskNameLength : LIMITS.noteLength;
  // A code point is at most two UTF-16 units, so the rest of a very long text is never visited.
  const start = text.slice(0, 2 * max + 1);
  if (isWithinLength(start, max)) {
    return text;
  }
  addNotice(notices, reason);
  return Array.from(start).slice(0, max).join('');
}
