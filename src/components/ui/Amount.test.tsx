import { fireEvent, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { renderUi } from '../../../test/render-ui';
import { Amount } from './Amount';

function getFontSizeAtWidth(width: number): number {
  fireEvent(screen.getByTestId('amount'), 'layout', { nativeEvent: { layout: { width } } });
  return StyleSheet.flatten(screen.getByTestId('amount').props.style).fontSize;
}

test('keeps its size when the amount fits', () => {
  renderUi(<Amount testID="amount" amount="4500" currency="KRW" size={42} />);

  expect(getFontSizeAtWidth(200)).toBe(42);
});

test('shrinks an amount that is wider than its parent', () => {
  renderUi(<Amount testID="amount" amount="1999999999998" currency="IDR" size={42} />);

  expect(getFontSizeAtWidth(200)).toBeLessThan(21);
});
