import { fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import type { PropsWithChildren, ReactElement } from 'react';
import { StoresContext } from '@/hooks/useStores';
import { ServicesProvider } from '@/providers/ServicesProvider';
import { createSyncFixture } from '../test/fakes/sync-fixture';
import { PREPARED_PHOTO, type TestDevice } from '../test/fakes/test-device';

// jest-expo has no mock of the native video module.
jest.mock('expo-video', () => ({}));
// Metro bundles this source; in the build that Jest resolves, Babel cannot detect the worklets.
jest.mock('react-native-gesture-handler/ReanimatedSwipeable', () =>
  jest.requireActual('react-native-gesture-handler/src/components/ReanimatedSwipeable'),
);

jest.setTimeout(120_000);

function renderApp(device: TestDevice, initialUrl: string): void {
  function Providers({ children }: PropsWithChildren): ReactElement {
    return (
      <ServicesProvider services={device.services}>
        <StoresContext value={device.stores}>{children}</StoresContext>
      </ServicesProvider>
    );
  }
  renderRouter('src/app', { initialUrl, wrapper: Providers });
}

test.each([
  ['/', 'Ledger: Personal'],
  ['/days/:date', 'View the day cover'],
  ['/media/:id', 'Set as day cover'],
  ['/share-month?month=:month', 'Share picture'],
  ['/expenses/:id', 'Delete expense'],
  ['/capture', 'No photo'],
  ['/search', 'Back'],
  ['/map', 'Ledger: Personal'],
  ['/analytics', 'Ledger: Personal'],
  ['/profile', 'Settings'],
  ['/recurring', 'Back'],
  ['/groups', 'Back'],
  ['/categories', 'Back'],
  ['/budget', 'Back'],
  ['/import-export', 'Back'],
  ['/plan', 'Back'],
  ['/settings', 'Back'],
])('%s renders with native components and shows the button "%s"', async (route, buttonName) => {
  const consoleError = jest.spyOn(console, 'error');
  const { device } = await createSyncFixture();
  const { id, date } = await device.saveExpense({ media: PREPARED_PHOTO });

  renderApp(
    device,
    route.replace(':id', id).replace(':date', date).replace(':month', date.slice(0, 7)),
  );

  expect(
    await screen.findByRole('button', { name: buttonName }, { timeout: 30_000 }),
  ).toBeOnTheScreen();
  expect(consoleError).not.toHaveBeenCalled();
});

test('the sign-in screen renders with native components', async () => {
  const device = (await createSyncFixture()).createDevice();
  await device.stores.restoreSession();

  renderApp(device, '/sign-in');

  expect(await screen.findByRole('button', { name: 'Continue with Google' })).toBeOnTheScreen();
});

test('the calendar reads out the summary of a day with native components', async () => {
  const { device } = await createSyncFixture();
  await device.saveExpense({ media: PREPARED_PHOTO });
  renderApp(device, '/');

  const layout = { width: 390, height: 500 };
  fireEvent(await screen.findByTestId('calendar-area'), 'layout', { nativeEvent: { layout } });

  expect(
    await screen.findByRole('button', { name: /^Today, .*, 1 expense, ₩4,500$/ }),
  ).toBeOnTheScreen();
});
