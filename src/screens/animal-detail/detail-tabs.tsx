import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { DocumentSection } from '@/components/document/document-section';
import { SegmentedControl } from '@/components/segmented-control';
import { TaskSection } from '@/components/task/task-section';
import { spacing } from '@/constants/theme';

import { AnimalGenesSection } from '../genetics/animal-genes-section';
import { OffspringSection } from '../lineage/offspring-section';
import { PedigreeSection } from '../lineage/pedigree-section';
import { AnimalFacts } from './animal-facts';
import type { SectionProps } from './section-props';

const TABS = ['timeline', 'profile', 'genetics'] as const;

/** Of the window's height. A shorter panel would scroll the tabs from under the finger. */
const MIN_PANEL_HEIGHT_RATIO = 0.75;

export type DetailTab = (typeof TABS)[number];

interface DetailTabBarProps {
  tab: DetailTab;
  onChange(tab: DetailTab): void;
}

export function DetailTabBar({ tab, onChange }: DetailTabBarProps): ReactNode {
  const { t } = useTranslation();
  return (
    <SegmentedControl
      label={t('detail.tabs.label')}
      options={TABS.map((value) => ({ value, label: t(`detail.tabs.${value}`) }))}
      value={tab}
      onChange={onChange}
    />
  );
}

interface DetailPanelProps extends SectionProps {
  tab: Exclude<DetailTab, 'timeline'>;
}

/** What a tab shows in place of the timeline. */
export function DetailPanel({ animal, tab }: DetailPanelProps): ReactNode {
  const minHeight = useWindowDimensions().height * MIN_PANEL_HEIGHT_RATIO;
  return (
    <View style={{ minHeight, gap: spacing.md }}>
      {tab === 'genetics' ? (
        <>
          <AnimalGenesSection animalId={animal.id} />
          <PedigreeSection animal={animal} />
          <OffspringSection animalId={animal.id} />
        </>
      ) : (
        <>
          <AnimalFacts animal={animal} />
          {animal.status === 'active' && <TaskSection owner={{ animalId: animal.id }} />}
          <DocumentSection owner={{ animalId: animal.id }} />
        </>
      )}
    </View>
  );
}
