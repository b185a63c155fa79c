import type { SharedFile, Sharing } from '@/services/sharing';

import { downloadContent } from './download';
import { previewDialogs } from './preview-dialogs';
import { previewFiles } from './preview-files';

async function downloadFile({ uri, fileName, contentType }: SharedFile): Promise<void> {
  downloadContent(await previewFiles.readBytes(uri), fileName, contentType);
}

/** A desktop browser has no share sheet, so text is offered for copying and files download. */
export const previewSharing: Sharing = {
  async shareText(text, title) {
    const isConfirmed = await previewDialogs.confirm({
      title,
      message: text,
      confirmLabel: 'Copy',
    });
    if (isConfirmed) await navigator.clipboard.writeText(text);
  },
  shareFile: downloadFile,
  openFile: downloadFile,
};
