import { StyleSheet, View } from 'react-native';

import type { AwardStatus } from '../../domain/awards';
import { useAppStore } from '../../hooks/useAppStore';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Sheet } from '../../ui/Sheet';
import { SPACING } from '../../ui/theme/tokens';
import { AwardBadge } from './AwardMedal';
import { describeAwardRule, formatAwardState } from './awardPresentation';

interface AwardSheetProps {
  /** The sheet is closed without one. */
  award: AwardStatus | undefined;
  onDismiss: () => void;
}

/** Explains how an award is earned. */
export function AwardSheet({ award, onDismiss }: AwardSheetProps) {
  const timeZone = useAppStore(state => state.timeZone);
  return (
    <Sheet
      isVisible={award !== undefined}
      onDismiss={onDismiss}
      title={award?.title}
      isTitleCentered
    >
      {award && (
        <View style={styles.content}>
          <AwardBadge award={award} size={112} />
          <AppText variant="subheading" color="primary" align="center" style={styles.state}>
            {award.earnedAt === null
              ? `${formatAwardState(award, timeZone)} so far`
              : `Earned on ${formatAwardState(award, timeZone)}`}
          </AppText>
          <AppText color="onSurfaceVariant" align="center">
            {describeAwardRule(award)}
          </AppText>
        </View>
      )}
      <Button variant="outlined" label="Close" onPress={onDismiss} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', gap: SPACING.sm, paddingVertical: SPACING.sm },
  state: { marginTop: SPACING.sm },
});
