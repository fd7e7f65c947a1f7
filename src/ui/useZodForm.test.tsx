import { screen, userEvent } from '@testing-library/react-native';
import { z } from 'zod';
import { renderUi } from '../../test/renderUi';
import { Button } from './Button';
import { FormInput } from './FormInput';
import { useZodForm } from './useZodForm';

const schema = z.object({ rounds: z.string().min(1, 'Enter a number').transform(Number) });

function RoundsForm({ onSave = jest.fn() }: { onSave?: (values: { rounds: number }) => unknown }) {
  const form = useZodForm(schema, { rounds: '' });
  return (
    <>
      <FormInput form={form} name="rounds" label="Rounds" isNumeric />
      <Button label="Save" onPress={form.createSubmitHandler(onSave)} />
    </>
  );
}

const pressSave = () => userEvent.press(screen.getByRole('button', { name: 'Save' }));
const typeRounds = (text: string) => userEvent.type(screen.getByLabelText('Rounds'), text);

beforeEach(() => jest.useFakeTimers());

test('a valid form submits its parsed values', async () => {
  const onSave = jest.fn();
  renderUi(<RoundsForm onSave={onSave} />);

  await typeRounds('8');
  await pressSave();

  expect(onSave.mock.lastCall).toEqual([{ rounds: 8 }]);
});

test('an invalid field shows its error after blur', async () => {
  renderUi(<RoundsForm />);

  await typeRounds('');

  expect(await screen.findByRole('alert')).toHaveTextContent('Enter a number');
});

test('a failed submit triggers the error haptic', async () => {
  const { haptics } = renderUi(<RoundsForm />);

  await pressSave();

  expect(haptics.trigger).toHaveBeenLastCalledWith('error');
});

test('a second press is ignored while the first submit is pending', async () => {
  const onSave = jest.fn(() => new Promise(() => {}));
  renderUi(<RoundsForm onSave={onSave} />);

  await typeRounds('8');
  await pressSave();
  await pressSave();

  expect(onSave).toHaveBeenCalledTimes(1);
});
