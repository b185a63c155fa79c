import { render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';

import { Text } from '../text';

const announce = jest.mocked(AccessibilityInfo.announceForAccessibilityWithOptions);
const getAnnouncements = () => announce.mock.calls.map(([text]) => text);

beforeEach(() => announce.mockClear());

test('live text is a live region for TalkBack', async () => {
  await render(<Text aria-live="polite">1 selected</Text>);

  expect(screen.getByText('1 selected')).toHaveProp('accessibilityLiveRegion', 'polite');
});

test('only the changes of live text are announced to VoiceOver', async () => {
  await render(<Text aria-live="polite">1 selected</Text>);

  await screen.rerender(<Text aria-live="polite">2 selected</Text>);

  expect(getAnnouncements()).toEqual(Platform.OS === 'ios' ? ['2 selected'] : []);
});

test('an alert is announced to VoiceOver when it appears', async () => {
  await render(
    <Text role="alert" aria-live="polite">
      Fill this in.
    </Text>,
  );

  expect(getAnnouncements()).toEqual(Platform.OS === 'ios' ? ['Fill this in.'] : []);
});
