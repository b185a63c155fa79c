import { t } from 'i18next';

import type { AnimalSummary } from '@/domain/animals/animal-queries';
import type { AnimalReport } from '@/domain/reports/animal-report';
import { describeHatchDate } from '@/i18n/describe-age';
import type { Formatters } from '@/i18n/formatters';
import { toCalendarDate } from '@/utils/calendar-date';
import { html, type TrustedHtml } from '@/utils/html';
import { joinCaption } from '@/utils/text';

import { renderAnimalHistory } from './animal-history';
import { renderFacts, type Report } from './report-page';

export function buildAnimalReport(
  report: AnimalReport,
  photoDataUri: string | null,
  formatters: Formatters,
): Report {
  const { name, speciesName, scientificName } = report.animal;
  const body = html`
    <div class="panel">
      ${photoDataUri && html`<img class="photo" alt="" src="${photoDataUri}" />`}
      <div>
        <h1>${name}</h1>
        <p class="muted">${speciesName} ${scientificName && html`<i>(${scientificName})</i>`}</p>
        ${renderAnimalFacts(report, formatters)}
      </div>
    </div>
    ${renderAnimalHistory(report, formatters)}
  `;
  return {
    heading: t('reports.animal.heading'),
    fileName: t('reports.animal.fileName', { name }),
    body,
    disclaimer: t('reports.animal.disclaimer'),
  };
}

function describeParent(parent: AnimalSummary | null): string {
  return parent ? joinCaption(parent.name, parent.morph) : '';
}

function renderAnimalFacts(report: AnimalReport, formatters: Formatters): TrustedHtml {
  const { animal, sire, dam, price } = report;
  const { formatFullDate, formatMoney, formatWeight } = formatters;
  const { acquiredDate, deceasedOn, lastAteAt } = animal;
  const lastWeight = animal.weights.at(-1);

  return renderFacts([
    [t('reports.animal.morph'), animal.morph],
    [t('animals.form.sex'), t(`animals.sex.${animal.sex}`)],
    [t('detail.referenceCode'), animal.referenceCode],
    [t('animals.form.hatched'), describeHatchDate(animal, formatters)],
    [t('animals.form.acquired'), acquiredDate && formatFullDate(acquiredDate)],
    [t('reports.animal.died'), deceasedOn && formatFullDate(deceasedOn)],
    [t('care.kinds.weight'), lastWeight && formatWeight(lastWeight.grams)],
    [t('reports.animal.lastAte'), lastAteAt && formatFullDate(toCalendarDate(lastAteAt))],
    [t('reports.animal.sire'), describeParent(sire)],
    [t('reports.animal.dam'), describeParent(dam)],
    [t('sales.form.price'), price && formatMoney(price.amount, price.currency)],
  ]);
}
