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

/** Both names then fit the two lines of a row's title. */
const MAX_PAIR_NAME_LENGTH = 20;

function truncateName(name: string): string {
  const characters = [...name];
  if (characters.length <= MAX_PAIR_NAME_LENGTH) return name;
  return `${characters
    .slice(0, MAX_PAIR_NAME_LENGTH - 1)
    .join('')
    .trimEnd()}…`;
}

/** "Juniper × Atlas", or "Juniper" when the sire is unknown. */
export function describePair({ dam, sire }: NamedPair): string {
  const damName = dam?.name ?? t('breeding.unknownParent');
  if (!sire) return damName;
  return t('breeding.pair', { dam: truncateName(damName), sire: truncateName(sire.name) });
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
