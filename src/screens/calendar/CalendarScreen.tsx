import { TabScreen } from '../../ui/TabScreen';

export function CalendarScreen() {
  return <TabScreen title="Calendar">{null}</TabScreen>;
}
