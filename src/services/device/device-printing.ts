import { printAsync, printToFileAsync, type FilePrintOptions } from 'expo-print';

import { toFileName } from '@/utils/file-name';

import type { PrintDocument, Printing } from '../printing';
import { deviceFiles } from './device-files';
import { deviceSharing } from './device-sharing';
import { loadFontCss } from './font-css';

/** iOS rejects with this code when the keeper closes the print dialog. */
const DISMISSED_ERROR_CODE = 'ERR_PRINT_INCOMPLETE';

function toPrintOptions({ html, width, height, margin }: PrintDocument): FilePrintOptions {
  const margins = { top: margin, right: margin, bottom: margin, left: margin };
  // Without `textZoom`, Android scales printed text by the system's font size.
  return { html, width, height, margins, textZoom: 100 };
}

export const devicePrinting: Printing = {
  async printDocument(document) {
    const { uri } = await printToFileAsync(toPrintOptions(document));
    await printAsync({ uri }).catch((error: { code?: string }) => {
      if (error.code !== DISMISSED_ERROR_CODE) throw error;
    });
  },
  async sharePdf(document, title) {
    const { uri } = await printToFileAsync(toPrintOptions(document));
    const fileName = toFileName(title, 'pdf');
    await deviceSharing.shareFile({ uri, fileName, contentType: 'application/pdf' });
  },
  loadFontCss: () => loadFontCss(deviceFiles),
};
