import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ModalSheet } from '@/components/sheet';
import { SheetBody } from '@/components/sheet-body';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { spacing, TOUCH_TARGET } from '@/constants/theme';

import { LegalText, type LegalDocument } from './legal-text';

const DOCUMENTS: LegalDocument[] = ['terms', 'privacyPolicy'];

/** Opens both documents in a sheet, so that they can be read before an account exists. */
export function LegalLinks(): ReactNode {
  const { t } = useTranslation();
  const [openDocument, setOpenDocument] = useState<LegalDocument | null>(null);

  return (
    <View style={styles.links}>
      {DOCUMENTS.map((document) => (
        <Touchable key={document} style={styles.link} onPress={() => setOpenDocument(document)}>
          <Text variant="captionStrong" color="accent">
            {t(`legal.${document}.title`)}
          </Text>
        </Touchable>
      ))}
      {openDocument && (
        <ModalSheet title={t(`legal.${openDocument}.title`)} onClose={() => setOpenDocument(null)}>
          <SheetBody>
            <LegalText document={openDocument} />
          </SheetBody>
        </ModalSheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
  link: { minHeight: TOUCH_TARGET, justifyContent: 'center', paddingHorizontal: spacing.md },
});
