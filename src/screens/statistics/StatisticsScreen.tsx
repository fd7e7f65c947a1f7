import { useMemo, useState } from 'react';

import { listEventMonths } from '../../domain/events';
import { listHistoryTasks } from '../../domain/historyTasks';
import type { TaskFilter } from '../../domain/rangeTotals';
import type { StatisticsPeriod } from '../../domain/statistics';
import { calculateStatistics } from '../../domain/statistics';
import { findById } from '../../domain/tasks';
import { useAppStore } from '../../hooks/useAppStore';
import { usePracticeData } from '../../hooks/usePracticeData';
import { useStackNavigation } from '../../navigation/useStackNavigation';
import { Card } from '../../ui/Card';
import { IconButton } from '../../ui/IconButton';
import { Placeholder } from '../../ui/Placeholder';
import { TabScreen } from '../../ui/TabScreen';
import { useTheme } from '../../ui/theme/useTheme';
import { FigureTiles } from './FigureTiles';
import { MasteryCard } from './MasteryCard';
import { MinutesChart } from './MinutesChart';
import { StatisticsFilters } from './StatisticsFilters';
import { formatStatisticsRange } from './statisticsText';
import { TimeSplitCard } from './TimeSplitCard';

function NoHistoryCard({ hasTasks }: { hasTasks: boolean }) {
  const navigation = useStackNavigation();
  const action = hasTasks
    ? { label: 'Go to Today', onPress: () => navigation.navigate('Tabs', { screen: 'Today' }) }
    : { label: 'Add task', onPress: () => navigation.navigate('TaskEditor', {}) };
  return (
    <Card padding="rows">
      <Placeholder
        isCompact
        icon="chart-line"
        title="Watch it add up"
        text="Tick a task or run the timer, and your minutes appear here."
        action={action}
      />
    </Card>
  );
}

export function StatisticsScreen() {
  const navigation = useStackNavigation();
  const { colors, taskColors } = useTheme();
  const data = usePracticeData();
  const today = useAppStore(state => state.today);
  const weekStart = useAppStore(state => state.data.settings.weekStart);
  const [period, setPeriod] = useState<StatisticsPeriod>('month');
  const [pickedTaskId, setPickedTaskId] = useState<TaskFilter>(null);

  const tasks = useMemo(() => listHistoryTasks(data), [data]);
  // An import or a deletion can remove the picked task.
  const selectedTask = findById(tasks, pickedTaskId ?? undefined);
  const taskFilter = selectedTask?.id ?? null;
  const statistics = useMemo(
    () => calculateStatistics(data.eventsByMonth, { period, taskFilter, today, weekStart }),
    [data.eventsByMonth, period, taskFilter, today, weekStart],
  );
  const hasEvents = listEventMonths(data.eventsByMonth).length > 0;

  return (
    <TabScreen
      title="Statistics"
      subtitle={formatStatisticsRange(statistics.range)}
      actions={
        <IconButton icon="trophy" label="Awards" onPress={() => navigation.navigate('Awards')} />
      }
    >
      <StatisticsFilters
        period={period}
        onPeriodChange={setPeriod}
        tasks={tasks}
        taskFilter={taskFilter}
        onTaskFilterChange={setPickedTaskId}
      />
      <FigureTiles statistics={statistics} />
      {hasEvents ? (
        <MinutesChart
          key={`${statistics.range.fromDate} ${taskFilter}`}
          series={statistics.chart}
          color={selectedTask ? taskColors[selectedTask.color].fill : colors.chart}
        />
      ) : (
        <NoHistoryCard hasTasks={tasks.length > 0} />
      )}
      {tasks.length > 0 && <MasteryCard tasks={selectedTask ? [selectedTask] : tasks} />}
      {!selectedTask && statistics.totalsByTask.size > 1 && (
        <TimeSplitCard tasks={tasks} statistics={statistics} />
      )}
    </TabScreen>
  );
}
