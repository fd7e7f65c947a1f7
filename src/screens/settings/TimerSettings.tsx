import { useAppStore } from '../../hooks/useAppStore';
import { ToggleRow } from '../../ui/ToggleRow';
import { SettingsGroup } from './SettingsGroup';

const TOGGLES = [
  {
    field: 'sound',
    title: 'Sound',
    subtitle: 'Default for new tasks',
    badge: { color: 'teal', icon: 'volume' },
  },
  {
    field: 'vibrate',
    title: 'Vibration',
    subtitle: 'Default for new tasks',
    badge: { color: 'indigo', icon: 'vibrate' },
  },
  {
    field: 'countdownSound',
    title: 'Countdown sound',
    subtitle: 'Beeps before each phase ends',
    badge: { color: 'violet', icon: 'hourglass' },
  },
  {
    field: 'plannedTimeAlert',
    title: 'Planned-time alert',
    subtitle: 'When the planned minutes are up',
    badge: { color: 'green', icon: 'flag' },
  },
  {
    field: 'keepAwake',
    title: 'Keep screen awake',
    subtitle: 'While a timer is running',
    badge: { color: 'amber', icon: 'sun' },
  },
] as const;

export function TimerSettings() {
  const settings = useAppStore(state => state.data.settings);
  const updateSettings = useAppStore(state => state.updateSettings);
  return (
    <SettingsGroup title="Timer">
      {TOGGLES.map(({ field, ...rowProps }) => (
        <ToggleRow
          key={field}
          {...rowProps}
          value={settings[field]}
          onChange={isOn => updateSettings({ [field]: isOn })}
        />
      ))}
    </SettingsGroup>
  );
}
