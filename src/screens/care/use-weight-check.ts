import { useTranslation } from 'react-i18next';

import { isSuspiciousChange, type WeightPoint } from '@/domain/care/weight-change';
import { useFormatters } from '@/hooks/use-formatters';
import { useServices } from '@/hooks/use-services';
import { toCalendarDate } from '@/utils/calendar-date';
import type { WeightUnit } from '@/utils/weight-unit';

type WeightCheck = (
  grams: number,
  unit: WeightUnit,
  previous: WeightPoint | null,
) => Promise<boolean>;

/** Returns a function that asks about a suspicious change and resolves to whether to save. */
export function useWeightCheck(): WeightCheck {
  const { t } = useTranslation();
  const { dialogs } = useServices();
  const { formatWeight, formatDate } = useFormatters();

  return async (grams, unit, previous) => {
    if (!previous || !isSuspiciousChange(previous.grams, grams)) return true;
    return dialogs.confirm({
      title: t('care.weight.checkTitle', { weight: formatWeight(grams, unit) }),
      message: t('care.weight.checkMessage', {
        weight: formatWeight(previous.grams, unit),
        date: formatDate(toCalendarDate(previous.date)),
      }),
      confirmLabel: t('care.weight.checkConfirm'),
      cancelLabel: t('common.form.keepEditing'),
    });
  };
}
