import { Share } from 'react-native';

import type { Sharing } from '../sharing';

export const deviceSharing: Sharing = {
  async shareText(text, title) {
    await Share.share({ message: text, title }, { subject: title, dialogTitle: title });
  },
};
