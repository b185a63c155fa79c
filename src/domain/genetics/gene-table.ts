import { getCertainCopyCount, getNameKey, type Gene, type GeneDefinition } from './gene';

export type GeneNote = 'sexLinked' | 'disputed' | 'unknownLine';
export type WelfareConcern = 'wobble' | 'kinking' | 'neurological' | 'tumours' | 'defects';

export interface TableGene extends GeneDefinition {
  aliases?: string[];
  /** The name of the two-copy form, where it is not "Super" and the gene's name. */
  superName?: string;
  /** A recessive allele of the same locus that this one hides. */
  maskedName?: string;
  note?: GeneNote;
}

/** Holds when the genes in `geneNames` have at least `copyCount` certain copies between them. */
export interface GeneCondition {
  geneNames: string[];
  copyCount: number;
}

export interface Combination {
  name: string;
  copyCounts: Record<string, number>;
}

export interface GeneTable {
  taxonId: string;
  scientificName: string;
  commonNames: [string, ...string[]];
  typicalEggCount: number;
  genes: TableGene[];
  /** Trade names that contain a gene's name but are another gene. */
  unrelatedNames?: string[];
  /** Names that stand for exact copies of several genes. */
  combinations?: Combination[];
  /** A name for the look that any two alleles of one locus give. */
  complex?: GeneCondition & { name: string };
  /** Its genes must share one locus. */
  nonViable?: GeneCondition;
  concerns?: (GeneCondition & { concern: WelfareConcern })[];
}

type GeneEntry = string | (Omit<TableGene, 'locus' | 'inheritance'> & { locus?: string });

/** A gene without a `locus` has one of its own. */
export function defineGenes(inheritance: Gene['inheritance'], entries: GeneEntry[]): TableGene[] {
  return entries
    .map((entry) => (typeof entry === 'string' ? { name: entry } : entry))
    .map((entry) => ({ locus: entry.name, inheritance, ...entry }));
}

const DEFAULT_EGG_COUNT = 6;

export function getTypicalEggCount(table: GeneTable | null): number {
  return table?.typicalEggCount ?? DEFAULT_EGG_COUNT;
}

/** Whether `name` is the name or an alias of `gene`. */
export function isGeneName(gene: TableGene, name: string): boolean {
  return [gene.name, ...(gene.aliases ?? [])].map(getNameKey).includes(getNameKey(name));
}

export function findTableGene(table: GeneTable | null, name: string): TableGene | undefined {
  return table?.genes.find((gene) => gene.name === name);
}

export function meetsCondition(genes: readonly Gene[], condition?: GeneCondition): boolean {
  if (!condition) return false;
  const copyCount = genes
    .filter((gene) => condition.geneNames.includes(gene.name))
    .reduce((sum, gene) => sum + getCertainCopyCount(gene), 0);
  return copyCount >= condition.copyCount;
}

export function findConcerns(table: GeneTable | null, genes: readonly Gene[]): WelfareConcern[] {
  const matches = (table?.concerns ?? []).filter((condition) => meetsCondition(genes, condition));
  return [...new Set(matches.map(({ concern }) => concern))];
}

export function findGeneNotes(table: GeneTable | null, genes: readonly Gene[]): GeneNote[] {
  return [...new Set(genes.flatMap((gene) => findTableGene(table, gene.name)?.note ?? []))];
}
