import { useState } from 'react';

import { useAppStore } from '../../hooks/useAppStore';
import type { SalvageReport } from '../../store/transferExportSlice';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { Sheet } from '../../ui/Sheet';
import { ExportProgress } from '../shared/ExportProgress';
import { describeSalvage } from './describeSalvage';

type ExportKind = 'history' | 'storedData';

const REINSTALL_ADVICE =
  'Check that the file was saved. You can then reinstall Rondo and import it in Settings.';
const NEWER_FORMAT_ADVICE =
  'It may lack what only the newer version can read, so update Rondo rather than reinstall it.';

/** The two ways to get data out when the app cannot open. */
export function RecoveryExports() {
  const exportReadableHistory = useAppStore(state => state.exportReadableHistory);
  const exportStoredValues = useAppStore(state => state.exportStoredValues);
  const isNewerFormat = useAppStore(state => state.loadStatus === 'newerFormat');
  const [runningKind, setRunningKind] = useState<ExportKind | null>(null);
  const [report, setReport] = useState<SalvageReport | null>(null);
  const result = report && describeSalvage(report);

  async function runExport(kind: ExportKind): Promise<void> {
    setRunningKind(kind);
    if (kind === 'history') {
      setReport(await exportReadableHistory());
    } else {
      await exportStoredValues();
    }
    setRunningKind(null);
  }

  const getRowProps = (kind: ExportKind, subtitle: string) => ({
    subtitle: runningKind === kind ? <ExportProgress /> : subtitle,
    isDisabled: runningKind !== null,
    onPress: runningKind === kind ? undefined : () => void runExport(kind),
  });

  return (
    <Card padding="rows">
      <ListRow
        isGrouped
        badge={{ color: 'green', icon: 'share' }}
        title="Export history"
        {...getRowProps('history', 'All that can be read, ready to import')}
      />
      <ListRow
        isGrouped
        badge={{ color: 'slate', icon: 'code' }}
        title="Share stored data"
        {...getRowProps('storedData', 'An exact copy for repair, notes included')}
      />
      <Sheet
        isVisible={report !== null}
        onDismiss={() => setReport(null)}
        title={result?.title}
        badge={
          report?.hasFile ? { color: 'green', icon: 'file-text' } : { color: 'rose', icon: 'alert' }
        }
      >
        <AppText role="alert">{result?.text}</AppText>
        {report?.hasFile && (
          <AppText variant="caption" color="onSurfaceVariant">
            {isNewerFormat ? NEWER_FORMAT_ADVICE : REINSTALL_ADVICE}
          </AppText>
        )}
        <Button label="Done" onPress={() => setReport(null)} />
      </Sheet>
    </Card>
  );
}
