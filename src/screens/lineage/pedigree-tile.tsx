import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AnimalAvatar } from '@/components/animal/animal-photo';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { radius, spacing, TOUCH_TARGET } from '@/constants/theme';
import type { AnimalSummary } from '@/domain/animals/animal-queries';
import { createThemedStyles } from '@/hooks/use-theme';
import { joinCaption } from '@/utils/text';

interface PedigreeTileProps {
  /** `null` for an unknown parent. */
  animal: AnimalSummary | null;
  parentRole: 'sire' | 'dam';
  childName: string;
  /** For a third of a phone's width. */
  isCompact: boolean;
}

export function PedigreeTile(props: PedigreeTileProps): ReactNode {
  const { animal, parentRole, childName, isCompact } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const name = animal?.name ?? t('lineage.unknown');
  const spokenLabel = joinCaption(
    t(`lineage.parentOf.${parentRole}`, { name: childName }),
    name,
    animal?.morph,
  );
  const roleLabel = (
    <Text variant="label" color="textSecondary">
      {t(`lineage.${parentRole}`)}
    </Text>
  );

  if (!animal) {
    return (
      <View accessible aria-label={spokenLabel} style={[styles.tile, styles.unknown]}>
        {roleLabel}
        <Text variant="caption" color="textSecondary">
          {name}
        </Text>
      </View>
    );
  }

  const morphLabel = animal.morph ? (
    <Text variant="caption" color="textSecondary" numberOfLines={2}>
      {animal.morph}
    </Text>
  ) : null;

  return (
    <Touchable
      aria-label={spokenLabel}
      style={[styles.tile, styles.known]}
      onPress={() => router.push({ pathname: '/animals/[id]', params: { id: animal.id } })}
    >
      {isCompact ? (
        <>
          <View style={styles.compactHeader}>
            <AnimalAvatar animal={animal} size={28} />
            {roleLabel}
          </View>
          <Text variant="captionStrong" numberOfLines={2}>
            {name}
          </Text>
          {morphLabel}
        </>
      ) : (
        <View style={styles.row}>
          <AnimalAvatar animal={animal} size={36} />
          <View style={styles.texts}>
            {roleLabel}
            <Text variant="rowTitle" numberOfLines={2}>
              {name}
            </Text>
            {morphLabel}
          </View>
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    minHeight: TOUCH_TARGET,
    padding: spacing.sm,
    borderWidth: 1,
    borderRadius: radius.control,
  },
  known: { gap: 2, borderColor: colors.border, backgroundColor: colors.surface },
  unknown: { borderStyle: 'dashed', borderColor: colors.border },
  compactHeader: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  texts: { flex: 1 },
}));
