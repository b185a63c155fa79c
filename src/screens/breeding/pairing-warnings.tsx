import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/banner';
import { loadPairingWarnings } from '@/domain/breeding/pairing';
import { useRecordQuery } from '@/hooks/use-record-query';

import { RelationshipBanner } from '../lineage/relationship-banner';

interface PairingWarningsProps {
  femaleId: string | null;
  maleId: string | null;
}

/** What to check about a pairing. A warning never prevents saving. */
export function PairingWarnings({ femaleId, maleId }: PairingWarningsProps): ReactNode {
  const { t } = useTranslation();
  const { data: warnings = [] } = useRecordQuery(loadPairingWarnings, femaleId, maleId);

  return (
    <>
      {warnings.map(({ kind, ...values }) => (
        <Banner key={kind} tone="warning" message={t(`breeding.warnings.${kind}`, values)} />
      ))}
      <RelationshipBanner maleId={maleId} femaleId={femaleId} />
    </>
  );
}
