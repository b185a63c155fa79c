import { screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';

import { openNodeSqlConnection } from '@dev/testing/node-sql-connection';

import '@/i18n';
import { CrashScreen } from '@/screens/errors/crash-screen';
import { deviceServices } from '@/services/device/device-services';
import { ServicesContext } from '@/services/services';

import { AccountProvider } from '../account-provider';

/** Opens an account whose database file `statement` has prepared. */
async function renderAccount(statement: string) {
  const connection = openNodeSqlConnection();
  await connection.query(statement, []);
  const services = { ...deviceServices, openSqlConnection: async () => connection };
  const Account = () => (
    <AccountProvider accountId="account" email="keeper@scutebook.test">
      {null}
    </AccountProvider>
  );

  await renderRouter(
    { index: { default: Account, ErrorBoundary: CrashScreen } },
    { wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext> },
  );
}

// React logs each error that a boundary catches.
beforeEach(() => void jest.spyOn(console, 'error').mockImplementation(() => {}));

test('a failed migration says that the records are unchanged', async () => {
  await renderAccount('create table outbox (id text)');

  expect(await screen.findByText(/Your records are unchanged/)).toBeOnTheScreen();
});

test('a database from a later release asks for an update', async () => {
  await renderAccount('pragma user_version = 1000');

  expect(await screen.findByText('Update Scutebook')).toBeOnTheScreen();
});
