import type { Sharing } from '@/services/sharing';

import { previewDialogs } from './preview-dialogs';

/** A desktop browser has no share sheet, so the preview shows the text and offers to copy it. */
export const previewSharing: Sharing = {
  async shareText(text, title) {
    const isConfirmed = await previewDialogs.confirm({
      title,
      message: text,
      confirmLabel: 'Copy',
    });
    if (isConfirmed) await navigator.clipboard.writeText(text);
  },
};
