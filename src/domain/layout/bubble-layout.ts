export interface BubbleSpec {
  name: string;
  label: string;
  hasCaption: boolean;
  usageCount: number;
  /** Where the bubble sits across the screen's short side, from 0 (start) to 1 (end). */
  alignment: number;
}

export interface BubbleViewport {
  width: number;
  height: number;
  fontScale: number;
  touchTarget: number;
}

export interface Circle {
  centerX: number;
  centerY: number;
  diameter: number;
}

export interface BubbleLayout<Spec> {
  /** `fontSize` is the label's final size, with the text size factor included. */
  bubbles: (Spec & Circle & { fontSize: number })[];
  /** Greater than the viewport's height when the bubbles must scroll. */
  height: number;
}

const GAP = 14;
const MAX_CLUSTER_BREADTH = 560;
/** Diameters of an unused and of the most used bubble, as fractions of the cluster's breadth. */
const DIAMETER_FRACTIONS = { unused: 0.2, mostUsed: 0.57 };
const SCALES = Array.from({ length: 21 }, (_, index) => 1 - index / 20);
const FONT_SIZES = { min: 14, max: 32, perDiameter: 0.125 };

/** Upper bounds of the icon, label and caption together, in multiples of the label's font size. */
export function getContentSize(spec: BubbleSpec): { width: number; height: number } {
  const labelWidth = spec.label.length * 0.7;
  return spec.hasCaption
    ? { width: Math.max(labelWidth, 5.5), height: 4 }
    : { width: labelWidth, height: 3 };
}

function getContentDiagonal(spec: BubbleSpec): number {
  const { width, height } = getContentSize(spec);
  return Math.hypot(width, height);
}

/**
 * Sizes bubbles by use and packs them at the largest scale that fits the viewport: as a column, or
 * as a row in landscape. If no scale fits, a full-size column is returned, to be scrolled.
 */
export function layOutBubbles<Spec extends BubbleSpec>(
  specs: readonly Spec[],
  viewport: BubbleViewport,
): BubbleLayout<Spec> {
  const { width, height, fontScale } = viewport;
  const row = width > height ? fitCluster(specs, viewport, height, width) : null;
  const isRow = row !== null && row.length <= width && row.isLegible;
  const { circles, breadth, length } = isRow ? row : fitCluster(specs, viewport, width, height);
  const size = isRow ? { width: length, height: breadth } : { width: breadth, height: length };
  const offsetX = (width - size.width) / 2;
  const offsetY = Math.max(height - size.height, 0) / 2;

  return {
    height: Math.max(height, size.height),
    bubbles: circles.map((circle) => ({
      ...circle,
      centerX: offsetX + (isRow ? circle.centerY : circle.centerX),
      centerY: offsetY + (isRow ? circle.centerX : circle.centerY),
      fontSize: getFontSize(circle, circle.diameter, fontScale),
    })),
  };
}

function getFontSize(spec: BubbleSpec, diameter: number, fontScale: number): number {
  const proportionalSize = Math.min(diameter * FONT_SIZES.perDiameter, FONT_SIZES.max);
  const preferredSize = Math.max(proportionalSize, FONT_SIZES.min * fontScale);
  return Math.min(preferredSize, diameter / getContentDiagonal(spec));
}

interface Cluster<Spec> {
  circles: (Spec & Circle)[];
  breadth: number;
  length: number;
  /** False when a label has to shrink below the keeper's text size. */
  isLegible: boolean;
}

/** A column at most `maxBreadth` wide, and at most `maxLength` long if any scale allows it. */
function fitCluster<Spec extends BubbleSpec>(
  specs: readonly Spec[],
  { fontScale, touchTarget }: BubbleViewport,
  maxBreadth: number,
  maxLength: number,
): Cluster<Spec> {
  const breadth = Math.min(maxBreadth, MAX_CLUSTER_BREADTH);
  const highestCount = Math.max(1, ...specs.map((spec) => spec.usageCount));
  const getMinDiameter = (spec: Spec): number =>
    Math.max(touchTarget, FONT_SIZES.min * fontScale * getContentDiagonal(spec));

  function packAtScale(scale: number): Cluster<Spec> {
    const { unused, mostUsed } = DIAMETER_FRACTIONS;
    const circles: (Spec & Circle)[] = [];
    for (const spec of specs) {
      const fraction = unused + (mostUsed - unused) * Math.sqrt(spec.usageCount / highestCount);
      const preferredDiameter = Math.max(breadth * fraction * scale, getMinDiameter(spec));
      const diameter = Math.min(preferredDiameter, breadth);
      const centerX = diameter / 2 + (breadth - diameter) * spec.alignment;
      circles.push({ ...spec, diameter, centerX, centerY: findFreeY(circles, centerX, diameter) });
    }
    return {
      circles,
      breadth,
      length: Math.max(0, ...circles.map(({ centerY, diameter }) => centerY + diameter / 2)),
      isLegible: specs.every((spec) => getMinDiameter(spec) <= breadth),
    };
  }

  return packAtScale(SCALES.find((scale) => packAtScale(scale).length <= maxLength) ?? 1);
}

/** The smallest `centerY` that is below every circle in the way, with `GAP` between them. */
function findFreeY(circles: readonly Circle[], centerX: number, diameter: number): number {
  const limits = circles.map((circle) => {
    const minDistance = (circle.diameter + diameter) / 2 + GAP;
    const distanceX = Math.abs(circle.centerX - centerX);
    return distanceX < minDistance
      ? circle.centerY + Math.sqrt(minDistance ** 2 - distanceX ** 2)
      : 0;
  });
  return Math.max(diameter / 2, ...limits);
}
