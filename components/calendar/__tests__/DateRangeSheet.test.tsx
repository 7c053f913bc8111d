import { renderRouter } from 'expo-router/testing-library';

import { AppProviders } from '@/components/root/AppProviders';
import { pickDate, pressButton, pressControl, pressDay } from '@/tests/support/actions';
import { advanceTime } from '@/tests/support/renderApp';
import { createTestServices } from '@/tests/support/services';
import { NOW } from '@/tests/support/trips';

import { DateRangeSheet } from '../DateRangeSheet';

let onChange;

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date(NOW) });
  const services = createTestServices();
  onChange = jest.fn();
  renderRouter(
    {
      index: () => (
        <DateRangeSheet
          isVisible
          startDate={null}
          endDate={null}
          onChange={onChange}
          onClose={jest.fn()}
        />
      ),
    },
    { wrapper: ({ children }) => <AppProviders services={services}>{children}</AppProviders> },
  );
  await advanceTime();
});

it('reports no range when no date was tapped', async () => {
  await pressButton('Done');

  expect(onChange).not.toHaveBeenCalled();
});

it('takes an earlier second tap as the start date', async () => {
  await pickDate('2024-05-09');
  await pressDay('2024-05-01');
  await pressDay('2024-05-03');
  await pressButton('Done · 3 days');

  expect(onChange.mock.calls).toEqual([[{ startDate: '2024-05-01', endDate: '2024-05-03' }]]);
});

it('sets the start date again after a press on Start', async () => {
  await pickDate('2024-05-01');
  await pressDay('2024-05-09');

  await pressControl('radio', /^Start:/);
  await pressDay('2024-05-03');
  await pressButton('Done · 7 days');

  expect(onChange.mock.calls).toEqual([[{ startDate: '2024-05-03', endDate: '2024-05-09' }]]);
});
