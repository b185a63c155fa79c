const naturalCollator = new Intl.Collator(undefined, { numeric: true, sensitivity: 'base' });

/** Orders "Tub 2" before "Tub 10", ignoring case and accents. */
export const compareNaturally: (left: string, right: string) => number = naturalCollator.compare;

export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[‘’]/g, "'")
    .toLowerCase();
}

/** Matches when every word of `query` occurs in one of the fields, ignoring case and accents. */
export function createSearchMatcher(query: string): (...fields: (string | null)[]) => boolean {
  const words = normalizeSearchText(query).split(/\s+/).filter(Boolean);
  return (...fields) => {
    if (words.length === 0) return true;
    const searchText = normalizeSearchText(fields.join(' '));
    return words.every((word) => searchText.includes(word));
  };
}

/** Joins the parts of a caption, such as "Tub 3 · 1 small rat", leaving out empty ones. */
export function joinCaption(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** Cuts `text` after `maxLength` code points, and marks a cut with an ellipsis. */
export function truncateText(text: string, maxLength: number): string {
  const characters = [...text];
  return characters.length > maxLength ? `${characters.slice(0, maxLength).join('')}…` : text;
}
