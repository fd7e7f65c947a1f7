import { StyleSheet, View } from 'react-native';

import { useStackNavigation } from '../../navigation/useStackNavigation';
import { Placeholder } from '../../ui/Placeholder';
import { SectionTitle } from '../../ui/SectionTitle';
import { SPACING } from '../../ui/theme/tokens';
import { StarterPlanList } from '../shared/StarterPlanList';

export function FirstRun() {
  const navigation = useStackNavigation();
  return (
    <>
      <Placeholder
        icon="sprout"
        title="No tasks for today"
        text="Plan something you want to get good at. Ten minutes is enough to start."
        action={{
          label: 'Go to Schedule',
          onPress: () => navigation.navigate('Tabs', { screen: 'Schedule' }),
        }}
      />
      <View style={styles.plans}>
        <SectionTitle title="Or start from a plan" />
        <StarterPlanList />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  plans: { gap: SPACING.md },
});
