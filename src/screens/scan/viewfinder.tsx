import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { IconButton } from '@/components/icon-button';
import { darkColors, radius, spacing } from '@/constants/theme';
import { useServices } from '@/hooks/use-services';
import type { ScannerViewProps } from '@/services/scanner';

const CORNER_MARKS =
  'M20 34v-8a6 6 0 0 1 6-6h8M66 20h8a6 6 0 0 1 6 6v8M80 66v8a6 6 0 0 1-6 6h-8M34 80h-8a6 6 0 0 1-6-6v-8';

interface ViewfinderProps extends Omit<ScannerViewProps, 'isTorchOn'> {
  /** False until the camera may be used. */
  isActive: boolean;
}

export function Viewfinder({ isActive, ...scannerProps }: ViewfinderProps): ReactNode {
  const { t } = useTranslation();
  const { View: ScannerView } = useServices().scanner;
  const [isTorchOn, setIsTorchOn] = useState(false);

  return (
    <View style={styles.frame}>
      {isActive && <ScannerView isTorchOn={isTorchOn} {...scannerProps} />}
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%" viewBox="0 0 100 100">
          <Path
            d={CORNER_MARKS}
            fill="none"
            stroke={darkColors.accent}
            strokeWidth={1.2}
            strokeLinecap="round"
          />
        </Svg>
      </View>
      <View style={styles.torch}>
        <IconButton
          icon="torch"
          variant={isTorchOn ? 'primary' : 'surface'}
          label={t(isTorchOn ? 'labels.scan.torchOff' : 'labels.scan.torchOn')}
          isDisabled={!isActive}
          onPress={() => setIsTorchOn(!isTorchOn)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: '100%',
    maxWidth: 420,
    aspectRatio: 1,
    alignSelf: 'center',
    overflow: 'hidden',
    borderRadius: radius.sheet,
    backgroundColor: darkColors.surfaceInset,
  },
  torch: { position: 'absolute', right: spacing.md, bottom: spacing.md },
});
