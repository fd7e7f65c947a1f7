import { useImperativeHandle, useRef, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';

import type { TaskForm } from './useTaskForm';

interface ScrollTargetProps {
  form: TaskForm;
  name: 'weekdays' | 'startTime';
  onScrollRequest: (offsetY: number) => void;
  children: ReactNode;
}

/**
 * A failed submit focuses the first invalid field. For a field that has no text input, this
 * scrolls it into view instead. It must be a direct child of the scroll content.
 */
export function ScrollTarget({ form, name, onScrollRequest, children }: ScrollTargetProps) {
  const { field } = useController({ control: form.control, name });
  const offsetRef = useRef(0);
  useImperativeHandle(field.ref, () => ({ focus: () => onScrollRequest(offsetRef.current) }));
  return (
    <View
      onLayout={event => {
        offsetRef.current = event.nativeEvent.layout.y;
      }}
    >
      {children}
    </View>
  );
}
