import { formatCount, formatDate } from '../../domain/format';
import { describeCounts, joinWithAnd } from '../../domain/transfer/describeImport';
import type { SalvageReport } from '../../store/transferExportSlice';

const MAX_NAMED_MONTH_COUNT = 3;

const COLLECTION_PHRASES: Record<string, string> = {
  schedules: 'schedules',
  tasks: 'tasks',
  skipPeriods: 'breaks',
  awards: 'awards',
};

function describeDamage({ damagedCollections, damagedMonths }: SalvageReport): string {
  const phrases = damagedCollections.map(name => `your ${COLLECTION_PHRASES[name] ?? name}`);
  if (damagedMonths.length > 0) {
    const monthsText =
      damagedMonths.length > MAX_NAMED_MONTH_COUNT
        ? formatCount(damagedMonths.length, 'month')
        : joinWithAnd(damagedMonths.map(month => formatDate(`${month}-01`, 'monthYear')));
    phrases.push(`the entries of ${monthsText}`);
  }
  return phrases.length > 0
    ? `Some or all of ${joinWithAnd(phrases)} could not be read.`
    : 'No damaged records were found.';
}

/** What the recovery export holds, and what it lacks. */
export function describeSalvage(report: SalvageReport): { title: string; text: string } {
  if (!report.hasFile) {
    return {
      title: 'No history could be read',
      text: 'There is no file to export. Restart your phone and try again, or share the stored data.',
    };
  }
  return {
    title: 'History exported',
    text: `It has ${describeCounts(report.counts)}. ${describeDamage(report)}`,
  };
}
