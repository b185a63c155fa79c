import type { NativeStackHeaderProps } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DrawnHeader } from '@/components/drawn-header';
import { IconButton } from '@/components/icon-button';

export function PreviewHeader({ options, back, navigation }: NativeStackHeaderProps): ReactNode {
  const { t } = useTranslation();
  const isLarge = options.headerLargeTitleEnabled;
  const smallVariant = options.headerTransparent ? 'overlay' : 'inline';
  const hasBackButton = back && !isLarge && options.headerBackVisible !== false;
  const backButton = hasBackButton && (
    <IconButton icon="back" label={t('common.actions.back')} onPress={navigation.goBack} />
  );

  return (
    <DrawnHeader
      title={options.title ?? ''}
      variant={isLarge ? 'large' : smallVariant}
      leading={options.headerLeft?.({}) ?? backButton}
      actions={options.headerRight?.({})}
    />
  );
}
