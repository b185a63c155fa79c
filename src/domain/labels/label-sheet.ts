import { PAPER_SIZES, type Paper } from '@/utils/paper';

// Every length in this directory is in millimetres.

export const LABEL_SIZES = ['small', 'medium', 'large'] as const;
export type LabelSize = (typeof LABEL_SIZES)[number];

const MILLIMETRES_PER_POINT = 25.4 / 72;

interface LabelGrid {
  /** Avery's code for adhesive sheets with this grid. */
  productCode: string;
  width: number;
  height: number;
  columnCount: number;
  rowCount: number;
  columnGap: number;
}

const GRIDS: Record<Paper, Record<LabelSize, LabelGrid>> = {
  a4: {
    small: {
      productCode: 'J8157',
      width: 64,
      height: 24.3,
      columnCount: 3,
      rowCount: 11,
      columnGap: 2.5,
    },
    medium: {
      productCode: 'L7162',
      width: 99.1,
      height: 33.9,
      columnCount: 2,
      rowCount: 8,
      columnGap: 2.5,
    },
    large: {
      productCode: 'L7165',
      width: 99.1,
      height: 67.7,
      columnCount: 2,
      rowCount: 4,
      columnGap: 2.5,
    },
  },
  letter: {
    small: {
      productCode: '5160',
      width: 66.7,
      height: 25.4,
      columnCount: 3,
      rowCount: 10,
      columnGap: 3.2,
    },
    medium: {
      productCode: '5162',
      width: 101.6,
      height: 33.9,
      columnCount: 2,
      rowCount: 7,
      columnGap: 4.8,
    },
    large: {
      productCode: '5163',
      width: 101.6,
      height: 50.8,
      columnCount: 2,
      rowCount: 5,
      columnGap: 4.8,
    },
  },
};

export interface LabelSheet extends LabelGrid {
  paper: Paper;
  pageWidth: number;
  pageHeight: number;
  /** The top left corner of each label, row by row. The grid is centred on the page. */
  positions: { x: number; y: number }[];
}

export function getLabelSheet(paper: Paper, size: LabelSize): LabelSheet {
  const grid = GRIDS[paper][size];
  const { width, height, columnCount, rowCount, columnGap } = grid;
  const pageWidth = PAPER_SIZES[paper].width * MILLIMETRES_PER_POINT;
  const pageHeight = PAPER_SIZES[paper].height * MILLIMETRES_PER_POINT;
  const left = (pageWidth - columnCount * (width + columnGap) + columnGap) / 2;
  const top = (pageHeight - rowCount * height) / 2;
  const positions = Array.from({ length: columnCount * rowCount }, (_, index) => ({
    x: left + (index % columnCount) * (width + columnGap),
    y: top + Math.floor(index / columnCount) * height,
  }));
  return { ...grid, paper, pageWidth, pageHeight, positions };
}

export interface LabelPage {
  /** Each label on the page, by its index among all labels. */
  labels: { index: number; x: number; y: number }[];
}

/** Fills pages with `labelCount` labels. The first page skips `usedCount` positions. */
export function paginateLabels(
  { positions }: LabelSheet,
  labelCount: number,
  usedCount: number,
): LabelPage[] {
  const pageCount = Math.ceil((usedCount + labelCount) / positions.length);
  return Array.from({ length: pageCount }, (_, pageIndex) => ({
    labels: positions
      .map((position, offset) => ({
        ...position,
        index: pageIndex * positions.length + offset - usedCount,
      }))
      .filter(({ index }) => index >= 0 && index < labelCount),
  }));
}
