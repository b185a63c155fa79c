import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { EggMark } from '@/components/egg-mark';
import { IconButton } from '@/components/icon-button';
import { PhotoPickerNotice } from '@/components/photo/photo-picker-notice';
import { usePhotoPicker } from '@/components/photo/use-photo-picker';
import { radius, spacing } from '@/constants/theme';
import { loadAnimalSummary } from '@/domain/animals/animal-queries';
import { useIsLargeText } from '@/hooks/use-font-scale';
import { useMediaUri } from '@/hooks/use-media-uri';
import { useRecordQuery } from '@/hooks/use-record-query';
import { createThemedStyles, useColors } from '@/hooks/use-theme';

import type { AnimalFormModel } from './use-animal-form';

interface PhotoFieldProps extends Pick<AnimalFormModel, 'control'> {
  /** The animal whose cover shows until a new photo is picked. */
  animalId: string | null;
}

export function PhotoField({ control, animalId }: PhotoFieldProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const isLargeText = useIsLargeText();
  const {
    field: { value: photo, onChange },
  } = useController({ control, name: 'photo' });
  const picker = usePhotoPicker({ selectionLimit: 1, onPick: ([picked]) => onChange(picked) });
  const { data: animal } = useRecordQuery(loadAnimalSummary, animalId);
  const coverUri = useMediaUri(animal?.coverAssetId ?? null);
  const uri = photo?.thumbnailUri ?? coverUri;
  const buttonProps = {
    variant: 'secondary',
    isCompact: true,
    isDisabled: picker.isBusy,
    style: styles.button,
  } as const;

  return (
    <>
      <Card style={[styles.card, !isLargeText && styles.row]}>
        <View style={styles.preview}>
          {!uri && !picker.isBusy && <EggMark width={56} />}
          {uri && (
            <Image
              source={uri}
              accessibilityLabel={t('detail.photos.cover')}
              style={StyleSheet.absoluteFill}
            />
          )}
          {picker.isBusy && (
            <ActivityIndicator aria-label={t('common.loading')} color={colors.accent} />
          )}
          {photo && (
            <View style={styles.remove}>
              <IconButton
                icon="close"
                label={t('detail.photos.remove')}
                onPress={() => onChange(null)}
              />
            </View>
          )}
        </View>
        <View style={[styles.buttons, !isLargeText && styles.fill]}>
          <Button
            {...buttonProps}
            icon="camera"
            label={t('detail.photos.take')}
            onPress={picker.takePhoto}
          />
          <Button
            {...buttonProps}
            icon="photos"
            label={t('detail.photos.choose')}
            onPress={picker.choosePhotos}
          />
        </View>
      </Card>
      <PhotoPickerNotice picker={picker} />
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { padding: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center' },
  preview: {
    width: 104,
    height: 104,
    alignSelf: 'center',
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    backgroundColor: colors.surfaceInset,
  },
  remove: { position: 'absolute', top: 2, right: 2 },
  button: { paddingHorizontal: spacing.sm },
  buttons: { gap: spacing.sm },
  fill: { flex: 1 },
}));
