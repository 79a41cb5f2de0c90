import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { StoresContext } from '@/hooks/useStores';
import { ServicesProvider } from '@/providers/ServicesProvider';
import type { PreparedMedia } from '@/services/captured-media';
import { createEntryFormStore } from '@/stores/entryFormStore';
import { createNewDraft } from '@/utils/entry-draft';

import { createSyncFixture } from '../../../test/fakes/sync-fixture';
import { PREPARED_PHOTO, type TestDevice } from '../../../test/fakes/test-device';
import { renderUi } from '../../../test/render-ui';
import { EntryForm } from './EntryForm';

const mockPush = jest.fn();
jest.mock('expo-router', () => ({
  router: { push: (path: string) => mockPush(path) },
  useFocusEffect: jest.fn(),
}));

const SAFE_AREA_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, bottom: 34, left: 0, right: 0 },
};

let device: TestDevice;
let onSave: jest.Mock;
let compression: { resolve: (media: PreparedMedia) => void; reject: (error: Error) => void };

beforeEach(async () => {
  ({ device } = await createSyncFixture());
  onSave = jest.fn().mockResolvedValue(undefined);
});

/** Renders a new entry whose photo is still being compressed. */
async function renderForm(): Promise<void> {
  const prepared = new Promise<PreparedMedia>(
    (resolve, reject) => (compression = { resolve, reject }),
  );
  const coordinates = Promise.resolve(null);
  const draft = createNewDraft({
    ledger: device.personalLedger,
    userId: device.personalLedger.ownerId,
    media: { type: 'photo', previewUri: 'photo.jpg', date: null, coordinates, prepared },
    date: null,
    fallbackDate: device.state.today,
  });
  renderUi(
    <SafeAreaProvider initialMetrics={SAFE_AREA_METRICS}>
      <ServicesProvider services={device.services}>
        <StoresContext value={device.stores}>
          <EntryForm
            store={createEntryFormStore(draft, null)}
            original={null}
            submitLabel="Save"
            onSave={onSave}
          />
        </StoresContext>
      </ServicesProvider>
    </SafeAreaProvider>,
  );
  await act(() => coordinates);
}

async function pressControls(...labels: string[]): Promise<void> {
  for (const label of labels)
    await act(async () => void fireEvent.press(screen.getByLabelText(label)));
}

test('a key press re-renders the amount and no control', async () => {
  await renderForm();
  const listControlProps = (): unknown[] =>
    ['5', 'Café', 'Photo options', 'Add a note', 'Currency: KRW'].map(
      (label) => screen.getByLabelText(label).props,
    );
  const propsBefore = listControlProps();

  await pressControls('4', '000');

  expect(screen.getByTestId('typed-amount')).toHaveTextContent('₩4,000');
  expect(listControlProps().filter((props, index) => props !== propsBefore[index])).toHaveLength(0);
});

test('a long press on the delete key clears the amount', async () => {
  await renderForm();
  await pressControls('4', '000');

  fireEvent(screen.getByLabelText('Delete digit'), 'longPress');

  expect(screen.getByTestId('typed-amount')).toHaveTextContent('₩0');
});

test('Save waits for the compression', async () => {
  await renderForm();
  await pressControls('Café', '5', 'Save');
  expect(onSave).not.toHaveBeenCalled();

  await act(async () => compression.resolve(PREPARED_PHOTO));

  await waitFor(() =>
    expect(onSave).toHaveBeenCalledWith(
      expect.objectContaining({ amount: '5', media: PREPARED_PHOTO }),
    ),
  );
});

test('an entry that is discarded while Save waits is not saved', async () => {
  await renderForm();
  await pressControls('Café', '5', 'Save');

  screen.unmount();
  await act(async () => compression.resolve(PREPARED_PHOTO));

  expect(onSave).not.toHaveBeenCalled();
});

test('a failed compression is reported and keeps the amount', async () => {
  await renderForm();
  await pressControls('Café', '5', 'Save');

  await act(async () => compression.reject(new Error('decoding failed')));

  expect(screen.getByRole('alert')).toHaveTextContent(/couldn’t be read/);
  expect(screen.getByTestId('typed-amount')).toHaveTextContent('₩5');
});

test('Save opens the plan prompt when access has expired', async () => {
  await renderForm();
  await act(async () => compression.resolve(PREPARED_PHOTO));
  device.now = new Date('2027-01-01');

  await pressControls('Café', '5', 'Save');

  expect(mockPush).toHaveBeenCalledWith('/plan-prompt');
  expect(onSave).not.toHaveBeenCalled();
});
