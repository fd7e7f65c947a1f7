import { useState } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { FieldGroup } from '../../ui/FieldGroup';
import { FormInput } from '../../ui/FormInput';
import { Icon } from '../../ui/Icon';
import { PressableScale } from '../../ui/PressableScale';
import { RowContent } from '../../ui/RowContent';
import { SPACING } from '../../ui/theme/tokens';
import { AlertToggles } from './AlertToggles';
import type { TaskForm } from './useTaskForm';

const FIELD_NAMES_BY_MODE = {
  plain: ['priorHours'],
  interval: ['prepareSec', 'roundNames', 'priorHours'],
} as const;

const SUMMARY_BY_MODE = {
  plain: 'Sound, vibration, hours so far',
  interval: 'Get ready, round names, hours so far',
};

function FieldHint({ text }: { text: string }) {
  return (
    <AppText variant="caption" color="onSurfaceVariant">
      {text}
    </AppText>
  );
}

function IntervalOptions({ form }: { form: TaskForm }) {
  return (
    <>
      <FormInput
        form={form}
        name="prepareSec"
        label="Get ready"
        accessibleName="Get-ready seconds"
        placeholder="0"
        suffix="s before round 1"
        nextField="roundNames"
        isNumeric
      />
      <FieldGroup>
        <FormInput
          form={form}
          name="roundNames"
          label="Round names"
          placeholder={'Left\nRight'}
          multiline
        />
        <FieldHint text="One name on each line. They repeat over the rounds." />
      </FieldGroup>
    </>
  );
}

/** The rarely used fields. They start collapsed unless one has a value. */
export function MoreOptions({ form }: { form: TaskForm }) {
  const { control } = form;
  const mode = useWatch({ control, name: 'mode' });
  const { errors } = useFormState({ control });
  const fieldNames = FIELD_NAMES_BY_MODE[mode];
  const [isExpanded, setIsExpanded] = useState(() =>
    fieldNames.some(name => form.getValues(name) !== ''),
  );

  // Stored in state, so that the section does not collapse while the error is being corrected.
  if (!isExpanded && fieldNames.some(name => errors[name])) {
    setIsExpanded(true);
  }

  return (
    <Card padding="none">
      <PressableScale
        role="button"
        label="More options"
        aria-expanded={isExpanded}
        pressedScale={1}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.header}
      >
        <RowContent badgeSize={0} title="More options" subtitle={SUMMARY_BY_MODE[mode]} />
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="onSurfaceVariant" />
      </PressableScale>
      {isExpanded && (
        <View style={styles.fields}>
          {mode === 'interval' ? (
            <IntervalOptions form={form} />
          ) : (
            <FieldGroup label="At the planned time">
              <AlertToggles form={form} />
            </FieldGroup>
          )}
          <FieldGroup>
            <FormInput
              form={form}
              name="priorHours"
              label="Hours practised before Rondo"
              placeholder="0"
              suffix="h"
              isNumeric
            />
            <FieldHint text="They count toward your milestones and 10,000 hours." />
          </FieldGroup>
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  fields: { gap: SPACING.md, padding: SPACING.lg, paddingTop: SPACING.xs },
});
