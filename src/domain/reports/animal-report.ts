import { sql } from 'kysely';

import type { Row } from '@/database/record-types';
import type { Database } from '@/database/tables';
import { getDayBounds, type CalendarDate } from '@/utils/calendar-date';

import { loadAnimalDetail, type AnimalDetail } from '../animals/animal-detail';
import { loadAnimalSummary, type AnimalSummary } from '../animals/animal-queries';
import { getSoldLines, loadAnimalSales } from '../sales/sale-queries';

export interface AnimalReportOptions {
  /** Where the feeding, weight and shed lists start. Health records are always complete. */
  firstDay: CalendarDate | null;
  includesNotes: boolean;
  includesPrice: boolean;
}

/** What a buyer or a vet may read. Lists are newest first. */
export interface AnimalReport {
  animal: AnimalDetail;
  sire: AnimalSummary | null;
  dam: AnimalSummary | null;
  firstDay: CalendarDate | null;
  feedings: Row<'feeding'>[];
  weights: Row<'weight'>[];
  sheds: Row<'shed'>[];
  healthEvents: Row<'healthEvent'>[];
  notes: Row<'note'>[];
  price: { amount: string; currency: string } | null;
}

type HistoryType = 'feeding' | 'weight' | 'shed' | 'healthEvent' | 'note';

/** Leaves out what was not chosen, so that no template can print it by mistake. */
export async function loadAnimalReport(
  database: Database,
  animalId: string,
  { firstDay, includesNotes, includesPrice }: AnimalReportOptions,
): Promise<AnimalReport | null> {
  const animal = await loadAnimalDetail(database, animalId);
  if (!animal) return null;
  const start = firstDay ? getDayBounds(firstDay).start : '';

  async function loadHistory<Type extends HistoryType>(
    type: Type,
    since: string,
  ): Promise<Row<Type>[]> {
    const { rows } = await sql<Row<Type>>`
      select * from ${sql.table(type)} where animalId = ${animalId} and date >= ${since}
      order by date desc, id desc`.execute(database);
    return rows;
  }

  function hideNotes<Entry extends { note: string | null }>(entries: Entry[]): Entry[] {
    return includesNotes ? entries : entries.map((entry) => ({ ...entry, note: null }));
  }

  return {
    animal: includesNotes ? animal : { ...animal, notes: null },
    sire: await loadAnimalSummary(database, animal.sireId),
    dam: await loadAnimalSummary(database, animal.damId),
    firstDay,
    feedings: hideNotes(await loadHistory('feeding', start)),
    weights: hideNotes(await loadHistory('weight', start)),
    sheds: hideNotes(await loadHistory('shed', start)),
    healthEvents: await loadHistory('healthEvent', ''),
    notes: includesNotes ? await loadHistory('note', start) : [],
    price: includesPrice ? await loadAnimalPrice(database, animalId) : null,
  };
}

/** The price in the sale that holds the animal, or else in its latest draft. */
export async function loadAnimalPrice(
  database: Database,
  animalId: string,
): Promise<AnimalReport['price']> {
  const sales = await loadAnimalSales(database, animalId);
  const isAnimal = (line: { animalId: string | null }): boolean => line.animalId === animalId;
  const sale =
    sales.find((item) => getSoldLines(item).some(isAnimal)) ??
    sales.find(({ state }) => state === 'draft');
  const line = sale?.lines.find(isAnimal);
  return sale && line ? { amount: line.price, currency: sale.currency } : null;
}
