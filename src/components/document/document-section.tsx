import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';
import { loadDocuments, type DocumentOwner } from '@/domain/documents/documents';
import { useRecordQuery } from '@/hooks/use-record-query';
import { useColors } from '@/hooks/use-theme';

import { Banner } from '../banner';
import { MenuChip } from '../chip';
import { PhotoPickerNotice } from '../photo/photo-picker-notice';
import { RowGroup } from '../row-group';
import { Section } from '../section';
import { Text } from '../text';
import { DocumentRow } from './document-row';
import { useDocumentImport } from './use-document-import';

/** The documents of a sale or an animal, and the ways to add one. */
export function DocumentSection({ owner }: { owner: DocumentOwner }): ReactNode {
  const { t } = useTranslation();
  const { accent } = useColors();
  const { data: documents } = useRecordQuery(loadDocuments, owner);
  const { photoPicker, isBusy, errorMessages, chooseFiles } = useDocumentImport(owner);
  if (!documents) return null;

  return (
    <Section title={t('documents.title')}>
      {documents.length > 0 ? (
        <RowGroup>
          {documents.map((document) => (
            <DocumentRow key={document.id} document={document} />
          ))}
        </RowGroup>
      ) : (
        <Text variant="caption" color="textSecondary" style={styles.hint}>
          {t('saleId' in owner ? 'documents.saleHint' : 'documents.animalHint')}
        </Text>
      )}
      <PhotoPickerNotice picker={photoPicker} />
      {errorMessages.length > 0 && <Banner tone="danger" message={errorMessages.join('\n')} />}
      <View style={styles.actions}>
        <MenuChip
          label={t('documents.add')}
          items={[
            { label: t('documents.fromFiles'), icon: 'document', onPress: chooseFiles },
            {
              label: t('documents.fromLibrary'),
              icon: 'photos',
              onPress: photoPicker.choosePhotos,
            },
            { label: t('documents.fromCamera'), icon: 'camera', onPress: photoPicker.takePhoto },
          ]}
        />
        {isBusy && <ActivityIndicator aria-label={t('documents.adding')} color={accent} />}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  hint: { paddingHorizontal: spacing.xs },
  actions: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
