import { zodResolver } from '@hookform/resolvers/zod';
import { useRef } from 'react';
import { useForm, type DefaultValues, type FieldValues, type UseFormReturn } from 'react-hook-form';
import type { ZodType } from 'zod';
import { useHaptics } from './useHaptics';

export interface ZodForm<Input extends FieldValues, Output = Input> extends UseFormReturn<
  Input,
  unknown,
  Output
> {
  /**
   * Returns a press handler that validates the form and passes the parsed values to `onValid`.
   * Presses are ignored until the promise of `onValid` settles.
   */
  createSubmitHandler: (onValid: (values: Output) => unknown) => () => void;
}

/** A form that validates a field after its first blur. A failed submit focuses the first error. */
export function useZodForm<Input extends FieldValues, Output>(
  schema: ZodType<Output, Input>,
  defaultValues: DefaultValues<NoInfer<Input>>,
): ZodForm<Input, Output> {
  const haptics = useHaptics();
  const isSubmittingRef = useRef(false);
  const form = useForm<Input, unknown, Output>({
    resolver: zodResolver(schema),
    defaultValues,
    mode: 'onTouched',
  });

  const createSubmitHandler = (onValid: (values: Output) => unknown) => () => {
    if (isSubmittingRef.current) {
      return;
    }
    isSubmittingRef.current = true;
    const submitForm = form.handleSubmit(
      values => onValid(values),
      () => haptics.trigger('error'),
    );
    void submitForm().finally(() => {
      isSubmittingRef.current = false;
    });
  };

  return { ...form, createSubmitHandler };
}
