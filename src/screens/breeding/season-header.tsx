import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ChipRow } from '@/components/chip';
import { FigureGrid, FigureTile } from '@/components/figure-tile';
import type { ClutchSummary } from '@/domain/breeding/clutch-queries';
import { getDefaultSeason, listSeasons, summarizeSeason } from '@/domain/breeding/seasons';
import { useFormatters } from '@/hooks/use-formatters';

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
  const options = filter.seasons.length > 1 ? [null, ...filter.seasons] : filter.seasons;

  return (
    <>
      <ChipRow>
        {options.map((season) => (
          <Chip
            key={season ?? ''}
            role="radio"
            label={season ?? t('breeding.season.all')}
            isSelected={season === filter.season}
            onPress={() => filter.setSeason(season)}
          />
        ))}
      </ChipRow>
      {seasonClutches.length > 0 && <SeasonFigures clutches={seasonClutches} />}
    </>
  );
}

function SeasonFigures({ clutches }: Pick<SeasonHeaderProps, 'clutches'>): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const summary = summarizeSeason(clutches);
  const { eggCount, goodCount, hatchedCount, finishedCount } = summary;

  function formatRate(rate: number | null): string {
    if (rate === null) return t('breeding.noValue');
    return t('breeding.season.percent', { value: formatNumber(rate * 100, 0) });
  }

  return (
    <FigureGrid>
      <FigureTile label={t('breeding.clutches.title')} value={formatNumber(summary.clutchCount)} />
      <FigureTile label={t('breeding.season.eggs')} value={formatNumber(eggCount)} />
      <FigureTile
        label={t('breeding.season.fertility')}
        value={formatRate(summary.fertilityRate)}
        caption={t('breeding.season.good', { good: goodCount, total: eggCount })}
      />
      <FigureTile
        label={t('breeding.season.hatchRate')}
        value={formatRate(summary.hatchRate)}
        caption={
          finishedCount > 0
            ? t('breeding.season.hatched', { hatched: hatchedCount, total: finishedCount })
            : t('breeding.season.noHatches')
        }
      />
    </FigureGrid>
  );
}
