import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getExpectedHatch, type Incubation } from '@/domain/breeding/incubation';
import { useFormatters } from '@/hooks/use-formatters';
import { countDaysBetween } from '@/utils/calendar-date';

import { Badge } from '../badge';

/** "In 8 days", or "2 days over" after the expected hatch. */
export function HatchBadge({ clutch }: { clutch: Incubation }): ReactNode {
  const { t } = useTranslation();
  const { today, formatRelativeDay } = useFormatters();
  const expectedHatch = getExpectedHatch(clutch);
  const count = countDaysBetween(expectedHatch, today);

  if (count > 0) return <Badge tone="warning" label={t('breeding.clutches.pastDue', { count })} />;
  return <Badge tone="accent" label={formatRelativeDay(expectedHatch)} />;
}
