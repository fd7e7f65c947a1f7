import { useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { suggestTaskIcon } from '../../domain/appearance';
import { FieldGroup } from '../../ui/FieldGroup';
import { Icon } from '../../ui/Icon';
import { PressableScale } from '../../ui/PressableScale';
import { TaskBadge } from '../../ui/TaskBadge';
import { CORNERS, FIELD_HEIGHT } from '../../ui/theme/tokens';
import { useTheme } from '../../ui/theme/useTheme';
import { AppearanceSheet } from './AppearanceSheet';
import type { TaskForm } from './useTaskForm';

export function AppearanceField({ form: { control } }: { form: TaskForm }) {
  const { colors } = useTheme();
  const name = useWatch({ control, name: 'name' });
  const { field: colorField } = useController({ control, name: 'color' });
  const { field: iconField } = useController({ control, name: 'icon' });
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const appearance = { color: colorField.value, icon: iconField.value ?? suggestTaskIcon(name) };

  return (
    <FieldGroup label="Icon">
      <PressableScale
        role="button"
        label="Colour and icon"
        onPress={() => setIsSheetVisible(true)}
        style={styles.button}
      >
        <TaskBadge {...appearance} size={FIELD_HEIGHT} />
        <View
          style={[styles.mark, { backgroundColor: colors.surface, borderColor: colors.outline }]}
        >
          <Icon name="pencil" size={10} color="onSurfaceVariant" strokeWidth={2.4} />
        </View>
      </PressableScale>
      <AppearanceSheet
        isVisible={isSheetVisible}
        onDismiss={() => setIsSheetVisible(false)}
        appearance={appearance}
        onColorChange={colorField.onChange}
        onIconChange={iconField.onChange}
      />
    </FieldGroup>
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'flex-start' },
  mark: {
    position: 'absolute',
    right: -4,
    bottom: -4,
    padding: 3,
    borderWidth: 1,
    borderRadius: CORNERS.pill,
  },
});
