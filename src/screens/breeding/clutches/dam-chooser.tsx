import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAnimalOptions } from '@/components/animal/animal-picker';
import { CategoryIcon } from '@/components/category-icon';
import { EmptyState } from '@/components/empty-state';
import { OptionList, type PickerOption } from '@/components/option-list';
import { Sheet } from '@/components/sheet';
import { loadPlans } from '@/domain/breeding/plan-queries';
import { useRecordQuery } from '@/hooks/use-record-query';
import { joinCaption } from '@/utils/text';

/** The states of a plan in which its female may lay, the likeliest first. */
const LAYING_STATES = ['gravid', 'paired'] as const;

/** Gravid and paired females come first, with that state in their captions. */
function useDamOptions(): PickerOption<string>[] | undefined {
  const { t } = useTranslation();
  const options = useAnimalOptions(({ status, sex }) => status === 'active' && sex !== 'male');
  const { data: plans } = useRecordQuery(loadPlans);
  if (!options || !plans) return undefined;

  const remainingOptions = new Map(options.map((option) => [option.value, option]));
  const likelyOptions: PickerOption<string>[] = [];
  for (const state of LAYING_STATES) {
    for (const { femaleId } of plans.filter((plan) => plan.state === state)) {
      const option = remainingOptions.get(femaleId);
      if (!option) continue;
      remainingOptions.delete(femaleId);
      const caption = joinCaption(t(`breeding.plans.states.${state}`), option.caption);
      likelyOptions.push({ ...option, caption });
    }
  }
  return [...likelyOptions, ...remainingOptions.values()];
}

export function DamChooser({ onSelect }: { onSelect(damId: string): void }): ReactNode {
  const { t } = useTranslation();
  const options = useDamOptions();
  const emptyState = (
    <EmptyState
      icon="animal"
      title={t('breeding.clutches.noDamsTitle')}
      hint={t('breeding.clutches.noDamsHint')}
      action={{ label: t('animals.add'), icon: 'add', onPress: () => router.push('/animals/new') }}
    />
  );

  return (
    <Sheet
      title={t('breeding.clutches.add')}
      subtitle={t('breeding.clutches.chooseDam')}
      leading={<CategoryIcon category="breeding" />}
      isFullHeight
    >
      <OptionList options={options} emptyState={emptyState} onSelect={onSelect} />
    </Sheet>
  );
}
