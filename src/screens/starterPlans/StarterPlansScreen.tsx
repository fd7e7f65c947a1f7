import { STARTER_PLANS } from '../../domain/starterPlans';
import { findById } from '../../domain/tasks';
import type { StackScreenProps } from '../../navigation/routes';
import { AppText } from '../../ui/AppText';
import { StackScreen } from '../../ui/StackScreen';
import { StarterPlanList } from '../shared/StarterPlanList';
import { StarterPlanPreview } from './StarterPlanPreview';

/** Previews the plan with `planId`, or lists all plans. */
export function StarterPlansScreen({ navigation, route }: StackScreenProps<'StarterPlans'>) {
  const plan = findById(STARTER_PLANS, route.params.planId);
  if (plan) {
    return <StarterPlanPreview plan={plan} />;
  }
  return (
    <StackScreen title="Starter plans" onBack={() => navigation.goBack()}>
      <AppText color="onSurfaceVariant">
        Each plan is a ready-made week. Add one, then change anything you like.
      </AppText>
      <StarterPlanList />
    </StackScreen>
  );
}
