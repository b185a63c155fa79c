import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Svg, { Rect } from 'react-native-svg';

import { ListRow } from '@/components/list-row';
import { labelColors, lightColors } from '@/constants/theme';
import { paginateLabels, type LabelSheet } from '@/domain/labels/label-sheet';
import { useFormatters } from '@/hooks/use-formatters';
import { joinCaption } from '@/utils/text';

const DIAGRAM_WIDTH = 44;
const DIAGRAM_ROW_GAP_MM = 4;

interface SheetSummaryProps {
  sheet: LabelSheet;
  labelCount: number;
  usedCount: number;
}

/** How the labels fill the first page, and how many pages they take. */
export function SheetSummary({ sheet, labelCount, usedCount }: SheetSummaryProps): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { pageWidth, pageHeight, positions, width, height, productCode } = sheet;

  const diagram = (
    <Svg
      aria-hidden
      width={DIAGRAM_WIDTH}
      height={(DIAGRAM_WIDTH * pageHeight) / pageWidth}
      viewBox={`-4 -4 ${pageWidth + 8} ${pageHeight + 8}`}
    >
      <Rect
        width={pageWidth}
        height={pageHeight}
        rx={12}
        fill={labelColors.paper}
        stroke={labelColors.outline}
        strokeWidth={4}
      />
      {positions.map(({ x, y }, index) => (
        <Rect
          key={index}
          x={x + DIAGRAM_ROW_GAP_MM}
          y={y}
          width={width - 2 * DIAGRAM_ROW_GAP_MM}
          height={height - DIAGRAM_ROW_GAP_MM}
          fill={
            index >= usedCount && index < usedCount + labelCount
              ? lightColors.accent
              : lightColors.border
          }
        />
      ))}
    </Svg>
  );

  return (
    <ListRow
      leading={diagram}
      title={joinCaption(
        t('labels.labelCount', { count: labelCount }),
        t('labels.pageCount', { count: paginateLabels(sheet, labelCount, usedCount).length }),
      )}
      subtitle={t('labels.grid', {
        width: formatNumber(width),
        height: formatNumber(height),
        positionCount: positions.length,
        productCode,
      })}
    />
  );
}
