import { useTranslation } from 'react-i18next';

import type { IconName } from '@/constants/icons';
import type { AnimalGridItem } from '@/domain/animals/animal-queries';
import { useFormatters } from '@/hooks/use-formatters';
import { countDaysBetween, toCalendarDate } from '@/utils/calendar-date';

interface AnimalStatusLabel {
  label: string;
  spokenLabel: string;
  icon?: IconName;
  isLate?: boolean;
}

/** An active animal's late meal, reservation or last meal, or the status of any other. */
export function useAnimalStatus(animal: AnimalGridItem): AnimalStatusLabel | null {
  const { t } = useTranslation();
  const { today, formatRelativeDay } = useFormatters();

  if (animal.status !== 'active') {
    const label = t(`animals.status.${animal.status}`);
    return { label, spokenLabel: label };
  }
  const lateDayCount = countDaysBetween(animal.nextFeedingOn ?? today, today);
  if (lateDayCount > 0) {
    const label = t('common.days.late', { count: lateDayCount });
    return {
      label,
      spokenLabel: t('animals.grid.feedingLate', { label }),
      icon: 'feeding',
      isLate: true,
    };
  }
  if (animal.isReserved) {
    const label = t('sales.animal.reserved');
    return { label, spokenLabel: label, icon: 'sales' };
  }
  if (!animal.lastAteAt) return null;
  const label = formatRelativeDay(toCalendarDate(animal.lastAteAt));
  return { label, spokenLabel: t('animals.grid.lastAte', { label }), icon: 'feeding' };
}
