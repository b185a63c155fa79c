import { t } from 'i18next';

import { fonts, labelColors } from '@/constants/theme';
import { getAnimalEnclosure } from '@/domain/animals/animal-caption';
import { getEnclosureLabel } from '@/domain/enclosures/enclosure-label';
import type { LabelAnimal } from '@/domain/labels/label-animals';
import { createLabelCode } from '@/domain/labels/label-code';
import { layOutLabel, type LabelText } from '@/domain/labels/label-layout';
import { paginateLabels, type LabelSheet } from '@/domain/labels/label-sheet';
import { trackProgress, type ProgressOptions } from '@/domain/progress';
import { describeHatchDate } from '@/i18n/describe-age';
import type { Formatters } from '@/i18n/formatters';
import type { PrintDocument } from '@/services/printing';
import { html, TrustedHtml } from '@/utils/html';
import { PAPER_SIZES } from '@/utils/paper';
import { joinCaption } from '@/utils/text';

/**
 * Each page is one SVG as wide as the paper, because iOS does not print CSS lengths at their
 * physical size. It ends above the bottom edge, so that rounding cannot add a blank page.
 */
const BOTTOM_CLEARANCE_MM = 8;

const LABEL_CSS = `
body { margin: 0; }
svg { display: block; width: 100%; fill: ${labelColors.ink};
  font-family: -apple-system, Roboto, 'Helvetica Neue', Arial, sans-serif; }
svg + svg { break-before: page; page-break-before: always; }
.name { font-family: ${fonts.heading}, serif; }
rect { fill: none; stroke: ${labelColors.outline}; stroke-width: 0.15; }`;

export interface LabelJob {
  animals: LabelAnimal[];
  sheet: LabelSheet;
  /** How many labels of the first sheet have been peeled off already. */
  usedCount: number;
  hasOutlines: boolean;
  formatters: Formatters;
}

export function describeLabel(animal: LabelAnimal, formatters: Formatters): LabelText {
  const sex = animal.sex !== 'unknown' && t(`animals.sex.${animal.sex}`);
  return {
    name: animal.name,
    details: [
      animal.morph ?? '',
      animal.speciesName,
      joinCaption(sex, describeHatchDate(animal, formatters)),
      joinCaption(animal.referenceCode, getEnclosureLabel(getAnimalEnclosure(animal))),
    ],
  };
}

function renderLabel(
  animal: LabelAnimal,
  { sheet, hasOutlines, formatters }: LabelJob,
): TrustedHtml {
  const { moduleCount, path } = createLabelCode(animal.id);
  const { codeTop, codeSide, textLeft, lines } = layOutLabel(
    describeLabel(animal, formatters),
    sheet,
  );
  const texts = lines.map(
    ({ text, isName, fontSize, baseline }) =>
      html`<text class="${isName && 'name'}" x="${textLeft}" y="${baseline}" font-size="${fontSize}"
        >${text}</text
      >`,
  );
  return html`${hasOutlines && html`<rect width="${sheet.width}" height="${sheet.height}" />`}
    <path transform="translate(0 ${codeTop}) scale(${codeSide / moduleCount})" d="${path}" />
    ${texts}`;
}

export async function buildLabelDocument(
  job: LabelJob,
  fontCss: string,
  options: ProgressOptions = {},
): Promise<PrintDocument> {
  const { pageWidth, pageHeight, paper } = job.sheet;
  const advanceProgress = trackProgress(job.animals.length, options);
  const labels: TrustedHtml[] = [];
  for (const animal of job.animals) {
    labels.push(renderLabel(animal, job));
    await advanceProgress(1);
  }

  const pages = paginateLabels(job.sheet, labels.length, job.usedCount).map((page) => {
    const groups = page.labels.map(
      ({ index, x, y }) => html`<g transform="translate(${x} ${y})">${labels[index]}</g>`,
    );
    return html`<svg viewBox="0 0 ${pageWidth} ${pageHeight - BOTTOM_CLEARANCE_MM}">
      ${groups}
    </svg>`;
  });

  const { width, height } = PAPER_SIZES[paper];
  const pageCss = `@page { size: ${width}pt ${height}pt; margin: 0; }`;
  const style = new TrustedHtml(`<style>${fontCss}${pageCss}${LABEL_CSS}</style>`);
  const page = html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <title>${t('labels.title')}</title>
        ${style}
      </head>
      <body>
        ${pages}
      </body>
    </html>`;
  return { html: page.markup, width, height, margin: 0 };
}
