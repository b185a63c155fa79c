import { render, screen } from '@testing-library/react-native';
import { Platform, Text } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { spacing } from '@/constants/theme';

import { NativeSheetFrame } from '../native-sheet-frame';

const INSETS = { top: 48, right: 20, bottom: 34, left: 59 };

async function renderFrame() {
  await render(
    <SafeAreaInsetsContext value={INSETS}>
      <NativeSheetFrame isFullHeight={false} onDismiss={jest.fn()}>
        <Text>Content</Text>
      </NativeSheetFrame>
    </SafeAreaInsetsContext>,
  );
  return screen.getByText('Content').parent;
}

test('only Android’s sheet leaves room for the status bar', async () => {
  const paddingTop = Platform.OS === 'android' ? INSETS.top : spacing.sm;

  expect(await renderFrame()).toHaveStyle({ paddingTop });
});

test('content stays clear of a cutout in landscape', async () => {
  expect(await renderFrame()).toHaveStyle({ paddingLeft: 59, paddingRight: 20 });
});
