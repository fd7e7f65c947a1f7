import { StyleSheet } from 'react-native';

import {
  formatDate,
  formatDuration,
  formatInteger,
  formatPractisedHours,
} from '../../domain/format';
import type { Milestone } from '../../domain/milestones';
import { MASTERY_HOURS } from '../../domain/milestones';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { ProgressBar } from '../../ui/ProgressBar';
import { SectionTitle } from '../../ui/SectionTitle';
import { SPACING } from '../../ui/theme/tokens';

interface MilestoneCardProps {
  /** Null once the last milestone is reached. */
  milestone: Milestone | null;
  masterySec: number;
  hasPriorHours: boolean;
  color: string;
}

function describeOutlook(milestone: Milestone | null): string {
  if (!milestone) {
    return 'Every milestone is behind you.';
  }
  const { remainingSec, projectedDate } = milestone;
  return projectedDate
    ? `At your recent pace: ${formatDate(projectedDate, 'short')}`
    : `${formatDuration(remainingSec)} to go`;
}

export function MilestoneCard({ milestone, masterySec, hasPriorHours, color }: MilestoneCardProps) {
  const hours = formatPractisedHours(masterySec);
  const targetText = `${formatInteger(milestone?.targetHours ?? MASTERY_HOURS)} h`;
  return (
    <Card style={styles.card}>
      <SectionTitle
        title={milestone ? `Next: ${targetText}` : `${targetText} reached`}
        hint={hasPriorHours ? `${hours} with earlier hours` : `${hours} so far`}
      />
      <ProgressBar
        label={`${hours} of ${targetText}`}
        progress={milestone?.progress ?? 1}
        color={color}
      />
      <AppText variant="caption" color="onSurfaceVariant">
        {describeOutlook(milestone)}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
});
