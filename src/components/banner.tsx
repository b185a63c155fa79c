import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/constants/icons';
import { radius, spacing, toneColors, type Tone } from '@/constants/theme';
import { useColors } from '@/hooks/use-theme';

import { Button, type ButtonProps } from './button';
import { Icon } from './icon';
import { Text } from './text';

const TONE_ICONS: Record<Tone, IconName> = {
  neutral: 'info',
  accent: 'checkCircle',
  warning: 'warning',
  danger: 'error',
};

interface BannerProps {
  message: string;
  tone?: Tone;
  icon?: IconName;
  action?: Pick<ButtonProps, 'label' | 'onPress'>;
}

export function Banner({ message, tone = 'neutral', icon, action }: BannerProps): ReactNode {
  const { foreground, background } = toneColors[tone];
  return (
    <View style={[styles.banner, { backgroundColor: useColors()[background] }]}>
      <View style={styles.content}>
        <Icon name={icon ?? TONE_ICONS[tone]} size={18} color={foreground} isInline />
        <Text
          role={tone === 'danger' ? 'alert' : undefined}
          aria-live="polite"
          variant="caption"
          color={foreground}
          style={styles.message}
        >
          {message}
        </Text>
      </View>
      {action && <Button {...action} variant="plain" isCompact style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { borderRadius: radius.control },
  content: { flexDirection: 'row', alignItems: 'center', gap: 10, padding: spacing.md },
  message: { flex: 1 },
  action: { alignSelf: 'flex-end', marginTop: -spacing.md },
});
