import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { isIncubating, type ClutchSummary } from '@/domain/breeding/clutch-queries';
import { getIncubationDay } from '@/domain/breeding/incubation';
import { useFormatters } from '@/hooks/use-formatters';
import { describeEggCounts, describePair, getClutchWording } from '@/i18n/describe-clutch';
import { joinCaption } from '@/utils/text';

import { ListRow } from '../list-row';
import { HatchBadge } from './hatch-badge';
import { PairAvatars } from './pair-avatars';

export function ClutchRow({ clutch }: { clutch: ClutchSummary }): ReactNode {
  const { t } = useTranslation();
  const { today, formatDate } = useFormatters();
  const wording = getClutchWording(clutch);
  // The row has room for the living only. The clutch's own screen has every count.
  const liveCounts = { ...clutch.eggCounts, infertile: 0, slug: 0, died: 0 };
  const status = isIncubating(clutch)
    ? t('breeding.clutches.progress', {
        day: getIncubationDay(clutch, today),
        total: clutch.incubationDays,
      })
    : t(`breeding.${wording}.dated`, { date: formatDate(clutch.layDate) });

  return (
    <ListRow
      leading={<PairAvatars parents={clutch} />}
      title={describePair(clutch)}
      subtitle={joinCaption(status, describeEggCounts(liveCounts, wording))}
      detail={isIncubating(clutch) && <HatchBadge clutch={clutch} />}
      indicator={isIncubating(clutch) ? null : undefined}
      onPress={() => router.push({ pathname: '/clutches/[id]', params: { id: clutch.id } })}
    />
  );
}
