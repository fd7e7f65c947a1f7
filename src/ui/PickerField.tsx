import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import { Platform, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { AppText } from './AppText';
import { Button } from './Button';
import { FieldButton } from './FieldButton';
import { Icon } from './Icon';
import { Sheet } from './Sheet';
import { CORNERS, SPACING } from './theme/tokens';
import { FONT_FAMILIES, TYPE_SCALE } from './theme/typography';
import { useTheme } from './theme/useTheme';
import { FIELD_PADDING, useFieldBoxStyle } from './useFieldBoxStyle';

const DROPDOWN_FONT = { fontFamily: FONT_FAMILIES.medium, fontSize: TYPE_SCALE.body.fontSize };

export interface PickerOption<Value extends string> {
  value: Value;
  label: string;
}

interface PickerFieldProps<Value extends string> {
  /** The title of the sheet on iOS. The accessible name is `<label>, <selected option>`. */
  label: string;
  options: readonly PickerOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  style?: StyleProp<ViewStyle>;
}

type PresentationProps<Value extends string> = PickerFieldProps<Value> & { valueLabel: string };

/** A filter field on the platform's picker: a wheel in a sheet on iOS, otherwise a dropdown. */
export function PickerField<Value extends string>(props: PickerFieldProps<Value>) {
  const valueLabel = props.options.find(option => option.value === props.value)?.label ?? '';
  return Platform.OS === 'ios' ? (
    <WheelField {...props} valueLabel={valueLabel} />
  ) : (
    <DropdownField {...props} valueLabel={valueLabel} />
  );
}

function WheelField<Value extends string>(props: PresentationProps<Value>) {
  const { label, options, value, valueLabel, onChange, style } = props;
  const { colors } = useTheme();
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = () => setIsOpen(false);
  return (
    <>
      <FieldButton
        label={label}
        isLabelHidden
        isEmphasized
        value={valueLabel}
        onPress={() => setIsOpen(true)}
        style={style}
      />
      <Sheet isVisible={isOpen} onDismiss={closeSheet} title={label} isContentDraggable={false}>
        <Picker
          accessibilityLabel={label}
          selectedValue={value}
          onValueChange={nextValue => onChange(nextValue)}
          itemStyle={[styles.wheelItem, { color: colors.onSurface }]}
        >
          {options.map(option => (
            <Picker.Item key={option.value} {...option} />
          ))}
        </Picker>
        <Button label="Done" onPress={closeSheet} />
      </Sheet>
    </>
  );
}

/**
 * The native control cannot take the field's shape or arrow, so an opaque face covers it. Hiding
 * it with opacity 0 would also hide it from TalkBack.
 */
function DropdownField<Value extends string>(props: PresentationProps<Value>) {
  const { label, options, value, valueLabel, onChange, style } = props;
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const boxStyle = useFieldBoxStyle({ isFocused });
  // The Android item spreads its style, so this cannot be an array.
  const itemStyle = { ...DROPDOWN_FONT, color: colors.onSurface, backgroundColor: colors.surface };
  return (
    <View style={[styles.dropdown, style]}>
      <Picker
        mode="dropdown"
        accessibilityLabel={`${label}, ${valueLabel}`}
        selectedValue={value}
        onValueChange={nextValue => onChange(nextValue)}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[styles.control, itemStyle]}
      >
        {options.map(option => (
          <Picker.Item key={option.value} {...option} style={itemStyle} />
        ))}
      </Picker>
      <View aria-hidden style={[boxStyle, styles.face]}>
        <AppText variant="bodyStrong" numberOfLines={2} style={styles.value}>
          {valueLabel}
        </AppText>
        <Icon name="chevron-down" size={18} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  wheelItem: { fontFamily: FONT_FAMILIES.medium, fontSize: TYPE_SCALE.heading.fontSize },
  dropdown: { borderRadius: CORNERS.control, overflow: 'hidden' },
  control: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    borderWidth: 0,
  },
  face: { flexGrow: 1, gap: SPACING.xs, paddingHorizontal: FIELD_PADDING, pointerEvents: 'none' },
  value: { flex: 1 },
});
