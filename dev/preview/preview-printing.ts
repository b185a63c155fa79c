import { loadFontCss } from '@/services/device/font-css';
import type { PrintDocument, Printing } from '@/services/printing';
import { toFileName } from '@/utils/file-name';

import { downloadContent } from './download';
import { previewFiles } from './preview-files';

async function downloadHtml({ html }: PrintDocument, title: string): Promise<void> {
  downloadContent(html, toFileName(title, 'html'), 'text/html');
}

/** A page cannot write a PDF, so the preview downloads the HTML that a phone would print. */
export const previewPrinting: Printing = {
  printDocument: (document) => downloadHtml(document, 'Print'),
  sharePdf: downloadHtml,
  loadFontCss: () => loadFontCss(previewFiles),
};
