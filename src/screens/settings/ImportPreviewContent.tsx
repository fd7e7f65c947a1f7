import { useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { formatInteger } from '../../domain/format';
import { importFormSchema } from '../../domain/forms/importForm';
import { describeChoice, describeReplacement } from '../../domain/transfer/describeImport';
import { describeNotices } from '../../domain/transfer/importNotices';
import type { ImportPreview } from '../../domain/transfer/importPreview';
import { countHistory } from '../../domain/transfer/importPreview';
import { DEFAULT_MINUTES_PER_TICK } from '../../domain/transfer/minutesPerTick';
import { useAppStore } from '../../hooks/useAppStore';
import type { ImportMode } from '../../store/transferImportSlice';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { ConfirmDialog } from '../../ui/ConfirmDialog';
import { FigureRow } from '../../ui/FigureRow';
import { FormInput } from '../../ui/FormInput';
import { Icon } from '../../ui/Icon';
import { NoticeBanner } from '../../ui/NoticeBanner';
import { SPACING } from '../../ui/theme/tokens';
import { useZodForm } from '../../ui/useZodForm';

interface ImportPreviewContentProps {
  preview: ImportPreview;
  onOpenTimer: () => void;
}

function listFigures({ source, fileCounts }: ImportPreview) {
  const figures = [
    { label: 'Schedules', count: fileCounts.scheduleCount, isRondoOnly: true },
    { label: 'Tasks', count: fileCounts.taskCount },
    { label: 'Entries', count: fileCounts.eventCount },
    { label: 'Awards', count: fileCounts.awardCount, isRondoOnly: true },
  ];
  return figures
    .filter(({ isRondoOnly }) => source === 'rondo' || !isRondoOnly)
    .map(({ label, count }) => ({ label, value: formatInteger(count) }));
}

export function ImportPreviewContent({ preview, onOpenTimer }: ImportPreviewContentProps) {
  const data = useAppStore(state => state.data);
  const commitImport = useAppStore(state => state.commitImport);
  const [isConfirming, setIsConfirming] = useState(false);
  const form = useZodForm(importFormSchema, { minutesPerTick: String(DEFAULT_MINUTES_PER_TICK) });
  const ownCounts = countHistory(data);
  const notices = describeNotices(preview.notices);

  const createCommitHandler = (mode: ImportMode) =>
    form.createSubmitHandler(({ minutesPerTick }) => commitImport(mode, minutesPerTick));

  const confirmReplace = form.createSubmitHandler(() => {
    Keyboard.dismiss();
    setIsConfirming(true);
  });

  return (
    <>
      <FigureRow hasPanel figures={listFigures(preview)} />
      {notices.length > 0 && (
        <View style={styles.notices}>
          {notices.map(notice => (
            <View key={notice} style={styles.notice}>
              <Icon name="info" size={16} color="onSurfaceVariant" />
              <AppText variant="caption" style={styles.noticeText}>
                {notice}
              </AppText>
            </View>
          ))}
        </View>
      )}
      {preview.needsMinutesPerTick && (
        <View style={styles.notices}>
          <FormInput
            form={form}
            name="minutesPerTick"
            label="Minutes per tick"
            suffix="min"
            isNumeric
          />
          <AppText variant="caption" color="onSurfaceVariant">
            Loop does not record how long a habit took, so each tick counts as this long.
          </AppText>
        </View>
      )}
      <AppText variant="caption" color="onSurfaceVariant">
        {describeChoice(preview, ownCounts)}
      </AppText>
      {data.session && (
        <NoticeBanner
          icon="timer"
          title="Replace is waiting for your timer"
          text={`Finish ${data.session.taskName} first. This file stays ready here in Settings.`}
          action={{ label: 'Open timer', onPress: onOpenTimer }}
        />
      )}
      <View style={styles.actions}>
        <Button label="Merge" onPress={createCommitHandler('merge')} />
        <Button
          variant="danger"
          label="Replace"
          isDisabled={data.session !== null}
          onPress={confirmReplace}
        />
      </View>
      <ConfirmDialog
        isVisible={isConfirming}
        onDismiss={() => setIsConfirming(false)}
        title="Replace your history?"
        message={describeReplacement(ownCounts)}
        confirmLabel="Replace"
        isDestructive
        onConfirm={createCommitHandler('replace')}
      />
    </>
  );
}

const styles = StyleSheet.create({
  notices: { gap: 6 },
  notice: { flexDirection: 'row', gap: SPACING.sm },
  noticeText: { flex: 1 },
  actions: { gap: 10 },
});
