// SVG does not wrap text, and nothing here can measure it. These widths are in em, and err on the
// wide side for the heading face and the system's sans-serif.

const NARROW_PATTERN = /[ iIjl.,:;'’!|·()]/;
const WIDE_PATTERN = /[mwMW%@&]/;
/** Beyond Latin, Greek and Cyrillic: ideographs and emoji fill a square or more. */
const FIRST_FULL_WIDTH_CODE_POINT = 0x2190;

function getCharacterWidth(character: string): number {
  if ((character.codePointAt(0) ?? 0) >= FIRST_FULL_WIDTH_CODE_POINT) return 1.25;
  if (NARROW_PATTERN.test(character)) return 0.33;
  if (WIDE_PATTERN.test(character)) return 1.02;
  return character === character.toLowerCase() ? 0.59 : 0.76;
}

export function estimateTextWidth(text: string): number {
  return [...text].reduce((width, character) => width + getCharacterWidth(character), 0);
}

function takeFittingPrefix(text: string, maxWidth: number): string {
  let prefix = '';
  let width = 0;
  for (const character of text) {
    width += getCharacterWidth(character);
    if (width > maxWidth) break;
    prefix += character;
  }
  return prefix;
}

/** Breaks at spaces where it can. The last line ends with an ellipsis when text is left over. */
export function wrapText(text: string, maxWidth: number, maxLineCount: number): string[] {
  const lines: string[] = [];
  let rest = text.replace(/\s+/g, ' ').trim();
  while (rest !== '' && lines.length < maxLineCount) {
    const prefix = takeFittingPrefix(rest, maxWidth);
    if (prefix === rest) return [...lines, rest];
    if (lines.length === maxLineCount - 1) {
      return [...lines, `${takeFittingPrefix(rest, maxWidth - 1).trimEnd()}…`];
    }
    const spaceIndex = rest.lastIndexOf(' ', prefix.length);
    const line = spaceIndex > 0 ? rest.slice(0, spaceIndex) : prefix;
    lines.push(line);
    rest = rest.slice(line.length).trimStart();
  }
  return lines;
}
