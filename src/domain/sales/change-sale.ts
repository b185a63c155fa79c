import type { RecordWriter } from '@/database/record-writer';

import { RuleError } from '../rule-error';
import { getSoldLines, loadSale, requireSale, type Sale, type SaleLine } from './sale-queries';

/**
 * Runs `change` on a sale, then updates the animals that it sold or brought back. Every action
 * goes through here, so that an animal's status follows its sale.
 */
export async function changeSale(
  writer: RecordWriter,
  saleId: string,
  change: (sale: Sale) => Promise<void>,
): Promise<void> {
  const previousSale = await requireSale(writer.database, saleId);
  await change(previousSale);
  const sale = await loadSale(writer.database, saleId);

  const previousLines = getSoldLines(previousSale);
  const lines = sale ? getSoldLines(sale) : [];
  const newlySoldLines = excludeAnimals(lines, previousLines);
  const unavailableLine = newlySoldLines.find(({ otherSaleId }) => otherSaleId);
  if (unavailableLine) {
    throw new RuleError('sales.errors.alreadySold', { name: unavailableLine.name });
  }
  const releasedLines = excludeAnimals(previousLines, lines).filter((line) => !line.otherSaleId);

  await writer.update('animal', getLivingAnimalIds(newlySoldLines), { status: 'sold' });
  await writer.update('animal', getLivingAnimalIds(releasedLines), { status: 'active' });
}

function excludeAnimals(lines: SaleLine[], excludedLines: SaleLine[]): SaleLine[] {
  const excludedIds = new Set(excludedLines.map(({ animalId }) => animalId));
  return lines.filter(({ animalId }) => !excludedIds.has(animalId));
}

function getLivingAnimalIds(lines: SaleLine[]): string[] {
  return lines.flatMap(({ animal }) => (animal && animal.status !== 'deceased' ? animal.id : []));
}
