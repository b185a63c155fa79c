import { t } from 'i18next';

import type { Formatters } from '@/i18n/formatters';
import type { PrintDocument } from '@/services/printing';
import { html, TrustedHtml, type HtmlValue } from '@/utils/html';
import { getRegionalPaper, PAPER_SIZES } from '@/utils/paper';

import { REPORT_CSS } from './report-style';

const MARGIN = 42;

export interface Report {
  /** The kind of document, such as "Sale summary". */
  heading: string;
  /** Without an extension. */
  fileName: string;
  body: TrustedHtml;
  disclaimer: string;
}

export function buildPrintDocument(
  { heading, fileName, body, disclaimer }: Report,
  fontCss: string,
  { locale, today, formatFullDate }: Formatters,
): PrintDocument {
  const { width, height } = PAPER_SIZES[getRegionalPaper(locale)];
  const pageCss = `@page { size: ${width}pt ${height}pt; margin: ${MARGIN}pt; }`;
  const style = new TrustedHtml(`<style>${fontCss}${pageCss}${REPORT_CSS}</style>`);

  const page = html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <title>${fileName}</title>
        ${style}
      </head>
      <body>
        <div class="masthead">
          <span class="brand">${t('common.appName')}</span>
          <span class="label">${heading}</span>
        </div>
        ${body}
        <footer>${disclaimer} ${t('reports.madeOn', { date: formatFullDate(today) })}</footer>
      </body>
    </html>`;
  return { html: page.markup, width, height, margin: MARGIN };
}

/** Labelled values, leaving out the empty ones. */
export function renderFacts(facts: [label: string, value: HtmlValue][]): TrustedHtml {
  const items = facts
    .filter(([, value]) => value)
    .map(
      ([label, value]) =>
        html`<div>
          <p class="label">${label}</p>
          <p>${value}</p>
        </div>`,
    );
  return html`<div class="facts">${items}</div>`;
}
