import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  describeAssessment,
  describeTarget,
  formatMeasurement,
  formatStaleAge,
} from '@/components/enclosure/climate-text';
import { FigureGrid, FigureTile } from '@/components/figure-tile';
import { getTargetRange, METRICS, type Metric } from '@/domain/enclosures/climate';
import type { EnclosureStatus } from '@/domain/enclosures/enclosure-status';
import { useCurrentTime } from '@/hooks/use-current-time';
import { useFormatters } from '@/hooks/use-formatters';
import { joinCaption } from '@/utils/text';

/** The latest temperature and humidity against their targets. */
export function ClimateTiles({ enclosure }: { enclosure: EnclosureStatus }): ReactNode {
  return (
    <FigureGrid>
      {METRICS.map((metric) => (
        <ClimateTile key={metric} enclosure={enclosure} metric={metric} />
      ))}
    </FigureGrid>
  );
}

function ClimateTile(props: { enclosure: EnclosureStatus; metric: Metric }): ReactNode {
  const { enclosure, metric } = props;
  const { t } = useTranslation();
  const formatters = useFormatters();
  const nowMs = useCurrentTime();
  const label = t(`enclosures.climate.${metric}`);
  const measurement = enclosure.measurements.find((candidate) => candidate.metric === metric);

  if (!measurement) {
    const range = getTargetRange(enclosure, metric, formatters.tempUnit);
    return (
      <FigureTile
        label={label}
        value={t('enclosures.climate.noValue')}
        caption={describeTarget(metric, range, formatters) ?? t('enclosures.climate.noTarget')}
      />
    );
  }
  return (
    <FigureTile
      label={label}
      value={formatMeasurement(metric, measurement.value, formatters)}
      caption={joinCaption(
        describeAssessment(measurement, formatters),
        formatStaleAge(measurement.at, nowMs, formatters),
      )}
      tone={measurement.deviation ? 'danger' : undefined}
    />
  );
}
