import 'react-native-gesture-handler/jestSetup';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { StoresContext } from '@/hooks/useStores';
import { ServicesProvider } from '@/providers/ServicesProvider';
import { createSyncFixture } from '../../../test/fakes/sync-fixture';
import { renderUi } from '../../../test/render-ui';
import { CategoriesScreen } from './CategoriesScreen';

jest.mock('expo-router', () => ({ router: {} }));

const SAFE_AREA_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, bottom: 34, left: 0, right: 0 },
};

beforeEach(async () => {
  const { device } = await createSyncFixture();
  // The list renders further rows on a timer.
  jest.useFakeTimers();
  renderUi(
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={SAFE_AREA_METRICS}>
        <ServicesProvider services={device.services}>
          <StoresContext value={device.stores}>
            <CategoriesScreen />
          </StoresContext>
        </ServicesProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>,
  );
});

afterEach(() => jest.useRealTimers());

test.each([
  ['moveUp', ['Café', 'Food', 'Groceries']],
  ['moveDown', ['Food', 'Groceries', 'Café']],
])('the screen reader action %s moves a category by one row', async (actionName, expectedNames) => {
  const row = screen.getByRole('button', { name: 'Café' });

  await act(async () => fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName } }));

  const rows = screen.getAllByRole('button', { name: /^(Food|Café|Groceries)$/ });
  expect(rows.map(({ props }) => props.accessibilityLabel)).toEqual(expectedNames);
});

test('the first category has no action that moves it up', () => {
  expect(screen.getByRole('button', { name: 'Food' })).toHaveProp('accessibilityActions', [
    { name: 'moveDown', label: 'Move Food down' },
  ]);
});
