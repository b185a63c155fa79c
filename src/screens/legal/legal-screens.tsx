import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ScreenHeader } from '@/components/screen-header';
import { ScrollScreen } from '@/components/scroll-screen';

import { LegalText, type LegalDocument } from './legal-text';

export function TermsScreen(): ReactNode {
  return <LegalScreen document="terms" />;
}

export function PrivacyPolicyScreen(): ReactNode {
  return <LegalScreen document="privacyPolicy" />;
}

function LegalScreen({ document }: { document: LegalDocument }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <ScreenHeader title={t(`legal.${document}.title`)} />
      <ScrollScreen>
        <LegalText document={document} />
      </ScrollScreen>
    </>
  );
}
