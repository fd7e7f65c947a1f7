import { useEffect } from 'react';

import { scheduleFormSchema } from '../../domain/forms/scheduleForm';
import { ConfirmDialog } from '../../ui/ConfirmDialog';
import { FormInput } from '../../ui/FormInput';
import { useZodForm } from '../../ui/useZodForm';

interface ScheduleNameDialogProps {
  isVisible: boolean;
  /** With it the dialog renames a schedule; without it, it names a new one. */
  currentName?: string;
  onDismiss: () => void;
  /** Called after `onDismiss`, with a valid name. */
  onSubmit: (name: string) => void;
}

export function ScheduleNameDialog({
  isVisible,
  currentName,
  onDismiss,
  onSubmit,
}: ScheduleNameDialogProps) {
  const form = useZodForm(scheduleFormSchema, { name: '' });
  const { reset } = form;
  useEffect(() => {
    if (isVisible) {
      reset({ name: currentName ?? '' });
    }
  }, [isVisible, currentName, reset]);

  const submitName = form.createSubmitHandler(({ name }) => {
    onDismiss();
    onSubmit(name);
  });
  const isNew = currentName === undefined;

  return (
    <ConfirmDialog
      isVisible={isVisible}
      onDismiss={onDismiss}
      title={isNew ? 'New schedule' : 'Rename schedule'}
      message={isNew ? 'A schedule groups tasks, so you can pause them together.' : undefined}
      confirmLabel={isNew ? 'Create' : 'Save'}
      onConfirm={submitName}
    >
      <FormInput
        form={form}
        name="name"
        label="Schedule name"
        placeholder="e.g. Fitness"
        autoFocus
        onSubmitEditing={submitName}
      />
    </ConfirmDialog>
  );
}
