import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/badge';
import { Card } from '@/components/card';
import { CheckMark } from '@/components/check-mark';
import { usePaneWidth } from '@/components/pane-context';
import { Touchable } from '@/components/touchable';
import { CONTENT_MAX_WIDTH, spacing, type Tone } from '@/constants/theme';
import type { Egg } from '@/domain/breeding/egg-queries';
import type { EggState } from '@/domain/breeding/egg-states';
import { useFontScale } from '@/hooks/use-font-scale';
import { useColors } from '@/hooks/use-theme';
import type { ClutchWording } from '@/i18n/describe-clutch';
import { joinCaption } from '@/utils/text';

import { EggFigure } from './egg-figure';
import type { EggSelection } from './use-egg-selection';

/** At the default text size. It fits the longest state's badge. */
const MIN_TILE_WIDTH = 108;

const STATE_TONES: Record<EggState, Tone> = {
  incubating: 'warning',
  fertile: 'accent',
  infertile: 'neutral',
  slug: 'neutral',
  hatched: 'accent',
  died: 'danger',
};

interface EggGridProps {
  eggs: Egg[];
  wording: ClutchWording;
  selection: EggSelection;
}

export function EggGrid({ eggs, wording, selection }: EggGridProps): ReactNode {
  const gridWidth = Math.min(usePaneWidth(), CONTENT_MAX_WIDTH) - 2 * spacing.lg;
  const columnCount = Math.max(Math.floor(gridWidth / (MIN_TILE_WIDTH * useFontScale())), 1);

  return (
    <View style={styles.grid}>
      {eggs.map((egg) => (
        <View key={egg.id} style={[styles.cell, { width: `${99.99 / columnCount}%` }]}>
          <EggTile
            egg={egg}
            wording={wording}
            isRow={columnCount === 1}
            isSelected={selection.eggs.includes(egg)}
            onToggle={() => selection.toggle(egg.id)}
          />
        </View>
      ))}
    </View>
  );
}

interface EggTileProps {
  egg: Egg;
  wording: ClutchWording;
  /** A tile that fills the width has its badge beside the egg. */
  isRow: boolean;
  isSelected: boolean;
  onToggle(): void;
}

/** A hatched egg opens its animal. Any other egg toggles its selection. */
function EggTile({ egg, wording, isRow, isSelected, onToggle }: EggTileProps): ReactNode {
  const { label, state, hatchling } = egg;
  const { t } = useTranslation();
  const { accent } = useColors();
  const stateLabel = t(`breeding.${wording}.states.${state}`);

  return (
    <Touchable
      role={hatchling ? 'button' : 'checkbox'}
      aria-checked={hatchling ? undefined : isSelected}
      aria-label={joinCaption(t(`breeding.${wording}.egg`, { label }), stateLabel, hatchling?.name)}
      onPress={() => (hatchling ? router.push(`/animals/${hatchling.id}`) : onToggle())}
    >
      <Card style={[styles.tile, isRow && styles.row, isSelected && { borderColor: accent }]}>
        <EggFigure label={label} state={state} hasShell={wording === 'clutch'} />
        <Badge label={stateLabel} tone={STATE_TONES[state]} />
        {isSelected && (
          <View style={styles.check}>
            <CheckMark isChecked />
          </View>
        )}
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { padding: spacing.xs },
  tile: {
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 2,
    paddingVertical: spacing.md,
  },
  row: { flexDirection: 'row', gap: spacing.lg, paddingHorizontal: spacing.lg },
  check: { position: 'absolute', top: 6, right: 6 },
});
