import { useValue } from '@legendapp/state/react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { LabelAnimal } from '@/domain/labels/label-animals';
import { getLabelSheet, type LabelSize } from '@/domain/labels/label-sheet';
import { useBackgroundJob, type BackgroundJob } from '@/hooks/use-background-job';
import { useFormatters } from '@/hooks/use-formatters';
import { useServices } from '@/hooks/use-services';
import type { PrintDocument } from '@/services/printing';
import { preferences$ } from '@/state/preferences';
import { getRegionalPaper } from '@/utils/paper';

import { buildLabelDocument, type LabelJob } from './label-document';

interface LabelJobModel extends LabelJob {
  size: LabelSize;
  job: BackgroundJob;
  setUsedCount(usedCount: number): void;
  printLabels(): void;
  shareLabels(): void;
}

export function useLabelJob(animals: LabelAnimal[]): LabelJobModel {
  const { t } = useTranslation();
  const { printing } = useServices();
  const formatters = useFormatters();
  const job = useBackgroundJob();
  const size = useValue(preferences$.labelSize);
  const paper = useValue(preferences$.labelPaper) ?? getRegionalPaper(formatters.locale);
  const hasOutlines = useValue(preferences$.hasLabelOutlines);
  const sheet = getLabelSheet(paper, size);
  // By product code, because a position on one kind of sheet means nothing on another.
  const [usedCounts, setUsedCounts] = useState<Record<string, number>>({});
  const usedCount = usedCounts[sheet.productCode] ?? 0;
  const labelJob = { animals, sheet, usedCount, hasOutlines, formatters };

  function startJob(sendDocument: (document: PrintDocument) => Promise<void>): void {
    job.start(
      { label: t('labels.preparing'), failureMessage: t('labels.failed') },
      async (options) =>
        sendDocument(await buildLabelDocument(labelJob, await printing.loadFontCss(), options)),
    );
  }

  return {
    ...labelJob,
    size,
    job,
    setUsedCount: (count) => setUsedCounts({ [sheet.productCode]: count }),
    printLabels: () => startJob((document) => printing.printDocument(document)),
    shareLabels: () => startJob((document) => printing.sharePdf(document, t('labels.fileName'))),
  };
}
