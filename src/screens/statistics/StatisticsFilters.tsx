import { StyleSheet, View } from 'react-native';

import type { HistoryTask } from '../../domain/historyTasks';
import type { TaskFilter } from '../../domain/rangeTotals';
import type { StatisticsPeriod } from '../../domain/statistics';
import { PickerField, type PickerOption } from '../../ui/PickerField';
import { useColumnStyle } from './useColumnStyle';

const PERIOD_OPTIONS: PickerOption<StatisticsPeriod>[] = [
  { value: 'week', label: '7 days' },
  { value: 'month', label: '30 days' },
  { value: 'year', label: '1 year' },
  { value: 'all', label: 'All time' },
];
/** Picker values are strings, and no task id is empty. */
const ALL_TASKS_OPTION = { value: '', label: 'All tasks' };

interface StatisticsFiltersProps {
  period: StatisticsPeriod;
  onPeriodChange: (period: StatisticsPeriod) => void;
  tasks: HistoryTask[];
  taskFilter: TaskFilter;
  onTaskFilterChange: (taskFilter: TaskFilter) => void;
}

function toTaskOption(task: HistoryTask, tasks: HistoryTask[]): PickerOption<string> {
  const isNameReused =
    task.isDeleted && tasks.some(other => !other.isDeleted && other.name === task.name);
  return { value: task.id, label: isNameReused ? `${task.name} (deleted)` : task.name };
}

export function StatisticsFilters(props: StatisticsFiltersProps) {
  const columnStyle = useColumnStyle();
  const taskOptions = props.tasks.map(task => toTaskOption(task, props.tasks));
  return (
    <View style={styles.row}>
      <PickerField
        label="Range"
        options={PERIOD_OPTIONS}
        value={props.period}
        onChange={props.onPeriodChange}
        style={columnStyle}
      />
      <PickerField
        label="Task"
        options={[ALL_TASKS_OPTION, ...taskOptions]}
        value={props.taskFilter ?? ALL_TASKS_OPTION.value}
        onChange={value =>
          props.onTaskFilterChange(value === ALL_TASKS_OPTION.value ? null : value)
        }
        style={columnStyle}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
});
