import { t } from 'i18next';

import type { Amount } from '@/domain/sales/money';
import type { Sale, SaleLine } from '@/domain/sales/sale-queries';
import type { Formatters } from '@/i18n/formatters';
import { html, type TrustedHtml } from '@/utils/html';
import { joinCaption } from '@/utils/text';

import { describeBuyer, describeSoldAnimal, describeTransactions } from '../sales/sale-text';
import { renderFacts, type Report } from './report-page';

export function buildSaleReport(sale: Sale, formatters: Formatters): Report {
  const { soldOn, buyerLabel, status, currency, lines } = sale;
  const facts = renderFacts([
    [t('sales.form.date'), formatters.formatFullDate(soldOn)],
    [t('sales.list.status'), t(`sales.statuses.${status}`)],
    [t('sales.form.currency'), currency],
  ]);

  const body = html`
    <div class="panel">
      <div>
        <p class="label">${t('sales.form.buyer')}</p>
        <h1>${describeBuyer(sale)}</h1>
        ${facts}
      </div>
    </div>
    <h2>${t('sales.detail.items')}</h2>
    <table>
      ${lines.map((line) => renderLine(line, formatters.formatMoney(line.price, currency)))}
    </table>
    ${renderTransactions(sale, formatters)} ${renderTotals(sale, formatters)}
  `;
  return {
    heading: t('reports.sale.heading'),
    fileName: t('reports.sale.fileName', { date: soldOn, buyer: buyerLabel }),
    body,
    disclaimer: t('reports.sale.disclaimer'),
  };
}

function renderLine({ name, animal, isReturned }: SaleLine, price: string): TrustedHtml {
  const caption = joinCaption(
    animal?.morph && animal.speciesName,
    animal && describeSoldAnimal(animal),
    isReturned && t('sales.detail.returned'),
  );
  return html`<tr>
    <td>
      <b>${name}</b>
      <p class="muted">${caption}</p>
    </td>
    <td class="figure">${price}</td>
  </tr>`;
}

function renderTransactions(sale: Sale, formatters: Formatters): TrustedHtml | null {
  const rows = describeTransactions(sale, formatters).map(
    ({ day, title, remark, amount }) =>
      html`<tr>
        <td class="date">${formatters.formatFullDate(day)}</td>
        <td>${joinCaption(title, remark)}</td>
        <td class="figure">${amount}</td>
      </tr>`,
  );
  if (rows.length === 0) return null;
  return html`<h2>${t('sales.detail.transactions')}</h2>
    <table>
      ${rows}
    </table>`;
}

function renderTotals(sale: Sale, { formatMoney }: Formatters): TrustedHtml {
  const { currency, total, paid, refunded, balance } = sale;
  const renderRow = (label: string, amount: Amount): TrustedHtml =>
    html`<tr>
      <td>${label}</td>
      <td class="figure">${formatMoney(amount, currency)}</td>
    </tr>`;

  return html`<table class="totals">
    ${[
      renderRow(t('sales.form.total'), total),
      renderRow(t('sales.statuses.paid'), paid),
      refunded.gt(0) && renderRow(t('sales.totals.refunded'), refunded),
      renderRow(t('sales.totals.outstanding'), balance),
    ]}
  </table>`;
}
