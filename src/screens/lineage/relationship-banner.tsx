import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/banner';
import { loadRelationship } from '@/domain/lineage/inbreeding';
import { useFormatters } from '@/hooks/use-formatters';
import { useRecordQuery } from '@/hooks/use-record-query';
import { describeProbability } from '@/i18n/describe-genes';

interface RelationshipBannerProps {
  maleId: string | null;
  femaleId: string | null;
}

/** The inbreeding coefficient of a related pair's offspring. It is a warning for close relatives. */
export function RelationshipBanner({ maleId, femaleId }: RelationshipBannerProps): ReactNode {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { data: relationship } = useRecordQuery(loadRelationship, maleId, femaleId);
  if (!relationship) return null;

  const { kind, coefficient, isClose } = relationship;
  const message = t('lineage.relationship.message', {
    relationship: t(`lineage.relationship.${isClose ? kind : 'distant'}`),
    percent: describeProbability(coefficient, formatters),
  });
  return <Banner tone={isClose ? 'warning' : 'neutral'} message={message} />;
}
