import { createSyncFixture } from '../../test/fakes/sync-fixture';

test('a created group is listed after the personal ledger', async () => {
  const { device } = await createSyncFixture();

  await device.account.ledgers.createGroup('Home', 'KRW');

  expect(device.state.ledgers).toMatchObject([{ kind: 'personal' }, { name: 'Home' }]);
});

test('creating a group offline rejects with network_unreachable', async () => {
  const { device } = await createSyncFixture();
  device.network.setOnline(false);

  await expect(device.account.ledgers.createGroup('Home', 'KRW')).rejects.toMatchObject({
    code: 'network_unreachable',
  });
});

test('a renamed group keeps its name across a restart', async () => {
  const { device, addGroup } = await createSyncFixture();
  const group = await addGroup();

  await device.account.ledgers.renameGroup(group.id, 'Flat');
  await device.restart();

  expect(device.view.getLedger(group.id)?.name).toBe('Flat');
});

test('leaving a group first sends its queued entries and gives no notice', async () => {
  const { device, addGroup } = await createSyncFixture();
  const group = await addGroup();
  await device.saveExpense({ ledgerId: group.id });

  await device.account.ledgers.leaveGroup(group.id);
  await device.sync();

  expect(group.listRows('expenses')).toHaveLength(1);
  expect(device.view.getLedger(group.id)).toBeNull();
  expect(device.notices).toEqual([]);
});

test('the active ledger survives a restart', async () => {
  const { device, addGroup } = await createSyncFixture();
  const group = await addGroup();

  device.account.ledgers.setActiveLedger(group.id);
  await device.restart();

  expect(device.state.activeLedgerId).toBe(group.id);
});
