import { useIsFocused } from '@react-navigation/native';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { describeCounts, describeOrigin } from '../../domain/transfer/describeImport';
import { INVALID_FILE_MESSAGE } from '../../domain/transfer/ImportRefusal';
import { useAppStore } from '../../hooks/useAppStore';
import { useStackNavigation } from '../../navigation/useStackNavigation';
import type { ImportState } from '../../store/transferImportSlice';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { ProgressBar } from '../../ui/ProgressBar';
import type { SheetProps } from '../../ui/Sheet';
import { Sheet } from '../../ui/Sheet';
import { SPACING } from '../../ui/theme/tokens';
import { useTheme } from '../../ui/theme/useTheme';
import { ImportPreviewContent } from './ImportPreviewContent';

type SheetContent = Pick<SheetProps, 'title' | 'subtitle' | 'badge' | 'children'>;
type DoneState = Extract<ImportState, { status: 'done' }>;

const FILE_BADGE = { color: 'teal', icon: 'file-text' } as const;

function describeResult({ mode, source, counts }: DoneState): string {
  const countsText = describeCounts(counts);
  if (countsText === '') {
    return mode === 'merge'
      ? 'Everything in the file was already on this phone.'
      : 'The file had no history, so this phone now has none.';
  }
  const resultText = mode === 'merge' ? `Added ${countsText}.` : `Imported ${countsText}.`;
  return source === 'simpleTimeTracker' && counts.scheduleCount > 0
    ? `${resultText} The schedule is paused: resume it in Schedule to plan these tasks.`
    : resultText;
}

/** Every step of an import, from reading the file to the result. */
export function ImportSheet() {
  const importState = useAppStore(state => state.importState);
  const startImport = useAppStore(state => state.startImport);
  const closeImport = useAppStore(state => state.closeImport);
  const navigation = useStackNavigation();
  // The preview is hidden, not closed, while the user stops a running timer.
  const isFocused = useIsFocused();
  const { colors } = useTheme();

  function getFailureContent(title: string, reason: string, retryLabel: string): SheetContent {
    return {
      title,
      badge: { color: 'rose', icon: 'alert' },
      children: (
        <>
          <View accessible role="alert" style={styles.reason}>
            <AppText>{reason}</AppText>
            <AppText variant="caption" color="onSurfaceVariant">
              Nothing on this phone was changed.
            </AppText>
          </View>
          <Button label={retryLabel} onPress={() => void startImport()} />
          <Button variant="outlined" label="Close" onPress={closeImport} />
        </>
      ),
    };
  }

  function getContent(): SheetContent | null {
    switch (importState.status) {
      case 'idle':
      case 'picking':
        return null;
      case 'reading':
        return {
          title: 'Reading your file',
          subtitle: importState.fileName,
          badge: FILE_BADGE,
          children: (
            <>
              <ProgressBar label="Import progress" progress={importState.progress} />
              <AppText variant="caption" color="onSurfaceVariant">
                Nothing changes until you choose Merge or Replace.
              </AppText>
              <Button variant="outlined" label="Cancel" onPress={closeImport} />
            </>
          ),
        };
      case 'preview':
        return {
          title: 'Import this history?',
          subtitle: describeOrigin(importState.preview),
          badge: FILE_BADGE,
          children: (
            <ImportPreviewContent
              preview={importState.preview}
              onOpenTimer={() => navigation.navigate('Timer', {})}
            />
          ),
        };
      case 'saving':
        return {
          title: 'Saving your history',
          subtitle: 'This only takes a moment.',
          badge: FILE_BADGE,
          children: <ActivityIndicator aria-label="Saving" size="large" color={colors.chart} />,
        };
      case 'done':
        return {
          title: importState.mode === 'merge' ? 'History merged' : 'History replaced',
          badge: { color: 'green', icon: 'circle-check' },
          children: (
            <>
              <AppText role="alert">{describeResult(importState)}</AppText>
              <Button label="Done" onPress={closeImport} />
            </>
          ),
        };
      case 'refused':
        return getFailureContent(INVALID_FILE_MESSAGE, importState.reason, 'Choose another file');
      case 'readFailed':
        return getFailureContent(
          'Could not read this file',
          'If it is in cloud storage, download it to this phone first.',
          'Try again',
        );
      case 'writeFailed':
        return getFailureContent(
          'Could not save the import',
          'Free up some space on this phone, then import the file again.',
          'Try again',
        );
    }
  }

  const content = getContent();
  return (
    <Sheet
      isVisible={content !== null && isFocused}
      isDismissible={importState.status !== 'saving'}
      onDismiss={closeImport}
      {...(content ?? { children: null })}
    />
  );
}

const styles = StyleSheet.create({
  reason: { gap: SPACING.sm },
});
