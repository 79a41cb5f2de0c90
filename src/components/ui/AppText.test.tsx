import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { renderUi } from '../../../test/render-ui';
import { AppText } from './AppText';

const announce = jest.mocked(AccessibilityInfo.announceForAccessibility);

test('announces a live alert when it appears', () => {
  renderUi(
    <AppText role="alert" aria-live="polite">
      Wrong password
    </AppText>,
  );

  expect(announce.mock.calls).toEqual([['Wrong password']]);
});

test('announces only the changes of other live text', () => {
  renderUi(<AppText aria-live="polite">January</AppText>);

  screen.rerender(<AppText aria-live="polite">February</AppText>);

  expect(announce.mock.calls).toEqual([['February']]);
});
