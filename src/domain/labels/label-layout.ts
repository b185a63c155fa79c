import { estimateTextWidth, wrapText } from './wrap-text';

const MAX_CODE_WIDTH_SHARE = 0.42;
const PADDING = 2;
const MAX_DETAIL_SIZE = 4.2;
const LINE_SPACING = 1.28;
/** The name's font size, as multiples of the details' size. A long name shrinks before it wraps. */
const MAX_NAME_SCALE = 1.9;
const MIN_NAME_SCALE = 1.15;

export interface LabelText {
  name: string;
  /** The most important first. An empty one takes no line. */
  details: string[];
}

export interface LabelLine {
  text: string;
  isName: boolean;
  fontSize: number;
  baseline: number;
}

/** The code on the left and the text beside it, both centred vertically. */
export interface LabelLayout {
  codeTop: number;
  codeSide: number;
  textLeft: number;
  lines: LabelLine[];
}

export function layOutLabel(
  { name, details }: LabelText,
  { width, height }: { width: number; height: number },
): LabelLayout {
  const codeSide = Math.min(height, width * MAX_CODE_WIDTH_SHARE);
  const textWidth = width - codeSide - PADDING;
  const detailSize = Math.min(height / 10.5, MAX_DETAIL_SIZE);
  const nameSize = Math.max(
    detailSize * MIN_NAME_SCALE,
    // Rounded down, so that a name that was shrunk to fit is not wrapped by a rounding error.
    Math.floor(Math.min(detailSize * MAX_NAME_SCALE, textWidth / estimateTextWidth(name)) * 10) /
      10,
  );
  const nameLines = wrapText(name, textWidth / nameSize, 2);

  const freeHeight = height - 2 * PADDING - nameLines.length * nameSize * LINE_SPACING;
  const detailLineCount = Math.floor(freeHeight / (detailSize * LINE_SPACING));
  const shownDetails = details.filter(Boolean).slice(0, detailLineCount);
  let spareLineCount = detailLineCount - shownDetails.length;
  const detailLines = shownDetails.flatMap((detail) => {
    const lines = wrapText(detail, textWidth / detailSize, 1 + spareLineCount);
    spareLineCount -= lines.length - 1;
    return lines;
  });

  const lines = [
    ...nameLines.map((text) => ({ text, isName: true, fontSize: nameSize })),
    ...detailLines.map((text) => ({ text, isName: false, fontSize: detailSize })),
  ];
  const textHeight = lines.reduce((sum, { fontSize }) => sum + fontSize * LINE_SPACING, 0);
  let lineTop = (height - textHeight) / 2;
  return {
    codeTop: (height - codeSide) / 2,
    codeSide,
    textLeft: codeSide,
    lines: lines.map((line) => {
      const baseline = lineTop + line.fontSize;
      lineTop += line.fontSize * LINE_SPACING;
      return { ...line, baseline };
    }),
  };
}
