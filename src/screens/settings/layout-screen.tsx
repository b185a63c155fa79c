import { useValue } from '@legendapp/state/react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CheckMark } from '@/components/check-mark';
import { ScreenHeader } from '@/components/screen-header';
import { ScrollScreen } from '@/components/scroll-screen';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { radius, spacing } from '@/constants/theme';
import { LAYOUT_CHOICES, SPLIT_MIN_WIDTH, type LayoutChoice } from '@/domain/layout/home-layout';
import { useIsLargeText } from '@/hooks/use-font-scale';
import { useHomeLayout } from '@/hooks/use-home-layout';
import { createThemedStyles } from '@/hooks/use-theme';
import { preferences$ } from '@/state/preferences';

import { LayoutIllustration } from './layout-illustration';

export function LayoutScreen(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const choice = useValue(preferences$.layout);

  return (
    <>
      <ScreenHeader title={t('settings.layout.title')} />
      <ScrollScreen>
        <View role="radiogroup" aria-label={t('settings.layout.title')} style={styles.options}>
          {LAYOUT_CHOICES.map((option) => (
            <LayoutOption key={option} layout={option} isSelected={option === choice} />
          ))}
        </View>
        <Text variant="caption" color="textSecondary" align="center">
          {t('settings.layout.footer')}
        </Text>
      </ScrollScreen>
    </>
  );
}

function LayoutOption(props: { layout: LayoutChoice; isSelected: boolean }): ReactNode {
  const { layout, isSelected } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const name = t(`settings.layout.names.${layout}`);
  const isTooNarrow = useHomeLayout() !== 'split' && layout === 'split' && isSelected;
  const summary = isTooNarrow
    ? t('settings.layout.tooNarrow', { width: SPLIT_MIN_WIDTH })
    : t(`settings.layout.summaries.${layout}`);

  return (
    <Touchable
      role="radio"
      aria-label={name}
      aria-checked={isSelected}
      accessibilityHint={summary}
      style={[styles.option, isLargeText && styles.fullWidth, isSelected && styles.selected]}
      onPress={() => preferences$.layout.set(layout)}
    >
      <View style={styles.illustration}>
        <LayoutIllustration layout={layout} />
      </View>
      <View style={styles.titleRow}>
        <Text variant="heading" numberOfLines={1} adjustsFontSizeToFit style={styles.name}>
          {name}
        </Text>
        <CheckMark isChecked={isSelected} />
      </View>
      <Text
        aria-live="polite"
        variant={isTooNarrow ? 'captionStrong' : 'caption'}
        color={isTooNarrow ? 'warning' : 'textSecondary'}
      >
        {summary}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  option: {
    flexGrow: 1,
    flexBasis: '40%',
    minWidth: 156,
    gap: spacing.xs,
    padding: spacing.md,
    borderWidth: 2,
    borderColor: colors.border,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
  fullWidth: { flexBasis: '100%' },
  selected: { borderColor: colors.accent },
  illustration: { width: '100%', maxWidth: 220, alignSelf: 'center', marginBottom: spacing.sm },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  name: { flex: 1 },
}));
