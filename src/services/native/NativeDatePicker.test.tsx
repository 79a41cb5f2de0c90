import DateTimePicker from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { NativeDatePicker } from './NativeDatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: () => null,
}));

test('confirms the picked date once', () => {
  const onConfirm = jest.fn();
  const pickedDate = new Date(2026, 8, 1);
  render(
    <NativeDatePicker
      mode="date"
      value={new Date(2026, 8, 15)}
      title="Date"
      confirmLabel="Done"
      cancelLabel="Cancel"
      locale="en"
      colorScheme="light"
      onConfirm={onConfirm}
      onCancel={jest.fn()}
    />,
  );

  fireEvent(screen.UNSAFE_getByType(DateTimePicker), 'valueChange', {}, pickedDate);
  // Android's dialog emits the value from its own button.
  if (Platform.OS === 'ios') fireEvent.press(screen.getByRole('button', { name: 'Done' }));

  expect(onConfirm.mock.calls).toEqual([[pickedDate]]);
});
