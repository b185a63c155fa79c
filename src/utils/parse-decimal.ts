export interface NumberSeparators {
  decimal: string;
  group: string;
}

/** Digits grouped in threes, or in twos before the last group as in India. */
const GROUPED_INTEGER = /^[1-9]\d{0,2}(?:(?:_\d{3})+|(?:_\d{2})+_\d{3})$/;

/** The zeros of Arabic-Indic, Persian, Devanagari, Bengali and full-width digits. */
const NON_LATIN_DIGIT = /[\u0660-\u0669\u06f0-\u06f9\u0966-\u096f\u09e6-\u09ef\uff10-\uff19]/g;
const ZERO_CODE_POINTS = [0xff10, 0x09e6, 0x0966, 0x06f0, 0x0660];

function toLatinDigit(digit: string): string {
  const codePoint = digit.charCodeAt(0);
  return String(codePoint - (ZERO_CODE_POINTS.find((zero) => zero <= codePoint) ?? 0));
}

/** Returns the digits of an integer that has no separator, or one kind in valid groups. */
function parseIntegerPart(text: string): string | null {
  if (/^\d*$/.test(text)) return text;
  const separators = new Set(text.match(/\D/g));
  const isGrouped = separators.size === 1 && GROUPED_INTEGER.test(text.replace(/[.,' ]/g, '_'));
  return isGrouped ? text.replace(/\D/g, '') : null;
}

/**
 * Reads a typed number as a plain decimal string, or `null` when it is unreadable or ambiguous.
 * A single "." or "," is a decimal mark unless it can also group thousands ("1,250"). Then
 * `separators` decides.
 */
export function parseDecimal(text: string, separators: NumberSeparators): string | null {
  const normalized = text
    .trim()
    .replace(NON_LATIN_DIGIT, toLatinDigit)
    .replace(/\s/g, ' ')
    .replace(/[’\u066c]/g, "'")
    .replace(/^−/, '-');
  const match = /^([+-]?)([\d.,' ]*?)(?:([.,\u066b])(\d*))?$/.exec(normalized);
  if (!match || !/\d/.test(normalized)) return null;
  const [, sign, integerText = '', mark, fraction = ''] = match;
  const prefix = sign === '-' ? '-' : '';

  if (mark && mark !== separators.decimal) {
    const groupedInteger = parseIntegerPart(`${integerText}${mark}${fraction}`);
    const isGroupMark = mark === separators.group || integerText.includes(mark);
    if (groupedInteger) return isGroupMark ? prefix + groupedInteger : null;
  }
  const integer = mark && integerText.includes(mark) ? null : parseIntegerPart(integerText);
  if (integer === null) return null;
  return `${prefix}${integer || '0'}${fraction ? `.${fraction}` : ''}`;
}
