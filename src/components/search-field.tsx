import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { radius, spacing } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/use-theme';

import { Icon } from './icon';
import { IconButton } from './icon-button';
import { TextInput } from './text-input';

interface SearchFieldProps {
  value: string;
  placeholder?: string;
  autoFocus?: boolean;
  onChange(value: string): void;
}

export function SearchField({
  value,
  placeholder,
  autoFocus,
  onChange,
}: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const label = t('common.search.label');

  return (
    <View style={styles.field}>
      <Icon name="search" size={20} color="textSecondary" />
      <TextInput
        role="searchbox"
        aria-label={label}
        value={value}
        placeholder={placeholder ?? label}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        style={styles.input}
        onChangeText={onChange}
      />
      {value !== '' && (
        <IconButton
          icon="close"
          variant="plain"
          label={t('common.actions.clear', { label })}
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
    borderRadius: radius.control,
    backgroundColor: colors.surfaceInset,
  },
  input: { flex: 1, paddingRight: spacing.sm, paddingVertical: spacing.sm },
}));
