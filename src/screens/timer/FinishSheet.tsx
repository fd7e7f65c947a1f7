import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { EventDetails } from '../../domain/events';
import { formatDiaryDate, formatDuration } from '../../domain/format';
import { eventDetailsFormSchema } from '../../domain/forms/eventDetailsForm';
import { exceedsMaxDuration, toFinishFormValues } from '../../domain/forms/finishForm';
import type { TimerSession } from '../../domain/schemas';
import { getFinishedDurationSec } from '../../domain/timerReading';
import { useAppStore } from '../../hooks/useAppStore';
import { useTaskAppearance } from '../../hooks/useTask';
import { useTimeFormat } from '../../hooks/useTimeFormat';
import { Button } from '../../ui/Button';
import { ConfirmDialog } from '../../ui/ConfirmDialog';
import { NoticeBanner } from '../../ui/NoticeBanner';
import { Sheet } from '../../ui/Sheet';
import { SPACING } from '../../ui/theme/tokens';
import { useHaptics } from '../../ui/useHaptics';
import { useZodForm } from '../../ui/useZodForm';
import { EventDetailsFields } from '../shared/EventDetailsFields';

export function FinishSheet({ session, isVisible }: { session: TimerSession; isVisible: boolean }) {
  const { color, icon } = useTaskAppearance(session.taskId);
  const { formatTimestamp } = useTimeFormat();
  const today = useAppStore(state => state.today);
  const discardSession = useAppStore(state => state.discardSession);
  const [isDiscardPromptVisible, setIsDiscardPromptVisible] = useState(false);
  const dateText = session.date === today ? '' : `${formatDiaryDate(session.date, today)}, `;

  const showDiscardPrompt = () => setIsDiscardPromptVisible(true);
  const handleDiscard = () => {
    setIsDiscardPromptVisible(false);
    discardSession();
  };

  return (
    <>
      <Sheet
        isVisible={isVisible}
        isDismissible={false}
        onDismiss={showDiscardPrompt}
        title={exceedsMaxDuration(session) ? 'Timer left running?' : 'Nice work'}
        subtitle={`${session.taskName} · started ${dateText}${formatTimestamp(session.startedAt)}`}
        badge={{ color, icon }}
      >
        <FinishForm session={session} onDiscard={showDiscardPrompt} />
      </Sheet>
      <ConfirmDialog
        isVisible={isDiscardPromptVisible}
        title="Discard this practice?"
        message="Its time, repetitions and note will not be saved."
        confirmLabel="Discard"
        cancelLabel="Keep"
        isDestructive
        onConfirm={handleDiscard}
        onDismiss={() => setIsDiscardPromptVisible(false)}
      />
    </>
  );
}

function FinishForm({ session, onDiscard }: { session: TimerSession; onDiscard: () => void }) {
  const haptics = useHaptics();
  const saveSession = useAppStore(state => state.saveSession);
  const showToast = useAppStore(state => state.showToast);
  const form = useZodForm(eventDetailsFormSchema, toFinishFormValues(session));

  const handleSave = (details: EventDetails) => {
    haptics.trigger('success');
    showToast({ message: `Saved ${formatDuration(details.durationSec)} of ${session.taskName}` });
    saveSession(details);
  };

  return (
    <>
      {exceedsMaxDuration(session) && (
        <NoticeBanner
          icon="hourglass"
          title={`It ran for ${formatDuration(getFinishedDurationSec(session))}`}
          text="An entry can be 24 hours at most. Enter how long you really practised."
        />
      )}
      <EventDetailsFields form={form} />
      <View style={styles.actions}>
        <Button variant="outlined" label="Discard" onPress={onDiscard} style={styles.action} />
        <Button label="Save" onPress={form.createSubmitHandler(handleSave)} style={styles.action} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  // Buttons whose labels do not fit side by side wrap, with Save on top.
  actions: { flexDirection: 'row', flexWrap: 'wrap-reverse', gap: SPACING.md },
  action: { flexGrow: 1, minWidth: '45%' },
});
