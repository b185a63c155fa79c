import { screen } from '@testing-library/react-native';
import { Slot } from 'expo-router';
import { renderRouter } from 'expo-router/testing-library';
import { Text } from 'react-native';

import { AREAS } from '@/constants/areas';
import '@/i18n';

import { NativeTabBar } from '../native-tab-bar';

// jest-expo cannot draw Android's tab icons from the symbol font.
jest.mock('expo-symbols', () => ({ unstable_getMaterialSymbolSourceAsync: async () => null }));

async function renderTabs(isBarHidden: boolean) {
  const routes = AREAS.flatMap(({ name, routeName }) => [
    [`${routeName}/_layout`, () => <Slot />],
    [`${routeName}/index`, () => <Text>{name}</Text>],
  ]);
  await renderRouter(
    { _layout: () => <NativeTabBar isBarHidden={isBarHidden} />, ...Object.fromEntries(routes) },
    { initialUrl: '/schedule' },
  );
}

function getNativeProps(typePrefix: string) {
  return screen.container
    .queryAll(({ type }) => type.startsWith(typePrefix))
    .map(({ props }) => props);
}

test('the bar has the four areas in order', async () => {
  await renderTabs(false);

  expect(getNativeProps('RNSTabsScreen').map(({ title }) => title)).toEqual([
    'Today',
    'Schedule',
    'Records',
    'Management',
  ]);
});

test('a hidden bar still shows the current area', async () => {
  await renderTabs(true);

  expect(getNativeProps('RNSTabsHost')).toMatchObject([{ tabBarHidden: true }]);
  expect(screen.getByText('schedule')).toBeOnTheScreen();
});
