import { StyleSheet, View } from 'react-native';

import { useAppStore } from '../../hooks/useAppStore';
import { AppText } from '../../ui/AppText';
import { ProgressBar } from '../../ui/ProgressBar';
import { SPACING } from '../../ui/theme/tokens';

/** The progress of the running export, as the subtitle of the row that started it. */
export function ExportProgress() {
  const progress = useAppStore(state => state.exportProgress ?? 1);
  return (
    <View style={styles.column}>
      <AppText variant="caption" color="onSurfaceVariant">
        Preparing the file…
      </AppText>
      <ProgressBar label="Export progress" progress={progress} height={6} />
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: SPACING.xs },
});
