import { TabScreen } from '../../ui/TabScreen';

export function StatisticsScreen() {
  return <TabScreen title="Statistics">{null}</TabScreen>;
}
