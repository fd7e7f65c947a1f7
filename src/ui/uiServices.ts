import { createContext, useContext } from 'react';
import type { DateTimePicker } from '../services/DateTimePicker';
import type { Haptics } from '../services/Haptics';

export interface UiServices {
  haptics: Haptics;
  dateTimePicker: DateTimePicker;
  is24Hour: boolean;
}

export const UiServicesContext = createContext<UiServices | null>(null);

/** Returns the services and the clock format given to `UiProvider`. */
export function useUiServices(): UiServices {
  const services = useContext(UiServicesContext);
  if (!services) {
    throw new Error('useUiServices must be called inside UiProvider');
  }
  return services;
}
