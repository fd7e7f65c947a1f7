import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { ToggleRow } from '../../ui/ToggleRow';
import type { TaskForm } from './useTaskForm';

export function AlertToggles({ form: { control } }: { form: TaskForm }) {
  const { field: soundField } = useController({ control, name: 'sound' });
  const { field: vibrateField } = useController({ control, name: 'vibrate' });
  return (
    <View>
      <ToggleRow title="Sound" value={soundField.value} onChange={soundField.onChange} />
      <ToggleRow title="Vibration" value={vibrateField.value} onChange={vibrateField.onChange} />
    </View>
  );
}
