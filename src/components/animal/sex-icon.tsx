import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { ColorName } from '@/constants/theme';
import type { Row } from '@/database/record-types';
import { useColors } from '@/hooks/use-theme';

// SF Symbols has neither sign.
const SIGN_PATHS = {
  male: 'M10 8.5a5.5 5.5 0 1 0 0 11 5.5 5.5 0 0 0 0-11ZM14 10l6-6M14.5 4H20v5.5',
  female: 'M12 3a5.5 5.5 0 1 0 0 11 5.5 5.5 0 0 0 0-11ZM12 14v8M8.5 18.5h7',
};

interface SexIconProps {
  sex: Row<'animal'>['sex'];
  size?: number;
  color?: ColorName;
}

export function SexIcon({ sex, size = 16, color = 'textSecondary' }: SexIconProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  if (sex === 'unknown') return null;

  return (
    <View role="img" aria-label={t(`animals.sex.${sex}`)}>
      <Svg width={size} height={size} viewBox="0 0 24 24">
        <Path
          d={SIGN_PATHS[sex]}
          fill="none"
          stroke={colors[color]}
          strokeWidth={2}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
