import { Keyboard, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { AppText } from './AppText';
import { FieldGroup } from './FieldGroup';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { PressableScale } from './PressableScale';
import { FIELD_HEIGHT, SPACING } from './theme/tokens';
import { FIELD_PADDING, useFieldBoxStyle } from './useFieldBoxStyle';

export interface FieldButtonProps {
  /** The accessible name is `<label>, <value or placeholder>`. */
  label: string;
  isLabelHidden?: boolean;
  value: string | null;
  placeholder?: string;
  /** Shows the value in bold, as for a filter. */
  isEmphasized?: boolean;
  icon?: IconName;
  onPress: () => void;
  /** While there is a value, replaces the icon with a button named `Clear <label>`. */
  onClear?: () => void;
  error?: string;
  style?: StyleProp<ViewStyle>;
}

/** A button that looks like an input and opens a picker. */
export function FieldButton({
  label,
  isLabelHidden = false,
  value,
  placeholder = 'Not set',
  isEmphasized = false,
  icon = 'chevron-down',
  onPress,
  onClear,
  error,
  style,
}: FieldButtonProps) {
  const boxStyle = useFieldBoxStyle({ hasError: Boolean(error) });
  const isClearable = onClear !== undefined && value !== null;
  const handlePress = () => {
    Keyboard.dismiss();
    onPress();
  };
  return (
    <FieldGroup label={isLabelHidden ? undefined : label} error={error} style={style}>
      <View style={boxStyle}>
        <PressableScale
          role="button"
          label={`${label}, ${value ?? placeholder}`}
          onPress={handlePress}
          pressedScale={0.98}
          style={[styles.button, !isClearable && styles.endPadding]}
        >
          <AppText
            variant={isEmphasized ? 'bodyStrong' : 'body'}
            color={value === null ? 'onSurfaceVariant' : 'onSurface'}
            numberOfLines={2}
            style={styles.value}
          >
            {value ?? placeholder}
          </AppText>
          {!isClearable && (
            <Icon name={icon} size={18} color={isEmphasized ? 'onSurface' : 'onSurfaceVariant'} />
          )}
        </PressableScale>
        {isClearable && (
          <IconButton
            variant="plain"
            icon="x"
            iconSize={18}
            color="onSurfaceVariant"
            label={`Clear ${label.toLowerCase()}`}
            onPress={onClear}
          />
        )}
      </View>
    </FieldGroup>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    minHeight: FIELD_HEIGHT - 2,
    paddingLeft: FIELD_PADDING,
    paddingVertical: 2,
  },
  endPadding: { paddingRight: FIELD_PADDING },
  value: { flex: 1 },
});
