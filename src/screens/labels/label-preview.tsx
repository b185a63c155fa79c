import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Path, Text as SvgText } from 'react-native-svg';

import { IconButton } from '@/components/icon-button';
import { Text } from '@/components/text';
import { fonts, labelColors, radius, spacing } from '@/constants/theme';
import type { LabelAnimal } from '@/domain/labels/label-animals';
import { createLabelCode } from '@/domain/labels/label-code';
import { layOutLabel } from '@/domain/labels/label-layout';
import type { LabelSheet } from '@/domain/labels/label-sheet';
import { useFormatters } from '@/hooks/use-formatters';
import { createThemedStyles } from '@/hooks/use-theme';

import { describeLabel } from './label-document';

/** Android spaces the letters of very small SVG text badly, so the drawing is in tenths of a mm. */
const UNITS_PER_MM = 10;
/** The width that fills the preview. Narrower labels are shown in proportion. */
const FULL_WIDTH_MM = 102;
const MAX_HEIGHT_MM = 68;

interface LabelPreviewProps {
  animals: LabelAnimal[];
  sheet: LabelSheet;
}

/** One label at a time, as it will print. */
export function LabelPreview({ animals, sheet }: LabelPreviewProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const [chosenIndex, setChosenIndex] = useState(0);
  const index = Math.min(chosenIndex, animals.length - 1);
  const animal = animals[index];

  return (
    <View style={styles.panel}>
      <View style={styles.stage}>{animal && <LabelFace animal={animal} sheet={sheet} />}</View>
      {animals.length > 1 && (
        <View style={styles.pager}>
          <IconButton
            icon="previous"
            label={t('labels.previous')}
            isDisabled={index === 0}
            onPress={() => setChosenIndex(index - 1)}
          />
          <Text variant="control" color="textSecondary" aria-live="polite">
            {t('labels.position', { number: index + 1, total: animals.length })}
          </Text>
          <IconButton
            icon="next"
            label={t('labels.next')}
            isDisabled={index === animals.length - 1}
            onPress={() => setChosenIndex(index + 1)}
          />
        </View>
      )}
    </View>
  );
}

function LabelFace({ animal, sheet }: { animal: LabelAnimal; sheet: LabelSheet }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { width, height } = sheet;
  const { moduleCount, path } = createLabelCode(animal.id);
  const text = describeLabel(animal, useFormatters());
  const { codeTop, codeSide, textLeft, lines } = layOutLabel(text, sheet);

  return (
    <View
      accessible
      role="img"
      aria-label={t('labels.preview', { text: lines.map((line) => line.text).join(', ') })}
      style={[
        styles.label,
        { width: `${(width / FULL_WIDTH_MM) * 100}%`, aspectRatio: width / height },
      ]}
    >
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${width * UNITS_PER_MM} ${height * UNITS_PER_MM}`}
      >
        <Path
          d={path}
          fill={labelColors.ink}
          transform={`scale(${UNITS_PER_MM}) translate(0 ${codeTop}) scale(${codeSide / moduleCount})`}
        />
        {lines.map((line) => (
          <SvgText
            key={line.baseline}
            x={textLeft * UNITS_PER_MM}
            y={line.baseline * UNITS_PER_MM}
            fill={labelColors.ink}
            fontSize={line.fontSize * UNITS_PER_MM}
            fontFamily={line.isName ? fonts.heading : 'sans-serif'}
          >
            {line.text}
          </SvgText>
        ))}
      </Svg>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: {
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
    borderRadius: radius.card,
    backgroundColor: colors.surfaceInset,
  },
  // As high as the largest label, so that the controls below do not move.
  stage: {
    width: '100%',
    maxWidth: 420,
    aspectRatio: FULL_WIDTH_MM / MAX_HEIGHT_MM,
    alignItems: 'center',
    justifyContent: 'center',
  },
  label: {
    borderRadius: spacing.sm,
    backgroundColor: labelColors.paper,
    boxShadow: '0 2px 8px rgba(38, 41, 31, 0.18)',
  },
  pager: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
}));
