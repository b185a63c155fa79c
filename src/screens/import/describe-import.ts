import { t } from 'i18next';

import type { Question } from '@/domain/import/column-formats';
import type { PlannedRow, RowIssue } from '@/domain/import/import-plan';
import type { ColumnFormat, ImportColumn } from '@/domain/import/import-setup';
import { parseDate } from '@/domain/import/parse-date';
import { parseNumber } from '@/domain/import/parse-quantity';
import type { Cell } from '@/domain/import/sheet';
import { shortenText } from '@/domain/import/text-limits';
import { describeHatchDate } from '@/i18n/describe-age';
import { describeMeal } from '@/i18n/describe-meal';
import type { Formatters } from '@/i18n/formatters';
import { toCalendarDate } from '@/utils/calendar-date';
import { joinCaption } from '@/utils/text';

const MAX_SAMPLE_LENGTH = 28;
const MAX_QUOTED_LENGTH = 48;

export function describeCells(cells: readonly Cell[], maxCount: number): string {
  const samples = cells.filter((cell) => cell !== '').slice(0, maxCount);
  return joinCaption(
    ...samples.map((cell) => shortenText(String(cell).replace(/\s+/g, ' '), MAX_SAMPLE_LENGTH)),
  );
}

export function describeColumn({ header, index }: ImportColumn): string {
  return header.replaceAll('*', '') || t('import.columns.unnamed', { number: index + 1 });
}

export function describeIssue({ cause, field, value }: RowIssue): string {
  return t(`import.issues.${cause}`, {
    field: t(`import.fields.${field}`),
    value: shortenText(value, MAX_QUOTED_LENGTH),
  });
}

/** The values as they were understood, so that a wrong column or answer shows in the preview. */
export function describePlannedRow(
  { animal, weight, feeding }: PlannedRow,
  formatters: Formatters,
): string {
  const { formatFullDate, formatWeight } = formatters;
  if (animal) {
    const { sex, hatchDate = null, hatchDatePrecision = null } = animal;
    return joinCaption(
      animal.speciesName,
      animal.morph,
      sex !== 'unknown' && t(`animals.sex.${sex}`),
      describeHatchDate({ hatchDate, hatchDatePrecision, deceasedOn: null }, formatters),
      weight && formatWeight(weight.grams),
    );
  }
  const date = weight?.date ?? feeding?.date;
  return joinCaption(
    date && formatFullDate(toCalendarDate(date)),
    weight && formatWeight(weight.grams),
    feeding && describeMeal(feeding, formatters),
    feeding && t(`care.feeding.results.${feeding.accepted}`),
  );
}

export interface AnswerOption {
  label: string;
  answer: ColumnFormat;
}

/** Each option is labelled with what the question's example would mean. */
export function listAnswerOptions(question: Question, formatters: Formatters): AnswerOption[] {
  const { example } = question;
  switch (question.topic) {
    case 'dateOrder':
      return question.options.map((dateOrder) => {
        const date = parseDate(example, dateOrder, Number(formatters.today.slice(0, 4)));
        const options = { day: 'numeric', month: 'long', year: 'numeric' } as const;
        return {
          label: date ? formatters.formatDateParts(date.day, options) : '',
          answer: { dateOrder },
        };
      });
    case 'decimalMark':
      return question.options.map((decimalMark) => {
        const value = formatters.formatNumberInput(parseNumber(example, decimalMark));
        const reading = String(example).includes(decimalMark) ? 'decimal' : 'thousands';
        return { label: t(`import.questions.${reading}`, { value }), answer: { decimalMark } };
      });
    case 'unit':
      return question.options.map((unit) => ({
        label: t(`import.questions.units.${unit}`),
        answer: { unit },
      }));
  }
}
