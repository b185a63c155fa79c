import { t } from 'i18next';

import type { Row } from '@/database/record-types';
import type { AnimalReport } from '@/domain/reports/animal-report';
import { describeMeal } from '@/i18n/describe-meal';
import type { Formatters } from '@/i18n/formatters';
import { toCalendarDate } from '@/utils/calendar-date';
import { html, type HtmlValue, type TrustedHtml } from '@/utils/html';

import { renderWeightChart } from './weight-chart';

interface Entry {
  date: string;
  note: string | null;
}

/** Health comes before the long feeding list, so that a vet finds it on the first pages. */
export function renderAnimalHistory(report: AnimalReport, formatters: Formatters): TrustedHtml {
  const { animal, firstDay, weights, healthEvents, sheds, feedings, notes } = report;
  const { formatFullDate, formatWeight } = formatters;
  const period = firstDay && t('reports.animal.since', { date: formatFullDate(firstDay) });
  const formatInstant = (instant: string): string => formatFullDate(toCalendarDate(instant));

  function renderEntries<Item extends Entry>(
    items: Item[],
    renderItem: (item: Item) => HtmlValue,
    className = '',
  ): TrustedHtml {
    if (items.length === 0) return renderNone();
    const entries = items.map(
      (item) =>
        html`<div class="entry">
          <span class="muted">${formatInstant(item.date)}</span>
          <span>${renderItem(item)} <span class="muted">${item.note}</span></span>
        </div>`,
    );
    return html`<div class="entries ${className}">${entries}</div>`;
  }

  function renderTextRow(date: string, title: HtmlValue, text: string | null): TrustedHtml {
    return html`<tr>
      <td class="date">${formatInstant(date)}</td>
      <td>
        ${title}
        <p class="text">${text}</p>
      </td>
    </tr>`;
  }

  function renderHealthEvent(event: Row<'healthEvent'>): TrustedHtml {
    const { date, type, description, followUpDate } = event;
    const followUp =
      followUpDate && t('reports.animal.followUp', { date: formatFullDate(followUpDate) });
    const title = html`<b>${t(`care.health.types.${type}`)}</b>
      <span class="muted">${followUp}</span>`;
    return renderTextRow(date, title, description);
  }

  function renderFeeding(feeding: Row<'feeding'>): HtmlValue {
    const meal = describeMeal(feeding, formatters);
    const result = t(`care.feeding.results.${feeding.accepted}`);
    return [renderResult(result, feeding.accepted !== 'eaten'), ' ', meal];
  }

  const noteRows = notes.map(({ date, kind, text }) =>
    renderTextRow(date, kind !== 'general' && html`<b>${t(`care.note.kinds.${kind}`)}</b>`, text),
  );

  return html`${[
    renderHeading(t('care.kinds.weight'), period),
    renderWeightChart([...weights].reverse(), formatters),
    renderEntries(weights, ({ grams }) => html`<b>${formatWeight(grams)}</b>`, 'narrow'),
    renderHeading(t('care.kinds.health')),
    healthEvents.length > 0 ? renderTable(healthEvents.map(renderHealthEvent)) : renderNone(),
    renderHeading(t('reports.animal.sheds'), period),
    renderEntries(
      sheds,
      ({ quality }) => renderResult(t(`care.shed.qualities.${quality}`), quality !== 'complete'),
      'narrow',
    ),
    renderHeading(t('reports.animal.feedings'), period),
    renderEntries(feedings, renderFeeding),
    Boolean(animal.notes || notes.length > 0) && [
      renderHeading(t('animals.form.notes')),
      html`<p class="text intro">${animal.notes}</p>`,
      renderTable(noteRows),
    ],
  ]}`;
}

function renderHeading(title: string, detail?: string | null): TrustedHtml {
  return html`<h2>${title}<small>${detail}</small></h2>`;
}

function renderResult(label: string, isNotable: boolean): TrustedHtml {
  return html`<b class="${isNotable && 'notable'}">${label}</b>`;
}

function renderTable(rows: TrustedHtml[]): TrustedHtml {
  return html`<table>
    ${rows}
  </table>`;
}

function renderNone(): TrustedHtml {
  return html`<p class="muted">${t('reports.animal.none')}</p>`;
}
