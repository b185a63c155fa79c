import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ChipGroup } from '@/components/chip';
import { RowGroup } from '@/components/row-group';
import { Section } from '@/components/section';
import { getIds } from '@/database/bulk-rows';
import type { ClutchDetail } from '@/domain/breeding/clutch-queries';
import { getHatchlings } from '@/domain/breeding/egg-queries';
import { getClutchWording } from '@/i18n/describe-clutch';

import { OffspringRow } from '../../lineage/offspring-row';
import { SireNotice } from './sire-notice';

const BATCH_ACTIONS = [
  { name: 'weigh', pathname: '/batch-weighing' },
  { name: 'feed', pathname: '/batch-feeding' },
  { name: 'label', pathname: '/labels' },
] as const;

export function HatchlingSection({ clutch }: { clutch: ClutchDetail }): ReactNode {
  const { t } = useTranslation();
  const hatchlings = getHatchlings(clutch.eggs);
  const activeIds = getIds(hatchlings.filter(({ status }) => status === 'active'));
  if (hatchlings.length === 0) return null;

  return (
    <Section
      title={t(`breeding.${getClutchWording(clutch)}.hatchlings`)}
      detail={hatchlings.length}
    >
      <SireNotice clutch={clutch} />
      <RowGroup>
        {hatchlings.map((animal) => (
          <OffspringRow key={animal.id} animal={animal} />
        ))}
      </RowGroup>
      {activeIds.length > 1 && (
        <ChipGroup>
          {BATCH_ACTIONS.map(({ name, pathname }) => (
            <Chip
              key={name}
              label={t(`breeding.clutches.batchActions.${name}`)}
              onPress={() => router.push({ pathname, params: { animalIds: activeIds.join() } })}
            />
          ))}
        </ChipGroup>
      )}
    </Section>
  );
}
