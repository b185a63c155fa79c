import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { HatchBadge } from '@/components/breeding/hatch-badge';
import { PairAvatars } from '@/components/breeding/pair-avatars';
import { Card } from '@/components/card';
import { ProgressBar } from '@/components/progress-bar';
import { Text } from '@/components/text';
import { spacing } from '@/constants/theme';
import type { ClutchDetail } from '@/domain/breeding/clutch-queries';
import { getExpectedHatch, getIncubationDay, isLitter } from '@/domain/breeding/incubation';
import { useIsLargeText } from '@/hooks/use-font-scale';
import { useFormatters } from '@/hooks/use-formatters';
import { describePair, getClutchWording } from '@/i18n/describe-clutch';
import { joinCaption } from '@/utils/text';

interface ClutchProps {
  clutch: ClutchDetail;
}

export function ClutchHeading({ clutch }: ClutchProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatTemperature } = useFormatters();
  const isLargeText = useIsLargeText();
  const { layDate, incubationTempC, enclosureLabel } = clutch;

  return (
    <View style={[styles.heading, !isLargeText && styles.inline]}>
      <PairAvatars parents={clutch} size={60} ringColor="background" />
      <View style={!isLargeText && styles.titles}>
        <Text role="heading" variant="title">
          {describePair(clutch)}
        </Text>
        <Text variant="caption" color="textSecondary">
          {joinCaption(
            t(`breeding.${getClutchWording(clutch)}.dated`, { date: formatDate(layDate) }),
            incubationTempC !== null && formatTemperature(incubationTempC),
            enclosureLabel,
          )}
        </Text>
      </View>
    </View>
  );
}

export function IncubationCard({ clutch }: ClutchProps): ReactNode {
  const { t } = useTranslation();
  const { today, formatDate } = useFormatters();
  const day = getIncubationDay(clutch, today);
  const progress = t('breeding.clutches.progress', { day, total: clutch.incubationDays });

  return (
    <Card style={styles.card}>
      <View style={styles.figureRow}>
        <Figure
          label={t('breeding.clutches.expectedHatch')}
          value={formatDate(getExpectedHatch(clutch))}
        />
        <HatchBadge clutch={clutch} />
      </View>
      <ProgressBar label={progress} fraction={day / clutch.incubationDays} />
      <Text aria-hidden variant="caption" color="textSecondary">
        {progress}
      </Text>
    </Card>
  );
}

/** The result of a litter, or of a clutch with no viable egg left. */
export function OutcomeCard({ clutch }: ClutchProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const label = t(`breeding.${getClutchWording(clutch)}.outcome`);
  const { hatched } = clutch.eggCounts;
  const total = clutch.eggs.length;

  return (
    <Card style={styles.card}>
      <Figure label={label} value={t('breeding.eggs.outcome', { hatched, total })} />
      <ProgressBar label={label} fraction={hatched / Math.max(total, 1)} />
      {!isLitter(clutch) && (
        <Text variant="caption" color="textSecondary">
          {t('breeding.clutches.wasExpected', { date: formatDate(getExpectedHatch(clutch)) })}
        </Text>
      )}
    </Card>
  );
}

function Figure({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <View accessible style={styles.figure}>
      <Text variant="label" color="textSecondary">
        {label}
      </Text>
      <Text variant="figureLarge">{value}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.md, paddingVertical: spacing.xs },
  inline: { flexDirection: 'row', alignItems: 'center' },
  titles: { flex: 1 },
  card: { gap: spacing.sm },
  figureRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  figure: { maxWidth: '100%', gap: spacing.xs },
});
