import { screen, userEvent } from '@testing-library/react-native';
import { renderUi } from '../../test/renderUi';
import type { DateTimePicker, DateTimePickerProps } from '../services/DateTimePicker';
import { Button } from './Button';
import { DateTimeInput } from './DateTimeInput';

function FakePicker({ onChange }: DateTimePickerProps) {
  return <Button label="Select 19:30" onPress={() => onChange('19:30')} />;
}

const pressButton = (name: string) => userEvent.press(screen.getByRole('button', { name }));

async function selectTime(presentation: DateTimePicker['presentation']) {
  const onChange = jest.fn();
  renderUi(<DateTimeInput label="Start time" mode="time" value={null} onChange={onChange} />, {
    presentation,
    Component: FakePicker,
  });
  await pressButton('Start time, Not set');
  await pressButton('Select 19:30');
  return onChange;
}

beforeEach(() => jest.useFakeTimers());

test('a dialog picker reports its value at once', async () => {
  const onChange = await selectTime('dialog');

  expect(onChange).toHaveBeenCalledWith('19:30');
});

test('an inline picker reports its value on Done', async () => {
  const onChange = await selectTime('inline');

  await pressButton('Done');

  expect(onChange).toHaveBeenCalledWith('19:30');
});

test('dismissing an inline picker discards its value', async () => {
  const onChange = await selectTime('inline');

  await pressButton('Dismiss');

  expect(onChange).not.toHaveBeenCalled();
});
