import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListRow } from '@/components/list-row';
import { ModalSheet } from '@/components/sheet';
import { SheetBody } from '@/components/sheet-body';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { radius, spacing, TOUCH_TARGET } from '@/constants/theme';
import type { LabelSheet } from '@/domain/labels/label-sheet';
import { createThemedStyles } from '@/hooks/use-theme';

interface FirstLabelRowProps {
  sheet: LabelSheet;
  usedCount: number;
  onChange(usedCount: number): void;
}

/** Chooses the first free position, so that a partly used adhesive sheet can be printed on again. */
export function FirstLabelRow({ sheet, usedCount, onChange }: FirstLabelRowProps): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  function choosePosition(index: number): void {
    onChange(index);
    setIsOpen(false);
  }

  return (
    <>
      <ListRow
        title={t('labels.firstLabel.title')}
        subtitle={t('labels.firstLabel.hint')}
        detail={<Text variant="figureSmall">{usedCount + 1}</Text>}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ModalSheet
          title={t('labels.firstLabel.title')}
          subtitle={t('labels.firstLabel.choose')}
          onClose={() => setIsOpen(false)}
        >
          <SheetBody>
            <PositionGrid sheet={sheet} usedCount={usedCount} onChange={choosePosition} />
          </SheetBody>
        </ModalSheet>
      )}
    </>
  );
}

function PositionGrid({ sheet, usedCount, onChange }: FirstLabelRowProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View role="radiogroup" aria-label={t('labels.firstLabel.title')} style={styles.page}>
      {sheet.positions.map((_, index) => (
        <Touchable
          key={index}
          role="radio"
          aria-checked={index === usedCount}
          aria-label={t('labels.firstLabel.position', { number: index + 1 })}
          style={[styles.position, { width: `${Math.floor(100 / sheet.columnCount)}%` }]}
          onPress={() => onChange(index)}
        >
          <View
            style={[
              styles.label,
              index < usedCount && styles.used,
              index === usedCount && styles.first,
            ]}
          >
            <Text variant="figureSmall" color={index === usedCount ? 'onAccent' : 'textSecondary'}>
              {index + 1}
            </Text>
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  page: {
    width: '100%',
    maxWidth: 420,
    alignSelf: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    padding: spacing.sm,
    borderRadius: radius.card,
    backgroundColor: colors.surfaceInset,
  },
  position: { minHeight: TOUCH_TARGET + spacing.xs, padding: 3 },
  label: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: spacing.sm,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  used: {
    borderStyle: 'dashed',
    borderColor: colors.textSecondary,
    backgroundColor: colors.surfaceInset,
  },
  first: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
