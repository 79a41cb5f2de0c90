import { getMonthOfDate } from '@daytile/domain/dates';
import { screen } from '@testing-library/react-native';
import { StoresContext } from '@/hooks/useStores';
import { createSyncFixture } from '../../../test/fakes/sync-fixture';
import { renderUi } from '../../../test/render-ui';
import { BudgetBar } from './BudgetBar';

jest.mock('expo-router', () => ({ router: {} }));

async function renderBudgetBar(spentAmount: string | null): Promise<void> {
  const { device } = await createSyncFixture();
  const ledger = device.personalLedger;
  const month = getMonthOfDate(device.state.today);
  const budget = { ledgerId: ledger.id, month, amount: '300000', categoryAmounts: [] };
  await device.account.budgets.setBudget(budget);
  renderUi(
    <StoresContext value={device.stores}>
      <BudgetBar ledger={ledger} month={month} spentAmount={spentAmount} />
    </StoresContext>,
  );
}

test('shows only the limit while the expenses of the month are loading', async () => {
  await renderBudgetBar(null);

  expect(screen.getByRole('button')).toHaveAccessibleName('Monthly budget, Budget ₩300,000');
});

test('shows the remaining amount once the expenses have loaded', async () => {
  await renderBudgetBar('100000');

  expect(screen.getByText('₩200,000 left of ₩300,000')).toBeOnTheScreen();
});
