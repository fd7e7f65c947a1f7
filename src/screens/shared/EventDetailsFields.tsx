import { useFormState, type UseFormReturn } from 'react-hook-form';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { EventDetailsFormValues } from '../../domain/forms/eventDetailsForm';
import { DURATION_RANGE_MESSAGE } from '../../domain/forms/eventDetailsForm';
import { FieldGroup } from '../../ui/FieldGroup';
import { FormInput } from '../../ui/FormInput';
import { SPACING } from '../../ui/theme/tokens';

type DetailsForm = UseFormReturn<EventDetailsFormValues, unknown, unknown>;

const DURATION_INPUTS = [
  { unit: 'hours', label: 'Hours', suffix: 'h', nextField: 'durationSec.minutes' },
  { unit: 'minutes', label: 'Minutes', suffix: 'min', nextField: 'durationSec.seconds' },
  { unit: 'seconds', label: 'Seconds', suffix: 's', nextField: 'repetitions' },
] as const;

/** A duration input needs its padding, plus two digits and a unit that grow with the text size. */
const INPUT_PADDING_WIDTH = 40;
const INPUT_TEXT_WIDTH = 43;

interface EventDetailsFieldsProps<Values extends EventDetailsFormValues, Output> {
  /** The result of `useZodForm` for `eventDetailsFormSchema` or a schema that extends it. */
  form: UseFormReturn<Values, unknown, Output>;
}

/** The duration, repetitions and note inputs of an event. */
export function EventDetailsFields<Values extends EventDetailsFormValues, Output>({
  form,
}: EventDetailsFieldsProps<Values, Output>) {
  // `UseFormReturn` is invariant in its values; only the fields of the base schema are used here.
  const detailsForm = form as unknown as DetailsForm;
  return (
    <View style={styles.fields}>
      <DurationInputs form={detailsForm} />
      <FormInput
        form={detailsForm}
        name="repetitions"
        nextField="note"
        label="Repetitions"
        suffix="optional"
        isNumeric
      />
      <FormInput
        form={detailsForm}
        name="note"
        label="Note"
        placeholder="What went well? What comes next?"
        multiline
      />
    </View>
  );
}

function DurationInputs({ form }: { form: DetailsForm }) {
  const flexBasis = INPUT_PADDING_WIDTH + INPUT_TEXT_WIDTH * useWindowDimensions().fontScale;
  const errors = useFormState({ control: form.control }).errors.durationSec;
  const invalidInput = DURATION_INPUTS.find(({ unit }) => errors?.[unit]);
  const message = invalidInput && errors?.[invalidInput.unit]?.message;
  const rangeError = message === DURATION_RANGE_MESSAGE ? message : undefined;

  // The form revalidates only the edited input, but any of the three can correct their sum.
  const revalidateDuration = () => {
    if (invalidInput) {
      void form.trigger('durationSec');
    }
  };

  return (
    <FieldGroup
      label="Duration"
      error={rangeError ?? (invalidInput && `${invalidInput.label}: ${message?.toLowerCase()}`)}
    >
      <View style={styles.durationRow}>
        {DURATION_INPUTS.map(({ unit, ...inputProps }) => (
          <FormInput
            key={unit}
            {...inputProps}
            form={form}
            name={`durationSec.${unit}`}
            groupError={rangeError}
            placeholder="0"
            isNumeric
            isLabelHidden
            isErrorHidden
            onChangeText={revalidateDuration}
            style={[styles.durationInput, { flexBasis }]}
          />
        ))}
      </View>
    </FieldGroup>
  );
}

const styles = StyleSheet.create({
  fields: { gap: SPACING.md },
  durationRow: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  durationInput: { flexGrow: 1, flexShrink: 1 },
});
