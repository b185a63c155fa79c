import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MenuButton } from '@/components/icon-button';
import { deleteClutch } from '@/domain/breeding/clutch-actions';
import type { ClutchDetail } from '@/domain/breeding/clutch-queries';
import { addEggs } from '@/domain/breeding/egg-actions';
import { useConfirmedDeletion } from '@/hooks/use-confirmed-deletion';
import { useWrite } from '@/hooks/use-write';
import { describePair, getClutchWording } from '@/i18n/describe-clutch';
import type { MenuItem } from '@/services/controls';
import { showErrorToast } from '@/state/toast';

export function ClutchMenu({ clutch }: { clutch: ClutchDetail }): ReactNode {
  const { id, planId, eggs } = clutch;
  const { t } = useTranslation();
  const write = useWrite();
  const confirmDeletion = useConfirmedDeletion();
  const wording = getClutchWording(clutch);

  function addEgg(): void {
    const undoMessage = t(`breeding.${wording}.eggAdded`);
    write((writer) => addEggs(writer, id, ['incubating']), { undoMessage }).catch(showErrorToast);
  }

  function requestDeletion(): void {
    const hatchlingCount = clutch.eggCounts.hatched;
    confirmDeletion({
      title: t(`breeding.${wording}.deleteTitle`, { pair: describePair(clutch) }),
      sentences: [
        t(`breeding.${wording}.deleteEggs`, { count: eggs.length }),
        hatchlingCount > 0 && t(`breeding.${wording}.deleteHatchlings`, { count: hatchlingCount }),
      ],
      undoMessage: t(`breeding.${wording}.deleted`),
      action: (writer) => deleteClutch(writer, id),
    });
  }

  const parentItems = [clutch.dam, clutch.sire]
    .filter((parent) => parent !== null)
    .map((parent): MenuItem => ({
      label: t('breeding.clutches.openParent', { name: parent.name }),
      icon: 'animal',
      onPress: () => router.push(`/animals/${parent.id}`),
    }));
  const items: (MenuItem | false)[] = [
    {
      label: t(`breeding.${wording}.edit`),
      icon: 'edit',
      onPress: () => router.push({ pathname: '/clutches/[id]/edit', params: { id } }),
    },
    { label: t(`breeding.${wording}.addEgg`), icon: 'add', onPress: addEgg },
    planId !== null && {
      label: t('breeding.clutches.openPlan'),
      icon: 'pairing',
      onPress: () => router.push(`/breeding/plans/${planId}`),
    },
    ...parentItems,
    {
      label: t(`breeding.${wording}.delete`),
      icon: 'delete',
      isDestructive: true,
      onPress: requestDeletion,
    },
  ];

  return (
    <MenuButton label={t('common.actions.more')} items={items.filter((item) => item !== false)} />
  );
}
