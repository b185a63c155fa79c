import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { isIncubating, type ClutchSummary } from '@/domain/breeding/clutch-queries';
import { getIncubationDay } from '@/domain/breeding/incubation';
import { useFormatters } from '@/hooks/use-formatters';
import { describeEggCounts, describePair, getClutchWording } from '@/i18n/describe-clutch';
import { joinCaption } from '@/utils/text';

import { CategoryIcon } from '../category-icon';
import { ListRow } from '../list-row';
import { HatchBadge } from './hatch-badge';
import { PairAvatars } from './pair-avatars';

interface ClutchRowProps {
  clutch: ClutchSummary;
  /** On the screen of its plan, the date tells one clutch from another and the parents do not. */
  isInPlan?: boolean;
}

export function ClutchRow({ clutch, isInPlan = false }: ClutchRowProps): ReactNode {
  const { t } = useTranslation();
  const { today, formatDate } = useFormatters();
  const wording = getClutchWording(clutch);
  // The row has room for the living only. The clutch's own screen has every count.
  const liveCounts = { ...clutch.eggCounts, infertile: 0, slug: 0, died: 0 };
  const layDate = t(`breeding.${wording}.dated`, { date: formatDate(clutch.layDate) });
  const progress =
    isIncubating(clutch) &&
    t('breeding.clutches.progress', {
      day: getIncubationDay(clutch, today),
      total: clutch.incubationDays,
    });

  return (
    <ListRow
      leading={isInPlan ? <CategoryIcon category="breeding" /> : <PairAvatars parents={clutch} />}
      title={isInPlan ? layDate : describePair(clutch)}
      subtitle={joinCaption(
        progress || (!isInPlan && layDate),
        describeEggCounts(liveCounts, wording),
      )}
      detail={isIncubating(clutch) && <HatchBadge clutch={clutch} />}
      indicator={isIncubating(clutch) ? null : undefined}
      onPress={() => router.push({ pathname: '/clutches/[id]', params: { id: clutch.id } })}
    />
  );
}
