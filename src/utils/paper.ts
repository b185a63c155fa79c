/** In points, 72 to an inch. */
export const PAPER_SIZES = {
  a4: { width: 595, height: 842 },
  letter: { width: 612, height: 792 },
};

export type Paper = keyof typeof PAPER_SIZES;

const LETTER_REGION_PATTERN = /-(US|CA|MX|PH|CL|CO)\b/;

export function getRegionalPaper(locale: string): Paper {
  return LETTER_REGION_PATTERN.test(locale) ? 'letter' : 'a4';
}
