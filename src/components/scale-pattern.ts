/** An SVG path of overlapping scales that covers `width` by `height`. */
export function createScalePath(width: number, height: number, scaleWidth: number): string {
  const scaleRadius = scaleWidth / 2;
  const arc = `a${scaleRadius} ${scaleRadius} 0 0 0 ${scaleWidth} 0`;
  const rowArcs = arc.repeat(Math.ceil(width / scaleWidth) + 1);
  const rowCount = Math.ceil(height / scaleRadius);

  return Array.from(
    { length: rowCount },
    (_, rowIndex) =>
      `M${rowIndex % 2 === 0 ? 0 : -scaleRadius} ${rowIndex * scaleRadius}${rowArcs}`,
  ).join('');
}
