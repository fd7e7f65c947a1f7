import { useMemo } from 'react';
import type { ListRenderItemInfo } from 'react-native';
import { FlatList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { SkipPeriod } from '../../domain/schemas';
import { useAppStore } from '../../hooks/useAppStore';
import type { StackScreenProps } from '../../navigation/routes';
import { Placeholder } from '../../ui/Placeholder';
import { SectionTitle } from '../../ui/SectionTitle';
import { StackScreen } from '../../ui/StackScreen';
import { GUTTER, SPACING } from '../../ui/theme/tokens';
import { SkipPeriodRow } from '../shared/SkipPeriodRow';
import { SkipPeriodForm } from './SkipPeriodForm';

function renderSkipPeriod({ item }: ListRenderItemInfo<SkipPeriod>) {
  return <SkipPeriodRow skipPeriod={item} />;
}

export function DaysOffScreen({ navigation, route }: StackScreenProps<'DaysOff'>) {
  const { bottom } = useSafeAreaInsets();
  const skipPeriods = useAppStore(state => state.data.skipPeriods);
  const newestFirst = useMemo(
    () =>
      [...skipPeriods].sort(
        (first, second) =>
          Number(second.fromDate > first.fromDate) - Number(second.fromDate < first.fromDate),
      ),
    [skipPeriods],
  );

  return (
    <StackScreen title="Days off" onBack={navigation.goBack} isScrollable={false}>
      <FlatList
        data={newestFirst}
        renderItem={renderSkipPeriod}
        contentContainerStyle={[styles.list, { paddingBottom: bottom + SPACING.xl }]}
        ListHeaderComponent={
          <View style={styles.header}>
            <SkipPeriodForm initialDate={route.params?.date} onSaved={navigation.goBack} />
            {skipPeriods.length > 0 && <SectionTitle title="Your days off" />}
          </View>
        }
        ListEmptyComponent={
          <Placeholder
            isCompact
            icon="palm"
            title="No days off yet"
            text="Unwell, travelling or just tired? You can add past days too."
          />
        }
      />
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.sm, paddingHorizontal: GUTTER, paddingTop: SPACING.sm },
  header: { gap: SPACING.lg },
});
