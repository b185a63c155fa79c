import { normalizeSearchText } from '@/utils/text';

import {
  createGene,
  DEFAULT_POSSIBLE_PERCENT,
  getVisualCopyCount,
  type Gene,
  type GeneDefinition,
} from './gene';
import { findTableGene, type GeneTable, type TableGene } from './gene-table';

/** What the words before a name say about it. */
interface Qualifiers {
  isHet?: boolean;
  isSuper?: boolean;
  isPossible?: boolean;
  percent?: number;
}

const QUALIFIER_WORDS = new Map<string, Qualifiers>([
  ['het', { isHet: true }],
  ['hets', { isHet: true }],
  ['heterozygous', { isHet: true }],
  ['dh', { isHet: true }],
  ['ph', { isHet: true, isPossible: true }],
  ['pos', { isPossible: true }],
  ['poss', { isPossible: true }],
  ['possible', { isPossible: true }],
  ['super', { isSuper: true }],
  ['homozygous', { isSuper: true }],
  ['visual', { isHet: false }],
  ['not', { percent: 0 }],
  ['no', { percent: 0 }],
  ['for', {}],
  ['double', {}],
  ['triple', {}],
]);

const WORD_PATTERN = /\d+(?:[.,]\d+)?\s*%|[^\s,.;:/()+&|-]+/g;

/** A name and the genes that it stands for when it has no qualifier. */
interface Phrase {
  words: string[];
  genes: Gene[];
}

function splitWords(text: string): string[] {
  return normalizeSearchText(text).replace(/'/g, '').match(WORD_PATTERN) ?? [];
}

/** The longest first, so that "Black Pastel" is not read as Pastel. */
function createPhrases(table: GeneTable | null, customGenes: readonly GeneDefinition[]): Phrase[] {
  const phrases: Phrase[] = [];
  function addPhrase(name: string, genes: Gene[]): void {
    const words = splitWords(name);
    if (words.length > 0) phrases.push({ words, genes });
  }

  const definitions: TableGene[] = [...(table?.genes ?? []), ...customGenes];
  for (const gene of definitions) {
    for (const name of [gene.name, ...(gene.aliases ?? [])]) {
      addPhrase(name, [createGene(gene, getVisualCopyCount(gene))]);
    }
    if (gene.superName) addPhrase(gene.superName, [createGene(gene, 2)]);
  }
  for (const { name, copyCounts } of table?.combinations ?? []) {
    const genes = Object.entries(copyCounts).flatMap(([geneName, copyCount]) => {
      const gene = findTableGene(table, geneName);
      return gene ? createGene(gene, copyCount) : [];
    });
    addPhrase(name, genes);
  }
  for (const name of table?.unrelatedNames ?? []) addPhrase(name, []);
  return phrases.sort((left, right) => right.words.length - left.words.length);
}

const tablePhrases = new Map<GeneTable | null, Phrase[]>();

/** Cached for a table alone, since an import reads thousands of texts. */
function getPhrases(table: GeneTable | null, customGenes: readonly GeneDefinition[]): Phrase[] {
  if (customGenes.length > 0) return createPhrases(table, customGenes);
  const phrases = tablePhrases.get(table) ?? createPhrases(table, []);
  tablePhrases.set(table, phrases);
  return phrases;
}

function parseQualifier(word: string): Qualifiers | undefined {
  if (!/^\d.*%$/.test(word)) return QUALIFIER_WORDS.get(word);
  return { percent: Math.min(parseFloat(word.replace(',', '.')), 100) };
}

function applyQualifiers(genes: Gene[], qualifiers: Qualifiers): Gene[] {
  const { isHet, isSuper, isPossible } = qualifiers;
  const percent = qualifiers.percent ?? (isPossible ? DEFAULT_POSSIBLE_PERCENT : 100);
  if (percent === 0) return [];

  return genes.flatMap((gene) => {
    if (gene.inheritance !== 'recessive') {
      return createGene(gene, isSuper && genes.length === 1 ? 2 : gene.copyCount, percent);
    }
    if (!isHet && percent === 100) return gene;
    // "Het Ultramel" does not say which of the two alleles the animal carries.
    return gene.copyCount === 2 ? createGene(gene, 1, percent) : [];
  });
}

/** Every claim of the text in order, including those that contradict each other. */
export function parseMorphText(
  text: string,
  table: GeneTable | null,
  customGenes: readonly GeneDefinition[],
): Gene[] {
  const phrases = getPhrases(table, customGenes);
  const words = splitWords(text);
  const claims: Gene[] = [];
  let pending: Qualifiers | null = null;
  // The trade lists visual genes first, so "het Albino Pied" is het for both.
  let lastHet: Qualifiers = {};

  for (let index = 0; index < words.length;) {
    const word = words[index] ?? '';
    const phrase = phrases.find(
      (candidate) =>
        candidate.words[0] === word &&
        candidate.words.every((expected, offset) => words[index + offset] === expected),
    );
    index += phrase?.words.length ?? 1;

    const qualifier = phrase ? undefined : parseQualifier(word);
    if (qualifier) {
      pending = Object.assign(pending ?? {}, qualifier);
      continue;
    }
    const genes = phrase?.genes ?? [];
    const isRecessive = genes.every((gene) => gene.inheritance === 'recessive');
    claims.push(...applyQualifiers(genes, pending ?? (isRecessive ? lastHet : {})));
    if (pending?.isHet) lastHet = pending;
    pending = null;
  }
  return claims;
}
