// The behavior of shared controls: double taps, the time wheel, the calendar and sheets.

import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { Button, DateCalendar, Sheet } from '../../src/components/ui';
import { TimeWheel } from '../../src/components/ui/TimeWheel';
import { advanceTime, renderWithProviders } from '../support/renderApp';

test('a button ignores a second tap while its action runs', async () => {
  const onPress = jest.fn(() => new Promise(() => {}));
  await renderWithProviders(<Button label="حفظ" onPress={onPress} />);
  fireEvent.press(screen.getByText('حفظ'));
  fireEvent.press(screen.getByText('حفظ'));
  expect(onPress).toHaveBeenCalledTimes(1);
});

test.each([
  ['الساعة', '12', '00:18'],
  ['الدقيقة', '45', '07:45'],
  ['الفترة', 'مساءً', '19:18'],
])('on the wheel %s, %s changes 07:18 to %s', async (wheelLabel, itemLabel, expected) => {
  const onChange = jest.fn();
  await renderWithProviders(<TimeWheel value="07:18" onChange={onChange} />);
  fireEvent.press(within(screen.getByLabelText(wheelLabel)).getByText(itemLabel));
  expect(onChange).toHaveBeenCalledWith(expected);
});

test('a calendar enables exactly the days of its range, across two months', async () => {
  await renderWithProviders(
    <DateCalendar value={null} onChange={jest.fn()} minDate="2027-01-31" maxDate="2027-02-14" />,
  );
  const days = screen.getAllByRole('radio', { disabled: false });
  expect(days).toHaveLength(15);
  expect(days.at(-1)).toHaveAccessibleName('الأحد 14 شباط');
});

test("Android's back button closes an open sheet and goes no further", async () => {
  const listenerSpy = jest.spyOn(BackHandler, 'addEventListener');
  const onClose = jest.fn();
  const sheet = <Sheet isOpen onClose={onClose} title="عنوان" />;
  await renderWithProviders(sheet);
  await advanceTime(100);
  let results: unknown[] = [];
  act(() => void (results = listenerSpy.mock.calls.map(([, listener]) => listener({} as never))));
  expect(onClose).toHaveBeenCalledTimes(1);
  expect(results).toContain(true);
});
