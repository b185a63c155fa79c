import { router, useSegments } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Badge } from '@/components/badge';
import { Icon } from '@/components/icon';
import { SyncIndicator } from '@/components/sync/sync-indicator';
import { Text } from '@/components/text';
import { Touchable, type TouchableProps } from '@/components/touchable';
import { AREAS, type Area } from '@/constants/areas';
import type { IconName } from '@/constants/icons';
import { radius, spacing } from '@/constants/theme';
import { useIsLargeText } from '@/hooks/use-font-scale';
import { useFormatters } from '@/hooks/use-formatters';
import { createThemedStyles } from '@/hooks/use-theme';

import type { SectionName } from './use-current-section';

export function useSidebarWidth(): number {
  const { left } = useSafeAreaInsets();
  return left + (useIsLargeText() ? 300 : 220);
}

function openArea({ href }: Area): void {
  if (router.canDismiss()) router.dismissAll();
  router.navigate(href);
}

interface SidebarProps {
  currentSection: SectionName | null;
  dueCount?: number;
}

export function Sidebar({ currentSection, dueCount = 0 }: SidebarProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const width = useSidebarWidth();
  const segments: readonly string[] = useSegments();
  // On Android a sheet fills only the pane. It is modal, so the sidebar must not lead past it.
  const isBehindSheet = segments.includes('(sheets)');
  const padding = {
    paddingTop: insets.top + spacing.xl,
    paddingBottom: insets.bottom + spacing.md,
    paddingLeft: insets.left + spacing.md,
  };

  return (
    <View role="navigation" aria-label={t('home.sidebar')} style={[styles.sidebar, { width }]}>
      <ScrollView
        aria-hidden={isBehindSheet}
        style={isBehindSheet && styles.disabled}
        contentContainerStyle={[styles.content, padding]}
      >
        <Text variant="title" numberOfLines={1} style={styles.brand}>
          {t('common.appName')}
        </Text>
        <View role="tablist" style={styles.areas}>
          {AREAS.map((area) => (
            <SidebarItem
              key={area.name}
              role="tab"
              icon={area.name}
              label={t(`common.areas.${area.name}`)}
              isSelected={currentSection === area.name}
              onPress={() => openArea(area)}
              dueCount={area.name === 'today' ? dueCount : 0}
            />
          ))}
        </View>
        <View style={styles.sync}>
          <SyncIndicator />
        </View>
        <SidebarItem
          role="button"
          icon="settings"
          label={t('settings.title')}
          isSelected={currentSection === 'settings'}
          onPress={() =>
            currentSection === 'settings' ? router.dismissTo('/settings') : router.push('/settings')
          }
        />
      </ScrollView>
    </View>
  );
}

interface SidebarItemProps extends Pick<TouchableProps, 'role' | 'onPress'> {
  icon: IconName;
  label: string;
  isSelected: boolean;
  dueCount?: number;
}

function SidebarItem(props: SidebarItemProps): ReactNode {
  const { role, icon, label, isSelected, dueCount = 0, onPress } = props;
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const styles = useStyles();
  const color = isSelected ? 'accent' : 'text';

  return (
    <Touchable
      role={role}
      aria-label={dueCount > 0 ? `${label}, ${t('home.dueCount', { count: dueCount })}` : label}
      aria-selected={isSelected}
      style={[styles.item, isSelected && styles.selectedItem]}
      onPress={onPress}
    >
      <Icon name={icon} color={color} />
      <Text variant="rowTitle" color={color} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
      {dueCount > 0 && <Badge tone="accent" label={formatNumber(dueCount)} />}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  sidebar: { borderRightWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
  disabled: { opacity: 0.45, pointerEvents: 'none' },
  content: { flexGrow: 1, paddingRight: spacing.md },
  brand: { paddingHorizontal: spacing.md, paddingBottom: spacing.lg },
  areas: { flexGrow: 1, gap: spacing.xs },
  sync: { paddingHorizontal: spacing.sm },
  item: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
  },
  selectedItem: { backgroundColor: colors.accentSurface },
  label: { flex: 1 },
}));
