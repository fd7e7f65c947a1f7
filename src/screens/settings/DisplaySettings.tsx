import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { useAppStore } from '../../hooks/useAppStore';
import { ListRow } from '../../ui/ListRow';
import { OptionSheet } from '../../ui/OptionSheet';
import { SegmentedButtons } from '../../ui/SegmentedButtons';
import { useIsLargeText } from '../../ui/useIsLargeText';
import { SettingsGroup } from './SettingsGroup';

const WEEK_STARTS = [
  { value: 1, label: 'Mon', accessibleName: 'Monday' },
  { value: 0, label: 'Sun', accessibleName: 'Sunday' },
] as const;

const THEME_OPTIONS = [
  {
    theme: 'system',
    label: 'System',
    description: 'Follows your phone',
    badge: { color: 'slate', icon: 'settings' },
  },
  { theme: 'light', label: 'Light', badge: { color: 'amber', icon: 'sun' } },
  { theme: 'dark', label: 'Dark', badge: { color: 'violet', icon: 'moon' } },
] as const;

export function DisplaySettings() {
  const settings = useAppStore(state => state.data.settings);
  const updateSettings = useAppStore(state => state.updateSettings);
  const [isChoosingTheme, setIsChoosingTheme] = useState(false);
  const isInline = !useIsLargeText();

  const weekStartButtons = (
    <SegmentedButtons
      label="Week starts"
      isCompact={isInline}
      options={WEEK_STARTS}
      value={settings.weekStart}
      onChange={weekStart => updateSettings({ weekStart })}
    />
  );

  return (
    <SettingsGroup title="Display">
      <ListRow
        isGrouped
        badge={{ color: 'sky', icon: 'calendar' }}
        title="Week starts"
        trailing={isInline && weekStartButtons}
        style={styles.weekStart}
      />
      {!isInline && weekStartButtons}
      <ListRow
        isGrouped
        badge={{ color: 'violet', icon: 'moon' }}
        title="Theme"
        value={THEME_OPTIONS.find(({ theme }) => theme === settings.theme)?.label}
        onPress={() => setIsChoosingTheme(true)}
      />
      <OptionSheet
        isVisible={isChoosingTheme}
        onDismiss={() => setIsChoosingTheme(false)}
        title="Theme"
        options={THEME_OPTIONS.map(({ theme, ...option }) => ({
          ...option,
          isSelected: theme === settings.theme,
          onPress: () => updateSettings({ theme }),
        }))}
      />
    </SettingsGroup>
  );
}

const styles = StyleSheet.create({
  weekStart: { minHeight: 62 },
});
