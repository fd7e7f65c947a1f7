import { StyleSheet, View } from 'react-native';

import { DAYS_PER_WEEK } from '../../domain/dates';
import { formatCount } from '../../domain/format';
import type { StarterPlan } from '../../domain/starterPlans';
import { listStarterPlanWeekdays, STARTER_PLANS } from '../../domain/starterPlans';
import { useStackNavigation } from '../../navigation/useStackNavigation';
import { ListRow } from '../../ui/ListRow';
import { SPACING } from '../../ui/theme/tokens';

function formatPlanSummary(plan: StarterPlan): string {
  const dayCount = listStarterPlanWeekdays(plan).length;
  const frequency =
    dayCount === DAYS_PER_WEEK ? 'every day' : `${formatCount(dayCount, 'day')} a week`;
  return `${formatCount(plan.tasks.length, 'task')} · ${frequency}`;
}

/** One row for each starter plan, which opens its preview. The parent supplies the heading. */
export function StarterPlanList() {
  const navigation = useStackNavigation();
  return (
    <View style={styles.list}>
      {STARTER_PLANS.map(plan => (
        <ListRow
          key={plan.id}
          badge={plan}
          title={plan.name}
          subtitle={formatPlanSummary(plan)}
          // `navigate` would replace the gallery, which is the same route without `planId`.
          onPress={() => navigation.push('StarterPlans', { planId: plan.id })}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.sm },
});
