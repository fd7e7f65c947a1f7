import { useImperativeHandle, useRef, useState, type ReactNode, type Ref } from 'react';
import {
  Pressable,
  StyleSheet,
  TextInput,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';
import { AppText } from './AppText';
import { FieldGroup } from './FieldGroup';
import { Icon, type IconName } from './Icon';
import { FIELD_HEIGHT, SPACING } from './theme/tokens';
import { MAX_FONT_SCALE, TYPE_SCALE } from './theme/typography';
import { useTheme } from './theme/useTheme';
import { FIELD_PADDING, useFieldBoxStyle } from './useFieldBoxStyle';

export interface InputBoxProps extends Omit<TextInputProps, 'style'> {
  /** Shown in uppercase above the box, and the default accessible name. */
  label: string;
  isLabelHidden?: boolean;
  accessibleName?: string;
  /** A unit or hint at the end of the box, such as "min" or "optional". */
  suffix?: string;
  icon?: IconName;
  /** A control at the end of the box, such as a plain `IconButton`. */
  trailing?: ReactNode;
  /** Shows the number pad and selects the text on focus. */
  isNumeric?: boolean;
  error?: string;
  /** Marks the box as invalid but omits the message, for a row that shows it in a `FieldGroup`. */
  isErrorHidden?: boolean;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<Pick<TextInput, 'focus'>>;
}

/** A labelled text input outside a form, such as a search box. In a form, use `FormInput`. */
export function InputBox({
  label,
  isLabelHidden = false,
  accessibleName = label,
  suffix,
  icon,
  trailing,
  isNumeric = false,
  error,
  isErrorHidden = false,
  style,
  ref,
  onFocus,
  onBlur,
  ...inputProps
}: InputBoxProps) {
  const { colors, colorScheme } = useTheme();
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  const boxStyle = useFieldBoxStyle({ hasError: Boolean(error), isFocused });
  const focusInput = () => inputRef.current?.focus();
  useImperativeHandle(ref, () => ({ focus: focusInput }), []);

  return (
    <FieldGroup
      label={isLabelHidden ? undefined : label}
      error={isErrorHidden ? undefined : error}
      style={style}
    >
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={focusInput}
        style={[boxStyle, styles.box, !trailing && styles.endPadding]}
      >
        {icon && <Icon name={icon} size={18} color="onSurfaceVariant" />}
        <TextInput
          ref={inputRef}
          aria-label={accessibleName}
          accessibilityHint={error}
          inputMode={isNumeric ? 'numeric' : undefined}
          selectTextOnFocus={isNumeric}
          keyboardAppearance={colorScheme}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.onSurfaceVariant}
          selectionColor={colors.brand}
          cursorColor={colors.primary}
          {...inputProps}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            inputProps.multiline && styles.multiline,
            { color: colors.onSurface },
          ]}
        />
        {suffix !== undefined && (
          <AppText variant="caption" color="onSurfaceVariant" maxFontSizeMultiplier={1.3}>
            {suffix}
          </AppText>
        )}
        {trailing}
      </Pressable>
    </FieldGroup>
  );
}

const styles = StyleSheet.create({
  box: { gap: SPACING.sm, paddingLeft: FIELD_PADDING },
  endPadding: { paddingRight: FIELD_PADDING },
  // No lineHeight: on iOS it moves the text of a single-line input off centre.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: FIELD_HEIGHT - 2,
    padding: 0,
    fontFamily: TYPE_SCALE.body.fontFamily,
    fontSize: TYPE_SCALE.body.fontSize,
  },
  multiline: {
    minHeight: 94,
    maxHeight: 180,
    paddingTop: 14,
    paddingBottom: 14,
    textAlignVertical: 'top',
  },
});
