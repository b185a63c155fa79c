import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/banner';
import { applyClutchSire } from '@/domain/breeding/clutch-corrections';
import type { ClutchDetail } from '@/domain/breeding/clutch-queries';
import { useWrite } from '@/hooks/use-write';
import { showErrorToast } from '@/state/toast';

/** The keeper decides, because one clutch can have several sires. */
export function SireNotice({ clutch }: { clutch: ClutchDetail }): ReactNode {
  const { t } = useTranslation();
  const write = useWrite();
  const count = clutch.otherSireHatchlingIds.length;
  if (count === 0 || !clutch.sire) return null;

  function applySire(): void {
    const undoMessage = t('breeding.clutches.sireApplied');
    write((writer) => applyClutchSire(writer, clutch.id), { undoMessage }).catch(showErrorToast);
  }

  return (
    <Banner
      message={t('breeding.clutches.otherSire', { count, name: clutch.sire.name })}
      action={{ label: t('breeding.clutches.applySire'), onPress: applySire }}
    />
  );
}
