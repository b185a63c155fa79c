import type { ReactNode } from 'react';
import { View } from 'react-native';

import { radius, spacing } from '@/constants/theme';
import type { EnclosureOverview } from '@/domain/enclosures/enclosure-overview';
import { createThemedStyles } from '@/hooks/use-theme';
import { joinCaption } from '@/utils/text';

import { AnimalPhoto } from '../animal/animal-photo';
import { Icon } from '../icon';
import type { ListControls } from '../list-detail';
import { Text } from '../text';
import { Touchable } from '../touchable';
import { listDeviations } from './climate-text';
import { describeOccupants } from './enclosure-row';

interface SlotRowProps extends ListControls {
  slots: EnclosureOverview[];
  columnCount: number;
  isLast: boolean;
}

/** One level of a rack's grid. It continues the panel that the rack's heading row begins. */
export function SlotRow({ slots, columnCount, isLast, ...controls }: SlotRowProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.row, isLast && styles.lastRow]}>
      {slots.map((slot, columnIndex) => (
        // Keyed by column, so that a recycled row reuses its views.
        <View key={columnIndex} style={[styles.cell, { width: `${100 / columnCount}%` }]}>
          <SlotTile slot={slot} {...controls} />
        </View>
      ))}
    </View>
  );
}

function SlotTile({ slot, openId, onOpen }: { slot: EnclosureOverview } & ListControls): ReactNode {
  const styles = useStyles();
  const [animal] = slot.animals;
  const occupants = describeOccupants(slot);
  const { isOutOfRange } = slot;

  return (
    <Touchable
      aria-label={joinCaption(slot.name, occupants, ...listDeviations(slot.measurements))}
      style={[
        styles.tile,
        !animal && styles.vacantTile,
        isOutOfRange && styles.alertTile,
        slot.id === openId && styles.openTile,
      ]}
      onPress={() => onOpen(slot.id)}
    >
      {animal ? (
        <AnimalPhoto animal={animal} size="small" style={styles.photo} />
      ) : (
        <View style={[styles.photo, styles.vacantPhoto]}>
          <Icon name="enclosure" color="textSecondary" />
        </View>
      )}
      <View style={styles.texts}>
        <Text variant="captionStrong" color={isOutOfRange ? 'danger' : 'text'} numberOfLines={1}>
          {slot.name}
        </Text>
        <Text variant="caption" color={isOutOfRange ? 'danger' : 'textSecondary'} numberOfLines={1}>
          {occupants}
        </Text>
      </View>
      {isOutOfRange && (
        <View style={styles.alertMark}>
          <Icon name="warning" size={14} color="onAccent" />
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    paddingHorizontal: 10,
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderLeftWidth: 1,
    borderRightWidth: 1,
  },
  lastRow: {
    paddingBottom: 6,
    marginBottom: spacing.md,
    borderBottomWidth: 1,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
  cell: { paddingHorizontal: spacing.xs, paddingBottom: spacing.sm },
  tile: {
    flexGrow: 1,
    overflow: 'hidden',
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  vacantTile: { borderStyle: 'dashed', borderColor: colors.textSecondary },
  alertTile: { borderColor: colors.danger, backgroundColor: colors.dangerSurface },
  openTile: { borderColor: colors.accent, boxShadow: `0 0 0 2px ${colors.accent}` },
  photo: { width: '100%', aspectRatio: 1.35 },
  vacantPhoto: { alignItems: 'center', justifyContent: 'center' },
  texts: { paddingHorizontal: 7, paddingVertical: spacing.xs },
  alertMark: {
    position: 'absolute',
    top: spacing.xs,
    right: spacing.xs,
    padding: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.danger,
  },
}));
