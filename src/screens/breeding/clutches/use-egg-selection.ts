import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Action } from '@/database/record-store';
import type { ClutchDetail } from '@/domain/breeding/clutch-queries';
import { deleteEggs, setEggStates, type SettableEggState } from '@/domain/breeding/egg-actions';
import type { Egg } from '@/domain/breeding/egg-queries';
import { isViable } from '@/domain/breeding/egg-states';
import { useHardwareBack } from '@/hooks/use-hardware-back';
import { useWrite } from '@/hooks/use-write';
import { getClutchWording } from '@/i18n/describe-clutch';
import { showErrorToast } from '@/state/toast';
import { toggleItem } from '@/utils/toggle-item';

export interface EggSelection {
  eggs: Egg[];
  toggle(eggId: string): void;
  /** `null` when no viable egg is left to select. */
  selectViable: (() => void) | null;
  clear(): void;
  setState(state: SettableEggState): void;
  remove(): void;
  /** Opens the hatch form with the selected eggs, or with every viable egg if none is selected. */
  hatch(): void;
}

export function useEggSelection(clutch: ClutchDetail): EggSelection {
  const { t } = useTranslation();
  const write = useWrite();
  const wording = getClutchWording(clutch);
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  // An egg leaves the selection when it hatches, here or on another device.
  const eggs = clutch.eggs.filter(({ id, hatchling }) => selectedIds.includes(id) && !hatchling);
  const eggIds = eggs.map(({ id }) => id);
  const viableIds = clutch.eggs.filter(isViable).map(({ id }) => id);
  const count = eggs.length;
  const clear = (): void => setSelectedIds([]);
  useHardwareBack(count > 0, clear);

  function changeEggs(action: Action<void>, undoMessage: string): void {
    write(action, { undoMessage }).then(clear, showErrorToast);
  }

  return {
    eggs,
    clear,
    toggle: (eggId) => setSelectedIds((ids) => toggleItem(ids, eggId)),
    selectViable: viableIds.some((id) => !eggIds.includes(id))
      ? () => setSelectedIds(viableIds)
      : null,
    setState: (state) => {
      const label = t(`breeding.${wording}.states.${state}`).toLocaleLowerCase();
      changeEggs(
        (writer) => setEggStates(writer, eggIds, state),
        t('breeding.eggs.marked', { count, state: label }),
      );
    },
    remove: () =>
      changeEggs(
        (writer) => deleteEggs(writer, eggIds),
        t(`breeding.${wording}.eggsDeleted`, { count }),
      ),
    hatch: () =>
      router.push({
        pathname: '/clutches/[id]/hatch',
        params: { id: clutch.id, ...(count > 0 && { eggIds: eggIds.join() }) },
      }),
  };
}
