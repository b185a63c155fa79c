import { Share } from 'react-native';

import { deviceSharing } from '../device-sharing';

test('text opens the share sheet, with its title as the mail subject', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'dismissedAction' });

  await deviceSharing.shareText('Small rats: 7', 'Shopping list');

  expect(share).toHaveBeenCalledWith(
    expect.objectContaining({ message: 'Small rats: 7' }),
    expect.objectContaining({ subject: 'Shopping list' }),
  );
});
