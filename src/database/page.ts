/** One page of a list that is paged by key. */
export interface Page<Item, Cursor> {
  items: Item[];
  /** `null` on the last page. */
  nextCursor: Cursor | null;
}
