import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import { spacing } from '@/constants/theme';
import type { Row } from '@/database/record-types';
import { useMediaUri } from '@/hooks/use-media-uri';

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;

interface ZoomablePhotoProps {
  photo: Row<'photo'>;
  label: string;
  width: number;
  height: number;
  /** While the photo is zoomed a drag moves it, so the pager must not scroll. */
  onZoomChange(isZoomed: boolean): void;
}

/** Limits `offset` so that the scaled photo's edge stays at or beyond the frame's edge. */
function clampOffset(offset: number, scaledLength: number, frameLength: number): number {
  'worklet';
  const limit = Math.max(0, (scaledLength - frameLength) / 2);
  return Math.min(Math.max(offset, -limit), limit);
}

export function ZoomablePhoto(props: ZoomablePhotoProps): ReactNode {
  const { photo, label, width, height, onZoomChange } = props;
  const { t } = useTranslation();
  const thumbnailUri = useMediaUri(photo.thumbnailAssetId);
  const uri = useMediaUri(photo.remoteAssetId) ?? thumbnailUri;
  const [isZoomed, setIsZoomed] = useState(false);
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);
  const fitScale = Math.min(width / photo.width, height / photo.height);
  const fittedWidth = photo.width * fitScale;
  const fittedHeight = photo.height * fitScale;

  function changeZoom(isNowZoomed: boolean): void {
    setIsZoomed(isNowZoomed);
    onZoomChange(isNowZoomed);
  }

  const pinch = usePinchGesture({
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      const nextScale = Math.min(Math.max(scale.get() * scaleChange, 1), MAX_SCALE);
      // Keeps the point between the fingers in place.
      const growth = nextScale / scale.get() - 1;
      const x = offsetX.get() + (offsetX.get() - focalX + width / 2) * growth;
      const y = offsetY.get() + (offsetY.get() - focalY + height / 2) * growth;
      offsetX.set(clampOffset(x, fittedWidth * nextScale, width));
      offsetY.set(clampOffset(y, fittedHeight * nextScale, height));
      scale.set(nextScale);
    },
    onDeactivate: () => scheduleOnRN(changeZoom, scale.get() > 1),
  });
  const pan = usePanGesture({
    enabled: isZoomed,
    onUpdate: ({ changeX, changeY }) => {
      offsetX.set(clampOffset(offsetX.get() + changeX, fittedWidth * scale.get(), width));
      offsetY.set(clampOffset(offsetY.get() + changeY, fittedHeight * scale.get(), height));
    },
  });
  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    maxDistance: spacing.xl,
    onActivate: ({ x, y }) => {
      const nextScale = scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE;
      const nextX = clampOffset((width / 2 - x) * (nextScale - 1), fittedWidth * nextScale, width);
      const nextY = clampOffset(
        (height / 2 - y) * (nextScale - 1),
        fittedHeight * nextScale,
        height,
      );
      offsetX.set(withTiming(nextX));
      offsetY.set(withTiming(nextY));
      scale.set(withTiming(nextScale));
      scheduleOnRN(changeZoom, nextScale > 1);
    },
  });
  const gesture = useSimultaneousGestures(pinch, pan, doubleTap);
  const transformStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: offsetX.get() },
      { translateY: offsetY.get() },
      { scale: scale.get() },
    ],
  }));

  if (!uri) {
    return (
      <View style={[styles.placeholder, { width, height }]}>
        <Icon name="sync" size={32} color="onPhoto" />
        <Text color="onPhoto" align="center">
          {t('detail.photos.waiting')}
        </Text>
      </View>
    );
  }
  return (
    <GestureDetector gesture={gesture}>
      <View style={[styles.frame, { width, height }]}>
        <Animated.View style={[StyleSheet.absoluteFill, transformStyle]}>
          <Image
            source={uri}
            accessible
            accessibilityLabel={label}
            contentFit="contain"
            allowDownscaling={false}
            style={StyleSheet.absoluteFill}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  placeholder: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.xxl,
  },
});
