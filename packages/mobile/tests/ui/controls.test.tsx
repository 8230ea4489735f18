// The behavior of shared controls: double taps, the time wheel, the calendar and sheets.

import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { useState } from 'react';
import { BackHandler, ScrollView, TextInput } from 'react-native';

import { Button, DateCalendar, Screen, Sheet, TextField } from '../../src/components/ui';
import { TimeWheel } from '../../src/components/ui/TimeWheel';
import { t } from '../../src/strings';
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

test('a calendar without an end pages to a month with all its days', async () => {
  await renderWithProviders(
    <DateCalendar value={null} onChange={jest.fn()} minDate="2027-01-10" />,
  );
  fireEvent.press(screen.getByLabelText(t('common.time.nextMonth')));
  expect(screen.getAllByRole('radio')).toHaveLength(28);
});

describe('an input in a sheet', () => {
  function NoteSheet() {
    const [note, setNote] = useState('أ');
    return (
      <Sheet isOpen onClose={jest.fn()} title="عنوان">
        <TextField label="ملاحظة" value={note} onChangeText={setNote} />
        <Button label="امسح" onPress={() => setNote('')} />
      </Sheet>
    );
  }

  test('shows typed text before the portal delivers the new value', async () => {
    await renderWithProviders(
      <Sheet isOpen onClose={jest.fn()} title="عنوان">
        <TextField label="ملاحظة" value="أ" />
      </Sheet>,
    );
    await advanceTime(100);
    fireEvent.changeText(screen.getByLabelText('ملاحظة'), 'أب');
    expect(screen.getByLabelText('ملاحظة')).toHaveDisplayValue('أب');
  });

  test('follows a value that its owner sets', async () => {
    await renderWithProviders(<NoteSheet />);
    await advanceTime(100);
    fireEvent.changeText(screen.getByLabelText('ملاحظة'), 'أب');
    fireEvent.press(screen.getByText('امسح'));
    expect(screen.getByLabelText('ملاحظة')).toHaveDisplayValue('');
  });
});

test('a screen scrolls to the focused input when the keyboard covers it', async () => {
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValueOnce({
    measureLayout: (_content: unknown, onLayout: (...frame: number[]) => void) =>
      onLayout(0, 500, 300, 100),
  } as never);
  await renderWithProviders(<Screen />);
  const scrollView = screen.UNSAFE_getByType(ScrollView);
  scrollView.props.innerViewRef.current = {};
  fireEvent(scrollView, 'layout', { nativeEvent: { layout: { height: 400 } } });
  expect(scrollView.instance.scrollTo).toHaveBeenCalledWith({ y: 240 });
});

test('a sheet that closes before its animation starts leaves the screen', async () => {
  function ClosableSheet() {
    const [isOpen, setIsOpen] = useState(true);
    return <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title="عنوان" />;
  }
  await renderWithProviders(<ClosableSheet />);
  await advanceTime(100);
  fireEvent.press(screen.getByLabelText(t('common.close')));
  expect(screen.queryByText('عنوان')).toBeNull();
});
