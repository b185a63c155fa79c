import { readFileSync } from 'node:fs';
import { Injectable } from '@nestjs/common';
import { parse } from 'csv-parse/sync';
import { resolvePackagePath } from '../utils/package-path.js';
import type { Taxon } from './taxa.schema.js';

const MAX_RESULT_COUNT = 20;

type CatalogueRow = Record<
  'taxon_id' | 'scientific_name' | 'common_names' | 'is_commonly_kept',
  string
>;

interface SearchText {
  /** Each word is preceded by a space, so a substring match is a word-prefix match. */
  words: string;
  letters: string;
}

interface CatalogueEntry {
  taxon: Taxon;
  names: SearchText[];
  isCommonlyKept: boolean;
  hasEnglishName: boolean;
}

/** Ignores case, accents, hyphens and apostrophes. */
function normalizeText(text: string): SearchText {
  const words =
    text
      .normalize('NFKD')
      .toLowerCase()
      .replace(/[\p{M}'’]/gu, '')
      .match(/[\p{L}\p{N}]+/gu) ?? [];
  return { words: ` ${words.join(' ')}`, letters: words.join('') };
}

function createEntry(row: CatalogueRow): CatalogueEntry {
  const englishNames = row.common_names.split('|').filter(Boolean);
  return {
    taxon: {
      taxonId: row.taxon_id,
      speciesName: englishNames[0] ?? row.scientific_name,
      scientificName: row.scientific_name,
    },
    names: [...englishNames, row.scientific_name].map(normalizeText),
    isCommonlyKept: row.is_commonly_kept === 'true',
    hasEnglishName: englishNames.length > 0,
  };
}

/** The order of results that match equally well. */
function compareEntries(left: CatalogueEntry, right: CatalogueEntry): number {
  return (
    Number(right.hasEnglishName) - Number(left.hasEnglishName) ||
    left.taxon.speciesName.localeCompare(right.taxon.speciesName, 'en')
  );
}

/** Lower is better: exact, word prefix, substring. */
function getMatchRank({ names }: CatalogueEntry, query: SearchText): number {
  if (names.some((name) => name.letters === query.letters)) return 0;
  return names.some((name) => name.words.includes(query.words)) ? 1 : 2;
}

@Injectable()
export class TaxaService {
  private readonly entries = parse<CatalogueRow>(
    readFileSync(resolvePackagePath('data/taxa.csv')),
    { columns: true },
  )
    .map(createEntry)
    .sort(compareEntries);
  private readonly taxonById = new Map(this.entries.map(({ taxon }) => [taxon.taxonId, taxon]));

  searchTaxa(text: string): Taxon[] {
    const query = normalizeText(text);
    if (query.letters === '') return [];
    return this.entries
      .filter(({ names }) => names.some((name) => name.letters.includes(query.letters)))
      .map((entry) => ({ entry, rank: getMatchRank(entry, query) }))
      .sort(
        (left, right) =>
          Number(right.entry.isCommonlyKept) - Number(left.entry.isCommonlyKept) ||
          left.rank - right.rank,
      )
      .slice(0, MAX_RESULT_COUNT)
      .map(({ entry }) => entry.taxon);
  }

  findTaxon(taxonId: string): Taxon | undefined {
    return this.taxonById.get(taxonId);
  }
}
