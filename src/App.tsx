import { useEffect } from 'react';
import { Appearance, StatusBar, StyleSheet, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { AppStoreContext, useAppStore } from './hooks/useAppStore';
import { AppContent } from './navigation/AppContent';
import type { Services } from './services/Services';
import type { AppStore } from './store/storeTypes';
import { UiProvider } from './ui/UiProvider';

interface AppProps {
  services: Services;
  /** Started by the entry point, because the store also runs without UI. */
  store: AppStore;
}

export function App({ services, store }: AppProps) {
  return (
    <AppStoreContext value={store}>
      <GestureHandlerRootView style={styles.root}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <KeyboardProvider>
            <ThemedApp services={services} />
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </AppStoreContext>
  );
}

function ThemedApp({ services }: Pick<AppProps, 'services'>) {
  const theme = useAppStore(state => state.data.settings.theme);
  const is24Hour = useAppStore(state => state.is24Hour);
  const isLoading = useAppStore(state => state.loadStatus === 'loading');
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = theme === 'system' ? systemScheme : theme;

  // Gives the keyboard and the native pickers the same theme as the app.
  useEffect(() => {
    Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme);
  }, [theme]);

  useEffect(() => {
    if (!isLoading) {
      void services.splashScreen.hide();
    }
  }, [isLoading, services]);

  return (
    <UiProvider
      colorScheme={colorScheme}
      haptics={services.haptics}
      dateTimePicker={services.dateTimePicker}
      is24Hour={is24Hour}
    >
      <StatusBar barStyle={colorScheme === 'dark' ? 'light-content' : 'dark-content'} />
      <AppContent />
    </UiProvider>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
