import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAppStore } from '../../hooks/useAppStore';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Placeholder } from '../../ui/Placeholder';
import { ScreenFrame } from '../../ui/ScreenFrame';
import { GUTTER, SPACING } from '../../ui/theme/tokens';
import { useAnnouncement } from '../../ui/useAnnouncement';
import { RecoveryExports } from './RecoveryExports';

const CONTENT_BY_CAUSE = {
  unreadable: {
    icon: 'alert',
    color: 'amber',
    title: 'Rondo can’t read your history',
    text: 'Nothing has been changed or deleted. This may be temporary, so try again first.',
    retryFailureText: 'It still can’t be read. Export your history below.',
  },
  newerFormat: {
    icon: 'arrow-up',
    color: 'indigo',
    title: 'Update Rondo to continue',
    text: 'A newer version of Rondo saved your history. It is untouched, and opens once you update the app.',
    retryFailureText: 'This version still can’t open it. Update Rondo first.',
  },
  renderError: {
    icon: 'alert',
    color: 'amber',
    title: 'Something went wrong',
    text: 'Rondo could not show this screen. Your history has not been changed.',
    retryFailureText: 'It happened again. Close Rondo and open it again.',
  },
} as const;

interface RecoveryScreenProps {
  cause: keyof typeof CONTENT_BY_CAUSE;
  onRetry: () => void;
  /** For `renderError`, where a failed retry mounts this screen anew. */
  hasRetried?: boolean;
}

/** Shown instead of the app when the data cannot be loaded or rendered. It never writes to storage. */
export function RecoveryScreen({ cause, onRetry, hasRetried = false }: RecoveryScreenProps) {
  const { retryFailureText, ...placeholderProps } = CONTENT_BY_CAUSE[cause];
  const waitForStorage = useAppStore(state => state.waitForWrites);
  const [retryStatus, setRetryStatus] = useState<'idle' | 'running' | 'failed'>(
    hasRetried ? 'failed' : 'idle',
  );
  useAnnouncement(retryStatus === 'failed' ? retryFailureText : undefined);
  const paddingBottom = useSafeAreaInsets().bottom + SPACING.xl;

  async function retry(): Promise<void> {
    setRetryStatus('running');
    onRetry();
    // A successful retry has unmounted this screen by the time the storage is idle.
    await waitForStorage();
    setRetryStatus('failed');
  }

  return (
    <ScreenFrame>
      <ScrollView contentContainerStyle={[styles.content, { paddingBottom }]}>
        <Placeholder {...placeholderProps} style={styles.placeholder} />
        <Button
          label="Try again"
          icon="rotate-ccw"
          isLoading={retryStatus === 'running'}
          onPress={() => void retry()}
        />
        {retryStatus === 'failed' && (
          <AppText role="alert" variant="caption" color="error" align="center">
            {retryFailureText}
          </AppText>
        )}
        <RecoveryExports />
      </ScrollView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: SPACING.md, paddingHorizontal: GUTTER },
  placeholder: { paddingVertical: SPACING.md },
});
