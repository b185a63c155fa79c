import { jest } from '@jest/globals';
import { QueryClientProvider } from '@tanstack/react-query';
import { act } from '@testing-library/react-native';
import { AxiosError } from 'axios';
import { Stack } from 'expo-router';
import { renderRouter } from 'expo-router/testing-library';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { createApiClient } from '@/api/api-client';
import { ToastHost } from '@/components/toast-host';
import { AccountContext, type Account } from '@/hooks/use-account';
import '@/i18n';
import { AppearanceProvider } from '@/navigation/appearance-provider';
import { SettingsProvider } from '@/navigation/settings-provider';
import { deviceServices } from '@/services/device/device-services';
import { ServicesContext, type Services } from '@/services/services';
import { createRecordQueries } from '@/state/record-queries';
import { hideToast } from '@/state/toast';
import { today$ } from '@/state/today';
import { MediaLibrary } from '@/sync/media-library';
import { toCalendarDate } from '@/utils/calendar-date';
import { createId } from '@/utils/id';

import { createMemoryMediaDirectory } from './memory-media-directory';
import { testControls } from './test-controls';
import { openTestStore, type TestStore } from './test-store';

interface RenderOptions {
  /** The account's records. Its clock becomes the screen's clock. The default is an empty store. */
  store?: TestStore;
  /** What `useLocalSearchParams` returns. */
  params?: Record<string, string>;
  services?: Partial<Services>;
}

export interface RenderedScreen {
  store: TestStore;
  /** The device's services, with `dialogs.confirm` as a mock that resolves to `true`. */
  services: Services;
  /** `/screen` at first, and `/` once the screen has gone back. */
  getPathname(): string;
}

function BlankScreen(): ReactNode {
  return null;
}

function createTestServices(account: Account, overrides?: Partial<Services>): Services {
  return {
    ...deviceServices,
    controls: { ...deviceServices.controls, ...testControls },
    dialogs: { ...deviceServices.dialogs, confirm: jest.fn(async () => true) },
    openMediaDirectory: async () => account.media.directory,
    useFontScale: () => 1,
    ...overrides,
  };
}

/** An account that is offline: it has no sync engine, and every request fails as unreachable. */
async function createTestAccount(store: TestStore): Promise<Account> {
  const client = createApiClient('');
  client.instance.defaults.adapter = () => Promise.reject(new AxiosError('Network Error'));
  return {
    accountId: createId(),
    client,
    store,
    queries: createRecordQueries(store),
    media: await MediaLibrary.open(store.database, createMemoryMediaDirectory()),
    sync: { restart: jest.fn(), retryAll: jest.fn(async () => {}) },
    close: () => store.close(),
  };
}

/**
 * Renders `Screen` for a signed-in account, pushed on a real stack, under Jest's fake timers.
 * Every other route is blank.
 */
export async function renderScreen(
  Screen: () => ReactNode,
  options: RenderOptions = {},
): Promise<RenderedScreen> {
  const store = options.store ?? (await openTestStore());
  const account = await createTestAccount(store);
  const services = createTestServices(account, options.services);
  const now = store.getNow();
  jest.useFakeTimers({ now });
  today$.set(toCalendarDate(now));
  hideToast();

  function Layout(): ReactNode {
    return (
      <GestureHandlerRootView>
        <ServicesContext value={services}>
          <AppearanceProvider>
            <AccountContext value={account}>
              <QueryClientProvider client={account.queries.client}>
                <SettingsProvider>
                  <Stack />
                  <ToastHost />
                </SettingsProvider>
              </QueryClientProvider>
            </AccountContext>
          </AppearanceProvider>
        </ServicesContext>
      </GestureHandlerRootView>
    );
  }

  const routes = {
    _layout: { default: Layout, unstable_settings: { anchor: 'index' } },
    index: BlankScreen,
    screen: Screen,
    '[...path]': BlankScreen,
  };
  const initialUrl = `/screen?${new URLSearchParams(options.params)}`;
  const { getPathname } = await renderRouter(routes, { initialUrl });
  // Lets the settings and the screen's first queries load.
  await act(() => jest.advanceTimersByTimeAsync(1));
  return { store, services, getPathname };
}
