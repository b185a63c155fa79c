export interface ChartPoint {
  x: number;
  y: number;
}

/**
 * Keeps the first and last points, and the lowest and highest of each of `bucketCount` equal
 * ranges of `x`, so that no spike disappears. `points` must be in ascending order of `x`.
 */
export function downsamplePoints(
  points: readonly ChartPoint[],
  bucketCount: number,
): readonly ChartPoint[] {
  const [first] = points;
  const last = points.at(-1);
  if (!first || !last || points.length <= 2 * bucketCount) return points;

  const bucketWidth = (last.x - first.x) / bucketCount;
  const keptPoints = new Set([first]);
  let bucketEnd = first.x + bucketWidth;
  let lowest = first;
  let highest = first;

  function keepExtremes(): void {
    if (lowest.x <= highest.x) keptPoints.add(lowest).add(highest);
    else keptPoints.add(highest).add(lowest);
  }

  for (const point of points) {
    if (point.x > bucketEnd) {
      keepExtremes();
      bucketEnd = first.x + Math.ceil((point.x - first.x) / bucketWidth) * bucketWidth;
      lowest = point;
      highest = point;
    }
    if (point.y < lowest.y) lowest = point;
    if (point.y > highest.y) highest = point;
  }
  keepExtremes();
  return [...keptPoints.add(last)];
}
