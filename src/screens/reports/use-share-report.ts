import { useFormatters } from '@/hooks/use-formatters';
import { useServices } from '@/hooks/use-services';

import { buildPrintDocument, type Report } from './report-page';

/** Returns a function that renders a report as a PDF and opens the share sheet. */
export function useShareReport(): (report: Report) => Promise<void> {
  const { printing } = useServices();
  const formatters = useFormatters();

  return async (report) => {
    const document = buildPrintDocument(report, await printing.loadFontCss(), formatters);
    await printing.sharePdf(document, report.fileName);
  };
}
