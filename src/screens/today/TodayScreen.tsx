import { TabScreen } from '../../ui/TabScreen';

export function TodayScreen() {
  return <TabScreen title="Today">{null}</TabScreen>;
}
