import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ChipRow } from '@/components/chip';
import type { ClutchSummary } from '@/domain/breeding/clutch-queries';
import { getDefaultSeason, listSeasons, summarizeSeason } from '@/domain/breeding/seasons';

import { SeasonSummaryCard } from './season-summary-card';

export interface SeasonFilter {
  seasons: string[];
  /** `null` for all seasons. */
  season: string | null;
  setSeason(season: string | null): void;
  isInSeason(item: { season: string }): boolean;
}

export function useSeasonFilter<Item extends { season: string }>(
  items: readonly Item[],
  isOpen: (item: Item) => boolean,
): SeasonFilter {
  const [chosenSeason, setSeason] = useState<string | null>();
  const seasons = listSeasons(items);
  const isChoiceValid = chosenSeason === null || seasons.includes(chosenSeason ?? '');
  const season = isChoiceValid ? (chosenSeason ?? null) : getDefaultSeason(items, isOpen);
  return {
    seasons,
    season,
    setSeason,
    isInSeason: (item) => season === null || item.season === season,
  };
}

interface SeasonHeaderProps {
  filter: SeasonFilter;
  /** Of every season. */
  clutches: readonly ClutchSummary[];
}

/** The choice of season, above that season's results. */
export function SeasonHeader({ filter, clutches }: SeasonHeaderProps): ReactNode {
  const { t } = useTranslation();
  const seasonClutches = clutches.filter(filter.isInSeason);

  return (
    <>
      {filter.seasons.length > 1 && (
        <ChipRow>
          {[null, ...filter.seasons].map((season) => (
            <Chip
              key={season ?? ''}
              role="radio"
              label={season ?? t('breeding.season.all')}
              isSelected={season === filter.season}
              onPress={() => filter.setSeason(season)}
            />
          ))}
        </ChipRow>
      )}
      {seasonClutches.length > 0 && (
        <SeasonSummaryCard season={filter.season} summary={summarizeSeason(seasonClutches)} />
      )}
    </>
  );
}
