import { t } from 'i18next';

import { countViableEggs, type EggCounts } from '@/domain/breeding/egg-states';
import { isLitter, type Incubation } from '@/domain/breeding/incubation';
import { joinCaption } from '@/utils/text';

export type ClutchWording = 'clutch' | 'litter';

/** The group under `breeding` that holds the text for `clutch`. Both groups have the same keys. */
export function getClutchWording(clutch: Pick<Incubation, 'incubationDays'>): ClutchWording {
  return isLitter(clutch) ? 'litter' : 'clutch';
}

interface NamedPair {
  dam: { name: string } | null;
  sire: { name: string } | null;
}

/** "Juniper × Atlas", or "Juniper" when the sire is unknown. */
export function describePair({ dam, sire }: NamedPair): string {
  const damName = dam?.name ?? t('breeding.unknownParent');
  return sire ? t('breeding.pair', { dam: damName, sire: sire.name }) : damName;
}

/** "6 good · 2 slugs · 1 infertile" */
export function describeEggCounts(counts: EggCounts, wording: ClutchWording): string {
  const { hatched, slug, infertile, died } = counts;
  const viableCount = countViableEggs(counts);
  return joinCaption(
    hatched > 0 && t(`breeding.${wording}.counts.hatched`, { count: hatched }),
    viableCount > 0 && t(`breeding.${wording}.counts.viable`, { count: viableCount }),
    slug > 0 && t('breeding.eggs.slugCount', { count: slug }),
    infertile > 0 && t('breeding.eggs.infertileCount', { count: infertile }),
    died > 0 && t(`breeding.${wording}.counts.died`, { count: died }),
  );
}
