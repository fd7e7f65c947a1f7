import { useState } from 'react';

import type { LocalDate } from '../../domain/dates';
import { formatDate } from '../../domain/format';
import { toLocalDate } from '../../domain/timeZones';
import { useAppStore } from '../../hooks/useAppStore';
import { ListRow } from '../../ui/ListRow';
import { OptionSheet } from '../../ui/OptionSheet';
import { ExportProgress } from '../shared/ExportProgress';
import { ImportSheet } from './ImportSheet';
import { SettingsGroup } from './SettingsGroup';

function describeLastExport(exportedAt: string | null, today: LocalDate, timeZone: string): string {
  if (exportedAt === null) {
    return 'No backup yet';
  }
  const date = toLocalDate(Date.parse(exportedAt), timeZone);
  const isThisYear = date.slice(0, 4) === today.slice(0, 4);
  const dateText = date === today ? 'today' : formatDate(date, isThisYear ? 'dayMonth' : 'short');
  return `Last exported ${dateText}`;
}

export function HistorySettings() {
  const lastExportText = useAppStore(({ data, today, timeZone }) =>
    describeLastExport(data.settings.lastExportedAt, today, timeZone),
  );
  const isExporting = useAppStore(state => state.exportProgress !== null);
  const exportHistory = useAppStore(state => state.exportHistory);
  const startImport = useAppStore(state => state.startImport);
  const [isChoosingFormat, setIsChoosingFormat] = useState(false);

  return (
    <SettingsGroup title="Your history">
      <ListRow
        isGrouped
        badge={{ color: 'green', icon: 'share' }}
        title="Export"
        subtitle={isExporting ? <ExportProgress /> : lastExportText}
        onPress={isExporting ? undefined : () => setIsChoosingFormat(true)}
      />
      <ListRow
        isGrouped
        badge={{ color: 'rose', icon: 'download' }}
        title="Import"
        subtitle="Rondo, Loop or Simple Time Tracker"
        isDisabled={isExporting}
        onPress={() => void startImport()}
      />
      <OptionSheet
        isVisible={isChoosingFormat}
        onDismiss={() => setIsChoosingFormat(false)}
        title="Export your history"
        subtitle="Keep the file somewhere other than this phone."
        options={[
          {
            label: 'Backup (JSON)',
            description: 'Everything, to import on this phone or another',
            badge: { color: 'green', icon: 'shield-check' },
            onPress: () => void exportHistory('json'),
          },
          {
            label: 'Spreadsheet (CSV)',
            description: 'One row for each entry. It cannot be imported.',
            badge: { color: 'sky', icon: 'columns' },
            onPress: () => void exportHistory('csv'),
          },
        ]}
      />
      <ImportSheet />
    </SettingsGroup>
  );
}
