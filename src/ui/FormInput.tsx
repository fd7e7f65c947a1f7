import {
  useController,
  type FieldPath,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import { InputBox, type InputBoxProps } from './InputBox';

type ControlledProps = 'value' | 'onChangeText' | 'onBlur' | 'error' | 'ref';

interface FormInputProps<Values extends FieldValues, Output> extends Omit<
  InputBoxProps,
  ControlledProps
> {
  /** The result of `useZodForm`. */
  form: Pick<UseFormReturn<Values, unknown, Output>, 'control' | 'setFocus'>;
  /** A field that holds a string. The schema converts numeric text. */
  name: FieldPath<Values>;
  /** The field that Return moves to. Without it, Return calls `onSubmitEditing`. */
  nextField?: FieldPath<Values>;
  /** An error that this input shares with others. It applies while the field has none of its own. */
  groupError?: string;
  /** Called after the form has stored the new text. */
  onChangeText?: (text: string) => void;
}

/** An `InputBox` bound to a form field. It works the same on a screen, in a sheet and in a dialog. */
export function FormInput<Values extends FieldValues, Output>({
  form,
  name,
  nextField,
  groupError,
  onChangeText,
  ...inputProps
}: FormInputProps<Values, Output>) {
  const { field, fieldState } = useController({ control: form.control, name });
  const returnKeyProps: Partial<InputBoxProps> = nextField
    ? {
        returnKeyType: 'next',
        submitBehavior: 'submit',
        onSubmitEditing: () => form.setFocus(nextField),
      }
    : { returnKeyType: inputProps.multiline ? 'default' : 'done' };
  return (
    <InputBox
      {...returnKeyProps}
      {...inputProps}
      ref={field.ref}
      value={String(field.value ?? '')}
      error={fieldState.error?.message ?? groupError}
      onBlur={field.onBlur}
      onChangeText={text => {
        field.onChange(text);
        onChangeText?.(text);
      }}
    />
  );
}
