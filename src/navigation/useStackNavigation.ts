import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

import type { StackRoutes } from './routes';

/** Typed for the root stack. From a tab screen, the tab navigator passes these actions up. */
export function useStackNavigation() {
  return useNavigation<NativeStackNavigationProp<StackRoutes>>();
}
