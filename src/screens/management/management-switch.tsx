import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '@/components/segmented-control';
import { countEnclosures } from '@/domain/enclosures/enclosure-queries';
import { useFormatters } from '@/hooks/use-formatters';
import { useRecordQuery } from '@/hooks/use-record-query';
import { joinCaption } from '@/utils/text';

export type ManagementView = 'animals' | 'enclosures';

interface ManagementSwitchProps {
  view: ManagementView;
  activeAnimalCount: number;
  onChange(view: ManagementView): void;
}

/** "Animals · 24 | Enclosures · 19" */
export function ManagementSwitch(props: ManagementSwitchProps): ReactNode {
  const { view, activeAnimalCount, onChange } = props;
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { data: enclosureCount = 0 } = useRecordQuery(countEnclosures);
  const appendCount = (label: string, count: number): string =>
    joinCaption(label, count > 0 && formatNumber(count));

  return (
    <SegmentedControl<ManagementView>
      label={t('enclosures.management.label')}
      options={[
        {
          value: 'animals',
          label: appendCount(t('enclosures.management.animals'), activeAnimalCount),
        },
        { value: 'enclosures', label: appendCount(t('enclosures.title'), enclosureCount) },
      ]}
      value={view}
      onChange={onChange}
    />
  );
}
