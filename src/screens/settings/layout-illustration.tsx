import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Rect } from 'react-native-svg';

import { categoryColors, coverColors } from '@/constants/theme';
import type { LayoutChoice } from '@/domain/layout/home-layout';
import { useColors } from '@/hooks/use-theme';

const VIEW_BOX = { width: 150, height: 110 };

/** A small drawing of a layout. The text beside it carries the meaning. */
export function LayoutIllustration({ layout }: { layout: LayoutChoice }): ReactNode {
  return (
    <View aria-hidden style={{ width: '100%', aspectRatio: VIEW_BOX.width / VIEW_BOX.height }}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${VIEW_BOX.width} ${VIEW_BOX.height}`}>
        {layout === 'automatic' && (
          <>
            <SplitDrawing transform="translate(32 10) scale(0.82)" />
            <TabDrawing transform="translate(7 29) scale(0.74)" />
          </>
        )}
        {layout === 'tab' && <TabDrawing transform="translate(47 3)" />}
        {layout === 'split' && <SplitDrawing transform="translate(7 8)" />}
        {layout === 'bubble' && <BubbleDrawing transform="translate(47 3)" />}
      </Svg>
    </View>
  );
}

interface DrawingProps {
  transform: string;
}

function DeviceFrame({ width, height }: { width: number; height: number }): ReactNode {
  const { background, textSecondary } = useColors();
  return (
    <Rect
      width={width}
      height={height}
      rx={9}
      fill={background}
      stroke={textSecondary}
      strokeWidth={1.5}
    />
  );
}

/** A title over four animal cards, 44 wide. */
function GridDrawing({ transform }: DrawingProps): ReactNode {
  const { text } = useColors();
  return (
    <G transform={transform}>
      <Rect width={24} height={4} rx={2} fill={text} />
      {coverColors.slice(0, 4).map((color, index) => (
        <Rect
          key={color}
          x={(index % 2) * 23.5}
          y={10 + Math.floor(index / 2) * 31}
          width={20.5}
          height={28}
          rx={4}
          fill={color}
        />
      ))}
    </G>
  );
}

function TabDrawing({ transform }: DrawingProps): ReactNode {
  const { accent, accentSurface, textSecondary } = useColors();
  return (
    <G transform={transform}>
      <DeviceFrame width={56} height={104} />
      <GridDrawing transform="translate(6 11)" />
      <Rect x={4} y={86} width={48} height={14} rx={7} fill={accentSurface} />
      {[11.5, 22.5, 33.5].map((centerX) => (
        <Circle key={centerX} cx={centerX} cy={93} r={2.2} fill={textSecondary} />
      ))}
      <Circle cx={44.5} cy={93} r={3.8} fill={accent} />
    </G>
  );
}

function SplitDrawing({ transform }: DrawingProps): ReactNode {
  const { accent, accentSurface, border, textSecondary } = useColors();
  const { feeding, weight, shed, health } = categoryColors;
  return (
    <G transform={transform}>
      <DeviceFrame width={136} height={94} />
      <Rect x={4} y={4} width={29} height={86} rx={6} fill={accentSurface} />
      {[14, 24, 34].map((y) => (
        <Rect key={y} x={9} y={y} width={16} height={3} rx={1.5} fill={textSecondary} />
      ))}
      <Rect x={7} y={42} width={23} height={8} rx={3} fill={accent} />
      <GridDrawing transform="translate(38 12)" />
      <Rect x={87} y={4} width={45} height={36} rx={6} fill={coverColors[0]} />
      {[feeding, weight, shed, health].map((color, index) => (
        <Circle key={color} cx={92 + index * 11.6} cy={49} r={4.2} fill={color} />
      ))}
      {[58, 68, 78].map((y) => (
        <Rect key={y} x={87} y={y} width={45} height={7} rx={3} fill={border} />
      ))}
    </G>
  );
}

function BubbleDrawing({ transform }: DrawingProps): ReactNode {
  const { accent, text } = useColors();
  return (
    <G transform={transform}>
      <DeviceFrame width={56} height={104} />
      <Rect x={6} y={11} width={24} height={4} rx={2} fill={text} />
      <Circle cx={19} cy={34} r={14} fill={accent} />
      <Circle cx={43} cy={29} r={8.5} fill={categoryColors.breeding} />
      <Circle cx={39} cy={54} r={12.5} fill={categoryColors.environment} />
      <Circle cx={14.5} cy={60} r={9.8} fill={categoryColors.sales} />
      <Circle cx={25} cy={79} r={10} fill={categoryColors.feeding} />
      <Circle cx={44} cy={76} r={7.3} fill={categoryColors.weight} />
      <Circle cx={11} cy={92} r={6.5} fill={categoryColors.note} />
      <Circle cx={39} cy={92} r={7} fill={categoryColors.shed} />
    </G>
  );
}
