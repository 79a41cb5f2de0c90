import { fireEvent, screen } from '@testing-library/react-native';
import { renderUi } from '../../../test/render-ui';
import { Button } from './Button';

test('calls onPress without the press event', () => {
  const onPress = jest.fn();
  renderUi(<Button label="Save" onPress={onPress} />);

  fireEvent.press(screen.getByRole('button', { name: 'Save' }), { nativeEvent: {} });

  expect(onPress.mock.calls).toEqual([[]]);
});

test('ignores a press while loading', () => {
  const onPress = jest.fn();
  renderUi(<Button label="Save" onPress={onPress} isLoading />);

  fireEvent.press(screen.getByRole('button', { name: 'Save', busy: true }));

  expect(onPress).not.toHaveBeenCalled();
});
