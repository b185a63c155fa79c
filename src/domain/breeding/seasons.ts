import { compareNaturally } from '@/utils/text';

import type { ClutchSummary } from './clutch-queries';
import { countAllEggs, type EggCounts } from './egg-states';

export interface SeasonSummary {
  clutchCount: number;
  /** The young of a litter count as eggs. */
  eggCount: number;
  /** Eggs that are neither infertile nor slugs. */
  goodCount: number;
  hatchedCount: number;
  /** Good eggs that hatched or died. Those still incubating do not lower the hatch rate. */
  finishedCount: number;
  /** From 0 to 1, or `null` when there is nothing to divide by. */
  fertilityRate: number | null;
  hatchRate: number | null;
}

export function summarizeSeason(
  clutches: readonly Pick<ClutchSummary, 'eggCounts'>[],
): SeasonSummary {
  const sumCounts = (getCount: (counts: EggCounts) => number): number =>
    clutches.reduce((total, { eggCounts }) => total + getCount(eggCounts), 0);
  const eggCount = sumCounts(countAllEggs);
  const goodCount = eggCount - sumCounts(({ infertile, slug }) => infertile + slug);
  const hatchedCount = sumCounts(({ hatched }) => hatched);
  const finishedCount = hatchedCount + sumCounts(({ died }) => died);

  return {
    clutchCount: clutches.length,
    eggCount,
    goodCount,
    hatchedCount,
    finishedCount,
    fertilityRate: eggCount > 0 ? goodCount / eggCount : null,
    hatchRate: finishedCount > 0 ? hatchedCount / finishedCount : null,
  };
}

/** Each season once, the latest first. */
export function listSeasons(items: readonly { season: string }[]): string[] {
  const seasons = new Set(items.map(({ season }) => season));
  return [...seasons].sort((left, right) => compareNaturally(right, left));
}

/** The season that a list opens on. `null`, for all seasons, if one would hide an open item. */
export function getDefaultSeason<Item extends { season: string }>(
  items: readonly Item[],
  isOpen: (item: Item) => boolean,
): string | null {
  const openSeasons = listSeasons(items.filter(isOpen));
  if (openSeasons.length > 1) return null;
  return openSeasons[0] ?? listSeasons(items)[0] ?? null;
}
