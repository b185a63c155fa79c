import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { OptionList } from '@/components/option-list';
import { ScreenHeader } from '@/components/screen-header';
import { ModalSheet } from '@/components/sheet';
import { SheetBody } from '@/components/sheet-body';
import { Text } from '@/components/text';

import licenses from './licenses.json';

const OPTIONS = licenses.packages.map(({ name, license }) => ({
  value: name,
  label: name,
  caption: license,
}));

/** `npm run generate:licenses` writes its data. */
export function LicensesScreen(): ReactNode {
  const { t } = useTranslation();
  const [openName, setOpenName] = useState<string | null>(null);
  const openPackage = licenses.packages.find(({ name }) => name === openName);

  return (
    <>
      <ScreenHeader title={t('settings.licenses.title')} />
      <OptionList options={OPTIONS} onSelect={setOpenName} />
      {openPackage && (
        <ModalSheet
          title={openPackage.name}
          subtitle={openPackage.license}
          onClose={() => setOpenName(null)}
        >
          <SheetBody>
            <Text selectable>
              {licenses.texts[openPackage.textIndex] ||
                t('settings.licenses.noText', { license: openPackage.license })}
            </Text>
          </SheetBody>
        </ModalSheet>
      )}
    </>
  );
}
