import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FigureGrid, FigureTile } from '@/components/figure-tile';
import { useFormatters } from '@/hooks/use-formatters';
import { describeNearDate } from '@/i18n/describe-near-date';
import { countDaysBetween, toCalendarDate } from '@/utils/calendar-date';
import { joinCaption } from '@/utils/text';

import type { SectionProps } from './section-props';

const NO_VALUE = '–';

export function AnimalFigures({ animal }: SectionProps): ReactNode {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { today, formatRelativeDay, formatWeight } = formatters;
  const { lastAteAt, refusalCount, lastShedAt, lastShedQuality } = animal;
  const lastWeight = animal.weights.at(-1);
  const isActive = animal.status === 'active';
  const nextFeedingOn = isActive ? animal.nextFeedingOn : null;
  const lateDayCount = countDaysBetween(nextFeedingOn ?? today, today);
  if (!lastWeight && !lastAteAt && refusalCount === 0 && !lastShedAt && !nextFeedingOn) return null;

  const formatValue = (instant: string | null): string =>
    instant ? describeNearDate(toCalendarDate(instant), formatters) : NO_VALUE;
  const formatCaption = (instant: string | null | undefined): string =>
    instant ? formatRelativeDay(toCalendarDate(instant)) : t('detail.figures.none');

  function describeNextMeal(): string {
    if (!nextFeedingOn) return t('detail.figures.noSchedule');
    if (lateDayCount > 0) return t('common.days.late', { count: lateDayCount });
    return formatRelativeDay(nextFeedingOn);
  }

  return (
    <FigureGrid>
      <FigureTile
        label={t('care.kinds.weight')}
        value={lastWeight ? formatWeight(lastWeight.grams) : NO_VALUE}
        caption={formatCaption(lastWeight?.date)}
      />
      <FigureTile
        label={t('detail.figures.lastAte')}
        value={formatValue(lastAteAt)}
        caption={joinCaption(
          formatCaption(lastAteAt),
          refusalCount > 0 && t('detail.figures.refusals', { count: refusalCount }),
        )}
      />
      <FigureTile
        label={t('detail.figures.lastShed')}
        value={formatValue(lastShedAt)}
        caption={joinCaption(
          formatCaption(lastShedAt),
          lastShedQuality &&
            lastShedQuality !== 'complete' &&
            t(`care.shed.qualities.${lastShedQuality}`),
        )}
      />
      {isActive && (
        <FigureTile
          label={t('detail.figures.nextMeal')}
          value={nextFeedingOn ? describeNearDate(nextFeedingOn, formatters) : NO_VALUE}
          tone={lateDayCount > 0 ? 'danger' : undefined}
          caption={describeNextMeal()}
        />
      )}
    </FigureGrid>
  );
}
