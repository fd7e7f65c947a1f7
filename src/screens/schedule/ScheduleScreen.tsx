import { TabScreen } from '../../ui/TabScreen';

export function ScheduleScreen() {
  return <TabScreen title="Schedule">{null}</TabScreen>;
}
