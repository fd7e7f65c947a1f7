import { TODAY } from '../../test/builders';
import { createTestPhone } from '../../test/createTestPhone';

test('adding a period that exists changes nothing and offers no Undo', async () => {
  const fields = { taskId: null, fromDate: TODAY, toDate: TODAY };
  const skipPeriods = [{ id: 'break', ...fields }];
  const phone = await createTestPhone({ data: { skipPeriods } });

  phone.getState().addSkipPeriod(fields);

  expect(phone.getState()).toMatchObject({ data: { skipPeriods }, toast: null });
});
