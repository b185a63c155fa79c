import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AddEnclosureMenu, EnclosureList } from '@/components/enclosure/enclosure-list';
import { openEnclosure } from '@/components/enclosure/enclosure-row';
import { ScreenHeader } from '@/components/screen-header';

export function EnclosuresScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <ScreenHeader title={t('enclosures.title')} actions={<AddEnclosureMenu />} />
      <EnclosureList openId={null} onOpen={openEnclosure} />
    </>
  );
}
