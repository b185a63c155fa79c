import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Section } from '@/components/section';
import { spacing } from '@/constants/theme';
import { loadCareSummary } from '@/domain/timeline/care-summary';
import { useFormatters } from '@/hooks/use-formatters';
import { useRecordQuery } from '@/hooks/use-record-query';

import { CARE_KINDS } from '../care/use-care-form';
import { BatchRows } from './batch-rows';
import { ToolTile } from './tool-tile';

export function CareSection(): ReactNode {
  const { t } = useTranslation();
  const { data: summary = null } = useRecordQuery(loadCareSummary, useFormatters().today);
  const count = summary?.todayRecordCount;

  return (
    <Section
      title={t('detail.hub.care')}
      detail={count ? t('detail.hub.loggedToday', { count }) : undefined}
    >
      <View style={styles.tiles}>
        {CARE_KINDS.map((kind) => (
          <ToolTile
            key={kind}
            category={kind}
            label={t(`care.kinds.${kind}`)}
            href={`/log/${kind}`}
          />
        ))}
        <ToolTile
          category="weight"
          icon="compare"
          label={t('detail.compare.title')}
          href="/compare"
        />
      </View>
      <BatchRows summary={summary} />
    </Section>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
