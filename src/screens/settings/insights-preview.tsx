import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { QualityInsight, TrendInsight } from '@/api/generated/types.gen';
import { Card } from '@/components/card';
import { QueryView } from '@/components/query-view';
import { Section } from '@/components/section';
import { ModalSheet } from '@/components/sheet';
import { SheetBody } from '@/components/sheet-body';
import { Text } from '@/components/text';
import { spacing } from '@/constants/theme';
import type { Database } from '@/database/tables';
import { loadCollectionSpecies, type Species } from '@/domain/animals/animal-queries';
import { loadQualityInsight } from '@/domain/insights/insights';
import { loadTrendInsights, TREND_PERIOD_DAYS } from '@/domain/insights/trend-insights';
import { useFormatters } from '@/hooks/use-formatters';
import { useSnapshotQuery } from '@/hooks/use-record-query';
import { useSettings } from '@/hooks/use-settings';
import { getDeviceFacts } from '@/state/insights';
import type { CalendarDate } from '@/utils/calendar-date';

interface Preview {
  quality: QualityInsight;
  trends: TrendInsight[];
  species: Species[];
}

async function loadPreview(database: Database, today: CalendarDate): Promise<Preview> {
  return {
    quality: await loadQualityInsight(database, getDeviceFacts()),
    trends: await loadTrendInsights(database, today),
    species: await loadCollectionSpecies(database),
  };
}

/** Both parts of the report, from the loaders that build the real one, whether on or off. */
export function InsightsPreview({ onClose }: { onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const { shareQuality, shareTrends } = useSettings();
  const query = useSnapshotQuery(loadPreview, useFormatters().today);
  const describeState = (isOn: boolean): string =>
    t(isOn ? 'privacy.preview.on' : 'privacy.preview.off');

  return (
    <ModalSheet title={t('privacy.preview.title')} onClose={onClose}>
      <QueryView query={query} Frame={SheetBody}>
        {({ quality, trends, species }) => (
          <SheetBody>
            <Section title={t('privacy.quality.title')} detail={describeState(shareQuality)}>
              <ValueCard values={quality} />
            </Section>
            <Section
              title={t('privacy.trends.title')}
              detail={describeState(shareTrends)}
              footer={t(trends.length ? 'privacy.preview.trendsFooter' : 'privacy.preview.empty', {
                dayCount: TREND_PERIOD_DAYS,
              })}
            >
              {trends.map((trend) => (
                <ValueCard
                  key={trend.species}
                  title={
                    species.find(({ taxonId }) => taxonId === trend.species)?.speciesName ??
                    t('privacy.preview.otherSpecies')
                  }
                  values={trend}
                />
              ))}
            </Section>
          </SheetBody>
        )}
      </QueryView>
    </ModalSheet>
  );
}

type FieldName = keyof QualityInsight | keyof TrendInsight;

interface ValueCardProps {
  title?: string;
  values: QualityInsight | TrendInsight;
}

/** Lists every field of `values`, so that a new field cannot be sent unseen. */
function ValueCard({ title, values }: ValueCardProps): ReactNode {
  const { t } = useTranslation();

  return (
    <Card style={styles.card}>
      {title ? <Text variant="heading">{title}</Text> : null}
      {Object.entries(values).map(([name, value]) => (
        <View key={name} accessible style={styles.field}>
          <Text color="textSecondary">{t(`privacy.fields.${name as FieldName}`)}</Text>
          <Text variant="figureSmall" style={styles.value}>
            {value ?? t('common.form.none')}
          </Text>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  field: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md },
  value: { marginLeft: 'auto' },
});
