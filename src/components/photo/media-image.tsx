import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useMediaUri } from '@/hooks/use-media-uri';
import { createThemedStyles } from '@/hooks/use-theme';

import { Icon } from '../icon';

interface MediaImageProps {
  assetId: string | null;
  style?: StyleProp<ViewStyle>;
}

/** A cropped image from the media library, or a placeholder until sync has brought its file. */
export function MediaImage({ assetId, style }: MediaImageProps): ReactNode {
  const styles = useStyles();
  const uri = useMediaUri(assetId);

  return (
    <View aria-hidden style={[styles.frame, style]}>
      {uri ? (
        <Image source={uri} recyclingKey={assetId} alt="" style={StyleSheet.absoluteFill} />
      ) : (
        <Icon name="sync" color="textSecondary" />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surfaceInset,
  },
}));
