import { act } from '@testing-library/react-native';

import { renderScreen } from '@dev/testing/render-screen';

import { useAccount } from '../use-account';
import { useAccountActions } from '../use-account-actions';

async function renderActions() {
  const session = { signOut: jest.fn(async () => {}) };
  const deleteDatabase = jest.fn(async () => {});
  const onRender = jest.fn();
  function Screen() {
    onRender({ actions: useAccountActions(), account: useAccount() });
    return null;
  }
  const { services } = await renderScreen(Screen, { services: { session, deleteDatabase } });
  return { ...onRender.mock.lastCall[0], ...services };
}

test('sign-out warns about unsynced changes', async () => {
  const { actions, account, dialogs } = await renderActions();
  await act(() => account.store.addAnimal());

  await actions.signOut();

  expect(dialogs.confirm.mock.lastCall[0].message).toMatch(/^1 change hasn’t synced yet/);
});

test('a declined sign-out keeps the session', async () => {
  const { actions, dialogs, session } = await renderActions();
  dialogs.confirm.mockResolvedValue(false);

  await actions.signOut();

  expect(session.signOut).not.toHaveBeenCalled();
});

test('deleting the account offline erases nothing', async () => {
  const { actions, deleteDatabase, session } = await renderActions();

  await expect(actions.deleteAccount()).rejects.toThrow('sync.deleteAccount.failed');

  expect(deleteDatabase).not.toHaveBeenCalled();
  expect(session.signOut).not.toHaveBeenCalled();
});

test('a deletion that the server confirms erases the database and the files', async () => {
  const { actions, account, deleteDatabase } = await renderActions();
  account.client.instance.defaults.adapter = async () => ({ status: 204 });
  const deleteAllFiles = jest.spyOn(account.media.directory, 'deleteAll');

  await act(actions.deleteAccount);

  expect(deleteDatabase).toHaveBeenCalledWith(account.accountId);
  expect(deleteAllFiles).toHaveBeenCalled();
});
