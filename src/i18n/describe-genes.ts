import { t } from 'i18next';

import {
  getCertainCopyCount,
  groupByLocus,
  type Gene,
  type GeneDefinition,
} from '@/domain/genetics/gene';
import { findTableGene, meetsCondition, type GeneTable } from '@/domain/genetics/gene-table';
import { joinCaption } from '@/utils/text';

import type { Formatters } from './formatters';

export interface GeneDescription {
  /** "Pastel Clown", or "Normal". */
  visual: string;
  /** "het Albino 66% possible het Piebald", or an empty string. */
  carried: string;
}

function getSuperName(table: GeneTable | null, { name }: Gene): string {
  return findTableGene(table, name)?.superName ?? t('genetics.words.super', { name });
}

/** The trade rounds down: two thirds is 66%. */
function getPercent(gene: Gene): number {
  return Math.max(Math.floor(gene.probabilityPercent), 1);
}

function describeGene(table: GeneTable | null, gene: Gene): Partial<GeneDescription> {
  const { name, inheritance, copyCount } = gene;
  const isCertain = gene.probabilityPercent === 100;
  const percent = getPercent(gene);

  if (inheritance === 'recessive') {
    if (copyCount === 2) return { visual: name };
    return { carried: t(`genetics.words.${isCertain ? 'het' : 'possibleHet'}`, { name, percent }) };
  }
  const formName = copyCount === 2 ? getSuperName(table, gene) : name;
  if (isCertain) return { visual: formName };
  return {
    visual: copyCount === 2 ? name : undefined,
    carried: t('genetics.words.possible', { name: formName, percent }),
  };
}

function describeLocus(table: GeneTable | null, genes: Gene[]): Partial<GeneDescription>[] {
  const recessives = genes.filter(
    (gene) => gene.inheritance === 'recessive' && getCertainCopyCount(gene) === 1,
  );
  // Two different recessive alleles leave no wild type to hide them.
  if (recessives.length === 2) {
    const masking = recessives.find((gene) => findTableGene(table, gene.name)?.maskedName);
    if (!masking) return [{ visual: recessives.map(({ name }) => name).join('/') }];
    return genes.map((gene) =>
      gene === masking ? { visual: gene.name } : describeGene(table, gene),
    );
  }
  const parts = genes.map((gene) => describeGene(table, gene));
  if (!table?.complex || !meetsCondition(genes, table.complex)) return parts;
  const alleles = parts.map(({ visual }) => visual).join(' ');
  return [{ visual: t('genetics.words.complex', { name: table.complex.name, alleles }) }];
}

/** Named combinations come first, then dominant genes, then recessive ones, as in the trade. */
export function describeGeneParts(
  table: GeneTable | null,
  genes: readonly Gene[],
): GeneDescription {
  const parts: Partial<GeneDescription>[] = [];
  let remaining = [
    ...genes.filter((gene) => gene.inheritance !== 'recessive'),
    ...genes.filter((gene) => gene.inheritance === 'recessive'),
  ];
  for (const { name, copyCounts } of table?.combinations ?? []) {
    const members = remaining.filter(
      (gene) => gene.probabilityPercent === 100 && copyCounts[gene.name] === gene.copyCount,
    );
    if (members.length < Object.keys(copyCounts).length) continue;
    parts.push({ visual: name });
    remaining = remaining.filter((gene) => !members.includes(gene));
  }
  remaining.sort((left, right) => Number(isPossible(left)) - Number(isPossible(right)));
  parts.push(...groupByLocus(remaining).flatMap((locus) => describeLocus(table, locus)));

  return {
    visual: parts.flatMap((part) => part.visual ?? []).join(' ') || t('genetics.words.normal'),
    carried: parts.flatMap((part) => part.carried ?? []).join(' '),
  };
}

function isPossible(gene: Gene): boolean {
  return getCertainCopyCount(gene) === 0;
}

/** "Pastel het Clown 66% possible het Albino" */
export function describeGenes(table: GeneTable | null, genes: readonly Gene[]): string {
  const { visual, carried } = describeGeneParts(table, genes);
  return `${visual} ${carried}`.trim();
}

/** "Incomplete dominant · Allelic with Butter, Lesser" */
export function describeInheritance(
  gene: GeneDefinition,
  knownGenes: readonly GeneDefinition[],
): string {
  const names = knownGenes
    .filter((other) => other.locus === gene.locus && other.name !== gene.name)
    .map(({ name }) => name)
    .join(', ');
  return joinCaption(
    t(`genetics.inheritance.${gene.inheritance}`),
    names && t('genetics.sharedLocus', { names }),
  );
}

/** "12.5%". A chance that is neither impossible nor certain never reads as 0% or 100%. */
export function describeProbability(
  probability: number,
  { formatNumber }: Pick<Formatters, 'formatNumber'>,
  fractionDigits = 2,
): string {
  const percent = Number((probability * 100).toFixed(9));
  const step = 10 ** -fractionDigits;
  const format = (value: number): string => formatNumber(value, fractionDigits);
  if (percent > 0 && percent < step) return t('genetics.percent.below', { value: format(step) });
  if (percent < 100 && percent > 100 - step) {
    return t('genetics.percent.above', { value: format(100 - step) });
  }
  return t('genetics.percent.exact', { value: format(percent) });
}
