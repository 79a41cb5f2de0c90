import { screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { renderUi } from '../../../test/render-ui';
import { AppText } from './AppText';
import { Sheet } from './Sheet';
import { SheetHost } from './SheetHost';

const INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

function Page({ isSheetOpen }: { isSheetOpen: boolean }): ReactElement {
  return (
    <SafeAreaInsetsContext value={INSETS}>
      <SheetHost>
        <AppText>Page</AppText>
        <Sheet isOpen={isSheetOpen} onClose={jest.fn()} title="Currency">
          {null}
        </Sheet>
      </SheetHost>
    </SafeAreaInsetsContext>
  );
}

beforeEach(() => jest.useFakeTimers());

test('hides the page from screen readers while a sheet is open', () => {
  renderUi(<Page isSheetOpen />);

  expect(screen.queryByText('Page')).toBeNull();
});

test('exposes the page again when the sheet closes', () => {
  renderUi(<Page isSheetOpen />);

  screen.rerender(<Page isSheetOpen={false} />);

  expect(screen.getByText('Page')).toBeOnTheScreen();
});
