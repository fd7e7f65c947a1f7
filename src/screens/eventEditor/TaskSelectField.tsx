import { useState } from 'react';

import { formatDuration } from '../../domain/format';
import { SECONDS_PER_MINUTE } from '../../domain/dates';
import type { Task } from '../../domain/schemas';
import { FieldButton } from '../../ui/FieldButton';
import { OptionSheet } from '../../ui/OptionSheet';

interface TaskSelectFieldProps {
  tasks: Task[];
  selectedTask: Task | undefined;
  error?: string;
  onSelect: (task: Task) => void;
}

export function TaskSelectField({ tasks, selectedTask, error, onSelect }: TaskSelectFieldProps) {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <>
      <FieldButton
        label="Task"
        value={selectedTask?.name ?? null}
        placeholder="What did you practise?"
        error={error}
        onPress={() => setIsSheetVisible(true)}
      />
      <OptionSheet
        isVisible={isSheetVisible}
        onDismiss={() => setIsSheetVisible(false)}
        title="What did you practise?"
        options={tasks.map(task => ({
          key: task.id,
          label: task.name,
          description: task.archived
            ? 'Archived'
            : formatDuration(task.plannedMinutes * SECONDS_PER_MINUTE),
          badge: { color: task.color, icon: task.icon },
          isSelected: task.id === selectedTask?.id,
          onPress: () => onSelect(task),
        }))}
      />
    </>
  );
}
