import { useMemo, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { AwardCode, AwardStatus } from '../../domain/awards';
import { findClosestAward, listAwardStatuses } from '../../domain/awards';
import { useAppStore } from '../../hooks/useAppStore';
import { usePracticeData } from '../../hooks/usePracticeData';
import type { StackScreenProps } from '../../navigation/routes';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { ProgressBar } from '../../ui/ProgressBar';
import { SectionTitle } from '../../ui/SectionTitle';
import { StackScreen } from '../../ui/StackScreen';
import { SPACING } from '../../ui/theme/tokens';
import { AwardBadge } from './AwardMedal';
import { formatAwardState } from './awardPresentation';
import { AwardSheet } from './AwardSheet';

/** Fits the longest word of a title at the default text size. */
const TILE_MIN_WIDTH = 80;

function AwardTile({ award, onPress }: { award: AwardStatus; onPress: () => void }) {
  const { fontScale } = useWindowDimensions();
  const timeZone = useAppStore(state => state.timeZone);
  const isEarned = award.earnedAt !== null;
  const stateText = formatAwardState(award, timeZone);
  return (
    <Card
      padding="none"
      label={`${award.title}, ${isEarned ? 'earned' : 'locked,'} ${stateText}`}
      onPress={onPress}
      style={[
        styles.tile,
        { minWidth: TILE_MIN_WIDTH * fontScale, paddingHorizontal: SPACING.xs * fontScale },
      ]}
    >
      <AwardBadge award={award} size={64} />
      <AppText
        variant="captionStrong"
        color={isEarned ? 'onSurface' : 'onSurfaceVariant'}
        align="center"
        style={styles.tileTitle}
      >
        {award.title}
      </AppText>
      <AppText variant="micro" color="onSurfaceVariant" align="center">
        {stateText}
      </AppText>
    </Card>
  );
}

function AwardSummary({ awards }: { awards: AwardStatus[] }) {
  const earnedCount = awards.filter(award => award.earnedAt !== null).length;
  const closestAward = findClosestAward(awards);
  return (
    <Card style={styles.summary}>
      <SectionTitle
        title={`${earnedCount} of ${awards.length} earned`}
        hint={closestAward ? `Closest: ${closestAward.title}` : 'The full set'}
      />
      <ProgressBar label="Awards earned" progress={earnedCount / awards.length} />
    </Card>
  );
}

export function AwardsScreen({ navigation }: StackScreenProps<'Awards'>) {
  const data = usePracticeData();
  const earnedAwards = useAppStore(state => state.data.awards);
  const today = useAppStore(state => state.today);
  const [openCode, setOpenCode] = useState<AwardCode | null>(null);
  const awards = useMemo(
    () => listAwardStatuses({ ...data, awards: earnedAwards }, today),
    [data, earnedAwards, today],
  );

  return (
    <StackScreen title="Awards" onBack={() => navigation.goBack()}>
      <AwardSummary awards={awards} />
      <View style={styles.grid}>
        {awards.map(award => (
          <AwardTile key={award.code} award={award} onPress={() => setOpenCode(award.code)} />
        ))}
      </View>
      <AwardSheet
        award={awards.find(award => award.code === openCode)}
        onDismiss={() => setOpenCode(null)}
      />
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACING.sm },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  tile: {
    flexGrow: 1,
    flexBasis: '30%',
    alignItems: 'center',
    gap: 2,
    paddingVertical: 14,
  },
  tileTitle: { flexGrow: 1, marginTop: 6 },
});
