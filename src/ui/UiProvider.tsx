import { useMemo, type ReactNode } from 'react';
import { PaperProvider } from 'react-native-paper';
import type { ColorScheme } from './theme/colors';
import { createPaperTheme } from './theme/paperTheme';
import { THEMES } from './theme/theme';
import { ThemeContext } from './theme/useTheme';
import { UiServicesContext, type UiServices } from './uiServices';

interface UiProviderProps extends UiServices {
  colorScheme: ColorScheme;
  children: ReactNode;
}

/** Provides the theme and UI services. Mount it inside the gesture, safe-area and keyboard providers. */
export function UiProvider({
  colorScheme,
  haptics,
  dateTimePicker,
  is24Hour,
  children,
}: UiProviderProps) {
  const theme = THEMES[colorScheme];
  const paperTheme = useMemo(() => createPaperTheme(theme), [theme]);
  const services = useMemo(
    () => ({ haptics, dateTimePicker, is24Hour }),
    [haptics, dateTimePicker, is24Hour],
  );
  return (
    <ThemeContext value={theme}>
      <UiServicesContext value={services}>
        <PaperProvider theme={paperTheme}>{children}</PaperProvider>
      </UiServicesContext>
    </ThemeContext>
  );
}
