import { StyleSheet, View } from 'react-native';

import type { TaskAppearance, TaskColor, TaskIcon } from '../../domain/appearance';
import { TASK_COLORS, TASK_ICONS } from '../../domain/appearance';
import { Button } from '../../ui/Button';
import { FieldGroup } from '../../ui/FieldGroup';
import { Icon } from '../../ui/Icon';
import { PressableScale } from '../../ui/PressableScale';
import { Sheet } from '../../ui/Sheet';
import { CORNERS, FIELD_HEIGHT, MIN_TARGET_SIZE } from '../../ui/theme/tokens';
import { useTheme } from '../../ui/theme/useTheme';

interface AppearanceSheetProps {
  isVisible: boolean;
  onDismiss: () => void;
  appearance: TaskAppearance;
  onColorChange: (color: TaskColor) => void;
  onIconChange: (icon: TaskIcon) => void;
}

function capitalizeWord(word: string): string {
  return word.charAt(0).toUpperCase() + word.slice(1);
}

export function AppearanceSheet({
  isVisible,
  onDismiss,
  appearance,
  onColorChange,
  onIconChange,
}: AppearanceSheetProps) {
  const { taskColors } = useTheme();
  const palette = taskColors[appearance.color];

  return (
    <Sheet isVisible={isVisible} onDismiss={onDismiss} title="Colour and icon" badge={appearance}>
      <FieldGroup label="Colour">
        <View role="radiogroup" aria-label="Colour" style={styles.grid}>
          {TASK_COLORS.map(color => (
            <PressableScale
              key={color}
              role="radio"
              label={capitalizeWord(color)}
              aria-checked={color === appearance.color}
              haptic="selection"
              onPress={() => onColorChange(color)}
              style={styles.colorTarget}
            >
              <View style={[styles.swatch, { backgroundColor: taskColors[color].fill }]}>
                {color === appearance.color && (
                  <Icon name="check" color={palette.onFill} strokeWidth={2.8} />
                )}
              </View>
            </PressableScale>
          ))}
        </View>
      </FieldGroup>
      <FieldGroup label="Icon">
        <View role="radiogroup" aria-label="Icon" style={styles.grid}>
          {TASK_ICONS.map(icon => {
            const isSelected = icon === appearance.icon;
            return (
              <PressableScale
                key={icon}
                role="radio"
                label={capitalizeWord(icon)}
                aria-checked={isSelected}
                haptic="selection"
                onPress={() => onIconChange(icon)}
                style={[
                  styles.iconTarget,
                  isSelected && { backgroundColor: palette.tint, borderColor: palette.fill },
                ]}
              >
                <Icon
                  name={icon}
                  size={22}
                  color={isSelected ? palette.text : 'onSurfaceVariant'}
                />
              </PressableScale>
            );
          })}
        </View>
      </FieldGroup>
      <Button label="Done" onPress={onDismiss} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  colorTarget: { width: '25%', height: MIN_TARGET_SIZE, padding: 4 },
  swatch: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: CORNERS.badge },
  iconTarget: {
    alignItems: 'center',
    justifyContent: 'center',
    width: '16.6%',
    height: FIELD_HEIGHT,
    borderWidth: 1.5,
    borderColor: 'transparent',
    borderRadius: CORNERS.badge,
  },
});
