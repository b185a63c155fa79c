import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CategoryIcon } from '@/components/category-icon';
import { ListRow } from '@/components/list-row';
import type { PairingEvent } from '@/domain/breeding/breeding-dates';
import type { ClutchSummary } from '@/domain/breeding/clutch-queries';
import { describeEggCounts, describePair } from '@/i18n/describe-clutch';
import { joinCaption } from '@/utils/text';

/** That of the task rows beside these. */
const ICON_SIZE = 42;

export function ExpectedHatchRow({ clutch }: { clutch: ClutchSummary }): ReactNode {
  const { t } = useTranslation();
  return (
    <ListRow
      leading={<CategoryIcon category="breeding" size={ICON_SIZE} />}
      title={t('breeding.clutches.expectedHatch')}
      subtitle={joinCaption(describePair(clutch), describeEggCounts(clutch.eggCounts, 'clutch'))}
      onPress={() => router.push(`/clutches/${clutch.id}`)}
    />
  );
}

export function PairingRow({ event }: { event: PairingEvent }): ReactNode {
  const { t } = useTranslation();
  return (
    <ListRow
      leading={<CategoryIcon category="breeding" icon="pairing" size={ICON_SIZE} />}
      title={t(`breeding.events.kinds.${event.kind}`)}
      subtitle={joinCaption(describePair(event), event.note)}
      onPress={() => router.push(`/breeding/plans/${event.planId}`)}
    />
  );
}
