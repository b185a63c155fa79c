import { MenuView } from '@expo/ui/community/menu';
import { render, screen } from '@testing-library/react-native';

import { NativeMenu } from '../native-menu';

jest.mock('@expo/ui/community/menu', () => {
  const actual = jest.requireActual('@expo/ui/community/menu');
  return { MenuView: jest.fn((props) => <actual.MenuView {...props} />) };
});

async function renderMenu() {
  const items = [
    { label: 'Name', isSelected: true, onPress: jest.fn() },
    { label: 'Name', isSelected: false, onPress: jest.fn() },
    { label: 'Delete', icon: 'delete', isDestructive: true, onPress: jest.fn() },
  ];
  await render(
    <NativeMenu label="More" items={items}>
      {null}
    </NativeMenu>,
  );
  return { items, menuProps: MenuView.mock.lastCall[0] };
}

test('the trigger is a labelled button', async () => {
  await renderMenu();

  expect(screen.getByRole('button', { name: 'More' })).toBeOnTheScreen();
});

test('only the items of a choice have a state', async () => {
  const { menuProps } = await renderMenu();

  expect(menuProps.actions.map(({ state }) => state)).toEqual(['on', 'off', undefined]);
});

test('a destructive item keeps its symbol', async () => {
  const { menuProps } = await renderMenu();

  expect(menuProps.actions[2]).toMatchObject({ image: 'trash', attributes: { destructive: true } });
});

test('a press runs its own item, although another has the same label', async () => {
  const { items, menuProps } = await renderMenu();

  menuProps.onPressAction({ nativeEvent: { event: menuProps.actions[1].id } });

  expect(items.map(({ onPress }) => onPress.mock.calls.length)).toEqual([0, 1, 0]);
});
