import { render } from '@testing-library/react-native';
import type { ReactElement, ReactNode } from 'react';
import type { DateTimePicker } from '../src/services/DateTimePicker';
import { OverlayHost } from '../src/ui/OverlayHost';
import { UiProvider } from '../src/ui/UiProvider';

const EMPTY_PICKER: DateTimePicker = { presentation: 'inline', Component: () => null };

/** Renders a component of src/ui with its providers and without the store. */
export function renderUi(element: ReactElement, dateTimePicker = EMPTY_PICKER) {
  const haptics = { trigger: jest.fn() };
  const wrapper = ({ children }: { children: ReactNode }) => (
    <UiProvider colorScheme="light" haptics={haptics} dateTimePicker={dateTimePicker} is24Hour>
      <OverlayHost>{children}</OverlayHost>
    </UiProvider>
  );
  render(element, { wrapper });
  return { haptics };
}
