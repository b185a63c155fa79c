import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import {
  describeAssessment,
  formatMeasurement,
  formatReadingAge,
  formatStaleAge,
} from '@/components/enclosure/climate-text';
import { openEnclosure } from '@/components/enclosure/enclosure-row';
import { FigureGrid, FigureTile } from '@/components/figure-tile';
import { Section } from '@/components/section';
import { getEnclosureLabel } from '@/domain/enclosures/enclosure-label';
import type { EnclosureStatus } from '@/domain/enclosures/enclosure-status';
import { useCurrentTime } from '@/hooks/use-current-time';
import { useFormatters } from '@/hooks/use-formatters';
import { joinCaption } from '@/utils/text';

const USUAL_TILE_COUNT = 4;
/** When a whole room is out of range, the enclosure list shows the rest. */
const MAX_TILE_COUNT = 12;

/** `statuses` has the out-of-range enclosures first. */
export function LatestReadings({ statuses }: { statuses: EnclosureStatus[] }): ReactNode {
  const { t } = useTranslation();
  if (statuses.length === 0) return null;
  const outOfRangeCount = statuses.filter(({ isOutOfRange }) => isOutOfRange).length;
  const tileCount = Math.min(Math.max(outOfRangeCount, USUAL_TILE_COUNT), MAX_TILE_COUNT);

  return (
    <Section
      title={t('enclosures.latestReadings')}
      detail={
        outOfRangeCount > 0
          ? t('enclosures.outOfRangeCount', { count: outOfRangeCount })
          : undefined
      }
    >
      <FigureGrid>
        {statuses.slice(0, tileCount).map((status) => (
          <ReadingTile key={status.id} status={status} />
        ))}
      </FigureGrid>
      {statuses.length > tileCount && (
        <Button
          variant="plain"
          label={t('enclosures.showAll')}
          onPress={() => router.push('/enclosures')}
        />
      )}
    </Section>
  );
}

/** Its figure is the measurement that is out of range, or else the temperature. */
function ReadingTile({ status }: { status: EnclosureStatus }): ReactNode {
  const formatters = useFormatters();
  const nowMs = useCurrentTime();
  const { measurements } = status;
  const main = measurements.find(({ deviation }) => deviation) ?? measurements[0];
  if (!main) return null;
  const other = measurements.find((measurement) => measurement !== main);
  const otherValue = other && formatMeasurement(other.metric, other.value, formatters);

  const caption = main.deviation
    ? joinCaption(
        describeAssessment(main, formatters),
        other?.deviation && `${otherValue} ${describeAssessment(other, formatters)}`,
        formatStaleAge(main.at, nowMs, formatters),
      )
    : // An older value of the other metric would look as recent as the figure.
      joinCaption(
        other && other.at >= main.at && otherValue,
        formatReadingAge(main.at, nowMs, formatters),
      );

  return (
    <FigureTile
      label={getEnclosureLabel(status)}
      value={formatMeasurement(main.metric, main.value, formatters)}
      caption={caption}
      tone={main.deviation ? 'danger' : undefined}
      onPress={() => openEnclosure(status.id)}
    />
  );
}
