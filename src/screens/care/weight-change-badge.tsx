import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/badge';
import { isSuspiciousChange, type WeightPoint } from '@/domain/care/weight-change';
import { useFormatters } from '@/hooks/use-formatters';
import { toCalendarDate } from '@/utils/calendar-date';
import type { WeightUnit } from '@/utils/weight-unit';

interface WeightChangeBadgeProps {
  previous: WeightPoint | null;
  /** `null` until a readable weight is typed. */
  grams: number | null;
  unit: WeightUnit;
}

export function WeightChangeBadge({ previous, grams, unit }: WeightChangeBadgeProps): ReactNode {
  const { t } = useTranslation();
  const { formatWeight, formatDate } = useFormatters();
  if (!previous) return <Badge label={t('care.weight.first')} />;

  const date = formatDate(toCalendarDate(previous.date));
  if (grams === null || grams <= 0) {
    const weight = formatWeight(previous.grams, unit);
    return <Badge label={t('care.weight.previous', { weight, date })} />;
  }
  if (formatWeight(grams, unit) === formatWeight(previous.grams, unit)) {
    return <Badge label={t('care.weight.unchanged', { date })} />;
  }

  const isGain = grams > previous.grams;
  const weight = formatWeight(Math.abs(grams - previous.grams), unit);
  const label = t(isGain ? 'care.weight.gain' : 'care.weight.loss', { weight, date });
  if (isSuspiciousChange(previous.grams, grams)) {
    return <Badge label={label} tone="warning" icon="warning" />;
  }
  return <Badge label={label} tone={isGain ? 'accent' : 'neutral'} />;
}
